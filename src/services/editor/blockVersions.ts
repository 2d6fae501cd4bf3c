import { isEqual, pick } from 'es-toolkit';
import { getBlockPlainText } from '../../domain/blocks/blockText';
import { createBlock, positionBlocks } from '../../domain/editor/insertBlocks';
import { findBlockIndex } from '../../domain/editor/outline';
import { createRecord, deleteRecord, updateRecord, type RecordChange } from '../../domain/records/recordChanges';
import type { Block, BlockConflict, Schemas } from '../../domain/records/recordTypes';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import type { Workspace } from '../workspace/Workspace';

export type Revision = Schemas['Revision'];

/** Content that a block had: a revision, or the losing side of a conflict. */
export type BlockVersion = Pick<Revision, 'blockId' | 'type' | 'content' | 'mediaId'>;

/** `replace` overwrites the block's content. `copy` adds the version below it. */
export type RestoreMode = 'replace' | 'copy';

export type KeptVersion = 'current' | 'other' | 'both';

/** A deleted block comes back in its position, whatever the mode. */
async function buildRestoreChanges(
  { database }: Workspace,
  pageId: string,
  version: BlockVersion,
  mode: RestoreMode,
): Promise<RecordChange[]> {
  const fields = pick(version, ['type', 'content', 'mediaId']);
  const block = await findRecord(database, 'block', version.blockId);
  if (block && (mode === 'replace' || block.deletedAt !== null)) {
    return [updateRecord('block', block.id, { ...fields, deletedAt: null })];
  }
  const blocks = await listPageBlocks(database, pageId);
  const copy = createBlock(pageId, { ...fields, indentLevel: block?.indentLevel ?? 0 });
  return positionBlocks(blocks, block ? findBlockIndex(blocks, block.id) + 1 : blocks.length, [copy]).map(
    ({ id, order }) =>
      id === copy.id ? createRecord('block', { ...copy, order }, id) : updateRecord('block', id, { order }),
  );
}

export async function restoreVersion(
  workspace: Workspace,
  pageId: string,
  version: BlockVersion,
  mode: RestoreMode,
): Promise<void> {
  await workspace.store.commitAction('block.restore', await buildRestoreChanges(workspace, pageId, version, mode));
}

export async function resolveConflict(workspace: Workspace, conflict: BlockConflict, kept: KeptVersion): Promise<void> {
  const mode = kept === 'both' ? 'copy' : 'replace';
  const changes = kept === 'current' ? [] : await buildRestoreChanges(workspace, conflict.pageId, conflict, mode);
  await workspace.store.commitAction('conflict.resolve', [...changes, deleteRecord('blockConflict', conflict.id)]);
}

/** Merges the server's revisions with this device's tombstones, newest first, without empty versions. */
export function mergeHistory(revisions: readonly Revision[], deletedBlocks: readonly Block[]): Revision[] {
  const localRevisions = deletedBlocks
    .filter(
      ({ id, content }) => !revisions.some(revision => revision.blockId === id && isEqual(revision.content, content)),
    )
    .map((block): Revision => ({
      ...pick(block, ['id', 'type', 'content', 'mediaId']),
      blockId: block.id,
      reason: 'deletion',
      editedAt: block.updatedAt,
      createdAt: block.updatedAt,
    }));
  return [...revisions, ...localRevisions]
    .filter(revision => revision.mediaId !== null || getBlockPlainText(revision).trim() !== '')
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
}
