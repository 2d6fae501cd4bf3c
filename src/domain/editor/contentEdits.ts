import { omit, pick } from 'es-toolkit';
import { MAX_BLOCK_CONTENT_BYTES } from '../../constants/limits';
import type { BlockContent } from '../blocks/blockContent';
import { chooseFootnoteLabel, chooseLinkTarget, getBoundId, readBindings, renameMarkers } from '../inline/bindings';
import { getBlockText } from '../pages/pageText';
import type { Block, BlockType } from '../records/recordTypes';
import { getByteLength } from '../text/getByteLength';
import type { TextRange } from './editTypes';

const BINDING_KINDS = ['links', 'footnotes'] as const;
const MAX_BYTES_PER_CODE_UNIT = 3;

export function fitsInBlock(content: BlockContent): boolean {
  const json = JSON.stringify(content);
  return (
    json.length * MAX_BYTES_PER_CODE_UNIT <= MAX_BLOCK_CONTENT_BYTES || getByteLength(json) <= MAX_BLOCK_CONTENT_BYTES
  );
}

export function replaceRange(text: string, { start, end }: TextRange, replacement: string): string {
  return text.slice(0, start) + replacement + text.slice(end);
}

export function mergeContent(block: Block, content: BlockContent): Block {
  return { ...block, content: { ...block.content, ...content } };
}

export function convertBlock(block: Block, type: BlockType): Block {
  const isTodo = type === 'todo';
  return { ...block, type, checked: isTodo ? block.checked === true : null, dueDate: isTodo ? block.dueDate : null };
}

export function markDeleted(block: Block): Block {
  return { ...block, deletedAt: new Date().toISOString() };
}

/** Returns `content` with a part of its text, and only the bindings whose keys occur in that part. */
export function sliceContent(content: BlockContent, start: number, end?: number): BlockContent {
  const text = getBlockText({ content }).slice(start, end);
  const slice: BlockContent = { ...omit(content, BINDING_KINDS), text };
  if (start > 0) delete slice.listStart;
  for (const kind of BINDING_KINDS) {
    const bindings = readBindings(content, kind);
    const keys = Object.keys(bindings).filter(key => text.includes(kind === 'links' ? key : `[^${key}]`));
    if (keys.length > 0) slice[kind] = pick(bindings, keys);
  }
  return slice;
}

/** Appends the text of `right` to `left`. A marker that `left` binds to another id gets a new key. */
export function concatenateContent(left: BlockContent, right: BlockContent): BlockContent {
  const content = { ...left };
  const rightText = renameMarkers(getBlockText({ content: right }), (kind, key) => {
    const id = getBoundId(right, kind, key);
    if (id === null) return null;
    const bindings = readBindings(content, kind);
    let freeKey = key;
    if ((getBoundId(content, kind, key) ?? id) !== id) {
      freeKey = kind === 'links' ? chooseLinkTarget(bindings, { id, title: key }) : chooseFootnoteLabel(bindings);
    }
    content[kind] = { ...bindings, [freeKey]: id };
    return freeKey;
  });
  return { ...content, text: getBlockText({ content: left }) + rightText };
}
