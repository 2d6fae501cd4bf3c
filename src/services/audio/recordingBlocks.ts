import type { BlockDraft, BlockFields } from '../../domain/blocks/blockDrafts';
import { buildParagraphDrafts } from '../../domain/blocks/buildParagraphDrafts';
import { ORDER_STEP } from '../../domain/records/orderKeys';
import { createRecord, type RecordChange } from '../../domain/records/recordChanges';
import { listFilledLines } from '../../domain/text/listFilledLines';
import { getLastBlockOrder } from '../../storage/pages/blockRepository';
import { findRecords } from '../../storage/replica/recordQueries';
import type { Workspace } from '../workspace/Workspace';

export interface IdentifiedBlock {
  id: string;
  fields: BlockFields;
}

/** A block on a recording's first segment plays all of its segments. */
export function buildAudioDrafts(mediaId: string | null): BlockDraft[] {
  return mediaId ? [{ type: 'audio', mediaId, content: { text: '' } }] : [];
}

/** Returns one block for each line of `text` that is not blank. */
export function buildLineDrafts(text: string): BlockDraft[] {
  return buildParagraphDrafts(listFilledLines(text));
}

export async function listExistingBlockIds({ database }: Workspace, blockIds: string[]): Promise<string[]> {
  const blocks = await findRecords(database, 'block', blockIds);
  return blocks.filter(block => block.deletedAt === null).map(block => block.id);
}

/** Returns the changes that append those of `blocks` that do not exist yet. */
export async function buildMissingBlocks(
  workspace: Workspace,
  pageId: string,
  blocks: readonly IdentifiedBlock[],
): Promise<RecordChange[]> {
  const blockIds = blocks.map(block => block.id);
  const existingIds = await listExistingBlockIds(workspace, blockIds);
  const lastOrder = await getLastBlockOrder(workspace.database, pageId);
  return blocks
    .filter(({ id }) => !existingIds.includes(id))
    .map(({ id, fields }, index) =>
      createRecord('block', { ...fields, pageId, order: lastOrder + ORDER_STEP * (index + 1) }, id),
    );
}
