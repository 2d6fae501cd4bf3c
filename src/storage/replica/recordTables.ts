import { snakeCase } from 'es-toolkit';
import type { EntityName, RecordFields } from '../../domain/records/recordTypes';

/** `scalar` values are stored as they are, `boolean` as 0 or 1, and `json` as JSON text. */
export type ColumnEncoding = 'scalar' | 'boolean' | 'json';

export interface RecordColumn {
  field: string;
  name: string;
  encoding: ColumnEncoding;
}

export interface RecordTable {
  name: string;
  columns: RecordColumn[];
}

function defineTable<Entity extends EntityName>(
  name: string,
  encodings: Record<Exclude<keyof RecordFields<Entity>, 'deletedAt'>, ColumnEncoding>,
): RecordTable {
  const allEncodings: Record<string, ColumnEncoding> = {
    id: 'scalar',
    updatedAt: 'scalar',
    deletedAt: 'scalar',
    ...encodings,
  };
  const columns = Object.entries(allEncodings).map(([field, encoding]) => ({
    field,
    name: snakeCase(field),
    encoding,
  }));
  return { name, columns };
}

export const recordTables: Record<EntityName, RecordTable> = {
  settings: defineTable<'settings'>('settings', { theme: 'scalar', mascot: 'json' }),
  page: defineTable<'page'>('pages', {
    parentId: 'scalar',
    title: 'scalar',
    tags: 'json',
    isDatabase: 'boolean',
    isSample: 'boolean',
    icon: 'scalar',
    order: 'scalar',
    isPinned: 'boolean',
    createdAt: 'scalar',
    aliases: 'json',
  }),
  block: defineTable<'block'>('blocks', {
    pageId: 'scalar',
    order: 'scalar',
    type: 'scalar',
    content: 'json',
    checked: 'boolean',
    mediaId: 'scalar',
    indentLevel: 'scalar',
    dueDate: 'scalar',
    contentVersion: 'scalar',
  }),
  blockConflict: defineTable<'blockConflict'>('block_conflicts', {
    pageId: 'scalar',
    blockId: 'scalar',
    type: 'scalar',
    content: 'json',
    mediaId: 'scalar',
    editedAt: 'scalar',
  }),
  footnote: defineTable<'footnote'>('footnotes', {
    blockId: 'scalar',
    text: 'scalar',
    sourceUrl: 'scalar',
    pageId: 'scalar',
  }),
  media: defineTable<'media'>('media', {
    kind: 'scalar',
    storageKey: 'scalar',
    bytes: 'scalar',
    mime: 'scalar',
    fileName: 'scalar',
    pageId: 'scalar',
  }),
  property: defineTable<'property'>('properties', {
    databaseId: 'scalar',
    name: 'scalar',
    type: 'scalar',
    order: 'scalar',
  }),
  propertyOption: defineTable<'propertyOption'>('property_options', {
    propertyId: 'scalar',
    databaseId: 'scalar',
    name: 'scalar',
    color: 'scalar',
    order: 'scalar',
  }),
  rowValue: defineTable<'rowValue'>('row_values', {
    rowPageId: 'scalar',
    propertyId: 'scalar',
    value: 'json',
    valueType: 'scalar',
  }),
  view: defineTable<'view'>('views', {
    databaseId: 'scalar',
    kind: 'scalar',
    filters: 'json',
    sorts: 'json',
    groupBy: 'scalar',
    datePropertyId: 'scalar',
    name: 'scalar',
    order: 'scalar',
    hiddenPropertyIds: 'json',
    aggregates: 'json',
  }),
  job: defineTable<'job'>('jobs', {
    type: 'scalar',
    status: 'scalar',
    progress: 'scalar',
    resultPageId: 'scalar',
    error: 'scalar',
    errorCode: 'scalar',
    deviceId: 'scalar',
    inputParameters: 'json',
    title: 'scalar',
    stepLabel: 'scalar',
    overnight: 'boolean',
    createdAt: 'scalar',
    pageId: 'scalar',
  }),
  jobCheckpoint: defineTable<'jobCheckpoint'>('job_checkpoints', {
    jobId: 'scalar',
    stepKey: 'scalar',
    label: 'scalar',
    order: 'scalar',
    output: 'json',
    pageId: 'scalar',
  }),
  writingProject: defineTable<'writingProject'>('writing_projects', {
    brief: 'scalar',
    mode: 'scalar',
    stage: 'scalar',
    overnight: 'boolean',
    outline: 'json',
    chapterPageIds: 'json',
    pageId: 'scalar',
    audience: 'scalar',
    tone: 'scalar',
    targetWordCount: 'scalar',
    roleId: 'scalar',
    sourcePageIds: 'json',
    sourceTags: 'json',
    jobId: 'scalar',
    editSuggestions: 'json',
  }),
  outlineEdit: defineTable<'outlineEdit'>('outline_edits', {
    pageId: 'scalar',
    chapterId: 'scalar',
    title: 'scalar',
    plan: 'scalar',
  }),
  tracked: defineTable<'tracked'>('tracked_securities', {
    symbol: 'scalar',
    assetClass: 'scalar',
    addedAt: 'scalar',
    name: 'scalar',
    order: 'scalar',
    notesPageId: 'scalar',
  }),
  topic: defineTable<'topic'>('topics', {
    keywords: 'json',
    sources: 'json',
    name: 'scalar',
    lastReadAt: 'scalar',
    readItemIds: 'json',
  }),
  recording: defineTable<'recording'>('recordings', {
    mediaId: 'scalar',
    durationSec: 'scalar',
    transcript: 'scalar',
    actionItems: 'json',
    pageId: 'scalar',
    kind: 'scalar',
    recordedAt: 'scalar',
    notes: 'scalar',
    summary: 'scalar',
    segments: 'json',
    transcriptStartSeconds: 'json',
    actionItemDetails: 'json',
    waveform: 'json',
    jobId: 'scalar',
  }),
  flashcard: defineTable<'flashcard'>('flashcards', {
    front: 'scalar',
    back: 'scalar',
    ease: 'scalar',
    interval: 'scalar',
    repetitions: 'scalar',
    due: 'scalar',
    deckName: 'scalar',
    sourcePageId: 'scalar',
    order: 'scalar',
  }),
  role: defineTable<'role'>('roles', { name: 'scalar', instructions: 'scalar', builtIn: 'boolean', icon: 'scalar' }),
  highlight: defineTable<'highlight'>('highlights', {
    pageId: 'scalar',
    mediaId: 'scalar',
    pageNumber: 'scalar',
    text: 'scalar',
    color: 'scalar',
    rectangles: 'json',
  }),
  chatThread: defineTable<'chatThread'>('chat_threads', {
    title: 'scalar',
    roleId: 'scalar',
    scopePageId: 'scalar',
    scopeTag: 'scalar',
    createdAt: 'scalar',
  }),
  chatMessage: defineTable<'chatMessage'>('chat_messages', {
    threadId: 'scalar',
    role: 'scalar',
    text: 'scalar',
    citations: 'json',
    order: 'scalar',
    createdAt: 'scalar',
    metadata: 'json',
  }),
};
