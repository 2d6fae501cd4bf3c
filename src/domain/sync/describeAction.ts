import { isPlainObject } from 'es-toolkit';
import { readTableRows } from '../blocks/blockContent';
import type { EntityName, SyncedRecord } from '../records/recordTypes';
import type { Action, Mutation } from './actionTypes';

export interface ActionDescription {
  title: string;
  /** The start of the text that the action carries. Empty when it carries none. */
  excerpt: string;
}

const EXCERPT_LENGTH = 140;
const TEXT_FIELDS = ['title', 'text', 'name', 'front', 'symbol', 'fileName', 'brief'];

const entityLabels: Record<EntityName, string> = {
  settings: 'Settings',
  page: 'Page',
  block: 'Note',
  blockConflict: 'Conflicting version',
  footnote: 'Footnote',
  media: 'Attachment',
  property: 'Property',
  propertyOption: 'Option',
  rowValue: 'Cell',
  view: 'View',
  job: 'AI job',
  jobCheckpoint: 'AI job step',
  writingProject: 'Writing project',
  outlineEdit: 'Outline edit',
  tracked: 'Watchlist item',
  topic: 'Topic',
  recording: 'Recording',
  flashcard: 'Flashcard',
  role: 'Role',
  highlight: 'Highlight',
  chatThread: 'Chat',
  chatMessage: 'Chat message',
};

function getRecordText(record: SyncedRecord): string {
  const fields = isPlainObject(record.content) ? record.content : record;
  if ('rows' in fields)
    return readTableRows(fields)
      .map(row => row.join('\t'))
      .join('\n');
  const texts = TEXT_FIELDS.map((field): unknown => fields[field]).filter(value => typeof value === 'string');
  return texts.find(text => text !== '') ?? '';
}

function getVerb({ record, changedFields }: Mutation): string {
  if (record.deletedAt) return 'deleted';
  return changedFields ? 'changed' : 'added';
}

/** Returns all the text that `action` carries, so that the user can copy it before discarding the action. */
export function getActionText(action: Action): string {
  return action.payload.mutations
    .map(({ record }) => getRecordText(record))
    .filter(Boolean)
    .join('\n');
}

/** Describes `action` in the user's words, by its first mutation that is not a default record. */
export function describeAction({ payload: { mutations } }: Action): ActionDescription {
  const mutation = mutations.find(({ record }) => Date.parse(record.updatedAt) > 0) ?? mutations[0];
  if (!mutation) return { title: 'Change', excerpt: '' };
  return {
    title: `${entityLabels[mutation.entity]} ${getVerb(mutation)}`,
    excerpt: getRecordText(mutation.record).slice(0, EXCERPT_LENGTH),
  };
}
