import { mapValues, uniq } from 'es-toolkit';
import {
  contentFormats,
  MAX_FOOTNOTE_LENGTH,
  readSchedule,
  readString,
  readTableRows,
  type BlockBody,
  type BlockContent,
} from '../blocks/blockContent';
import { listBlockFootnoteIds } from '../blocks/blockText';
import { formatScheduleRange } from '../editor/scheduleEdits';
import { readBindings } from '../inline/bindings';
import { escapeInline } from '../inline/parseInline';
import { maskProtectedSpans } from '../inline/protectedSpans';
import { getBlockText } from '../pages/pageText';
import { createRecord, type RecordChange } from '../records/recordChanges';
import { deriveId } from '../records/recordIds';
import type { Block, Footnote } from '../records/recordTypes';

export interface PageContent {
  title: string;
  blocks: Block[];
  footnotes: Footnote[];
}

type GetTranslation = (passage: string) => string;

export function hasLetters(text: string): boolean {
  return /\p{L}/u.test(text);
}

function hasProse({ type }: Block): boolean {
  return contentFormats[type] !== 'verbatim' && type !== 'divider' && type !== 'embed';
}

function listBlockPassages(block: Block): string[] {
  if (block.type === 'table') return readTableRows(block.content).flat();
  return hasProse(block) ? [getBlockText(block)] : [];
}

/** Returns the distinct inline sources of the page that have words outside their protected spans. */
export function listPassages({ title, blocks, footnotes }: PageContent): string[] {
  const passages = [title, ...blocks.flatMap(listBlockPassages), ...footnotes.map(({ text }) => text)];
  return uniq(passages).filter(passage => hasLetters(maskProtectedSpans(passage).text));
}

function translateContent(block: Block, getTranslation: GetTranslation): BlockContent {
  const { type, content } = block;
  if (type === 'table') return { ...content, rows: readTableRows(content).map(row => row.map(getTranslation)) };
  return hasProse(block) ? { ...content, text: getTranslation(getBlockText(block)) } : content;
}

/** Moves a due date or an event's time into the text, so that the copy is not a second reminder or calendar event. */
function convertDatesToText({ type, dueDate }: Block, content: BlockContent): BlockBody {
  const schedule = type === 'schedule' ? readSchedule(content) : null;
  if (schedule) {
    const text = [escapeInline(schedule.text), formatScheduleRange(schedule)].filter(Boolean).join(' · ');
    return { type: 'text', content: { text } };
  }
  if (type !== 'todo' || !dueDate) return { type, content };
  return { type, content: { ...content, text: `${readString(content, 'text')} · ${dueDate}` } };
}

/** Returns the changes that copy the blocks and footnotes to the page `pageId`, with each passage translated. */
export function buildTranslatedChanges(
  { blocks, footnotes }: PageContent,
  pageId: string,
  getTranslation: GetTranslation,
): RecordChange[] {
  const getCopyId = (id: string): string => deriveId('translatedRecord', pageId, id);

  const blockChanges = blocks.map(block => {
    const { id, updatedAt, deletedAt, contentVersion, ...fields } = block;
    const content = { ...translateContent(block, getTranslation) };
    if (content.footnotes) content.footnotes = mapValues(readBindings(content, 'footnotes'), getCopyId);
    return createRecord(
      'block',
      { ...fields, ...convertDatesToText(block, content), pageId, dueDate: null },
      getCopyId(id),
    );
  });

  const blockIdsByFootnoteId = new Map(blocks.flatMap(block => listBlockFootnoteIds(block).map(id => [id, block.id])));
  const footnoteChanges = footnotes.map(footnote => {
    const blockId = getCopyId(blockIdsByFootnoteId.get(footnote.id) ?? footnote.blockId);
    const translation = getTranslation(footnote.text);
    const text = translation.length <= MAX_FOOTNOTE_LENGTH ? translation : footnote.text;
    return createRecord('footnote', { pageId, blockId, text, sourceUrl: footnote.sourceUrl }, getCopyId(footnote.id));
  });
  return [...blockChanges, ...footnoteChanges];
}
