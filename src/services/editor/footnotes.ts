import type { FootnoteBody } from '../../domain/blocks/blockDrafts';
import { listBlockFootnoteIds } from '../../domain/blocks/blockText';
import { updateRecord, type RecordChange } from '../../domain/records/recordChanges';
import type { Block } from '../../domain/records/recordTypes';
import { findRecords } from '../../storage/replica/recordQueries';
import type { Workspace } from '../workspace/Workspace';

/** Returns the changes that point each footnote of `blocks` at the block that now has its marker. */
export async function buildFootnoteMoves({ database }: Workspace, blocks: readonly Block[]): Promise<RecordChange[]> {
  const liveBlocks = blocks.filter(block => block.deletedAt === null);
  const blocksByFootnoteId = new Map(
    liveBlocks.flatMap(block => listBlockFootnoteIds(block).map(id => [id, block] as const)),
  );
  if (blocksByFootnoteId.size === 0) return [];
  const footnotes = await findRecords(database, 'footnote', [...blocksByFootnoteId.keys()]);
  return footnotes.flatMap(({ id, blockId }) => {
    const block = blocksByFootnoteId.get(id);
    return block && block.id !== blockId
      ? updateRecord('footnote', id, { blockId: block.id, pageId: block.pageId })
      : [];
  });
}

export function updateFootnote({ store }: Workspace, footnoteId: string, body: FootnoteBody): Promise<void> {
  return store.commitAction('footnote.edit', [updateRecord('footnote', footnoteId, body)]);
}
