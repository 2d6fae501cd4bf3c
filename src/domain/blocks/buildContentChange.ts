import { updateRecord, type RecordChange } from '../records/recordChanges';
import type { Block } from '../records/recordTypes';

/** Merges `content` into `block` as it was read, so that an edit made since then is kept as a conflict. */
export function buildContentChange(block: Block, content: Block['content']): RecordChange {
  const change = updateRecord('block', block.id, { content: { ...block.content, ...content } });
  return { ...change, baseContentVersion: block.contentVersion };
}
