import { isEqual, pick, union } from 'es-toolkit';
import { compareByOrder } from '../records/orderKeys';
import { upsertRecord, type RecordChange } from '../records/recordChanges';
import { createId } from '../records/recordIds';
import type { Block } from '../records/recordTypes';
import {
  CONTENT_FIELDS,
  isStructuralChange,
  listChangedFields,
  type BlockChange,
  type EditableField,
} from './blockFields';
import { markDeleted } from './contentEdits';

export interface ReceivedChange extends BlockChange {
  /** True when something other than this editor wrote the content. */
  isExternalContent?: boolean;
}

/**
 * The editor's copy of a page's blocks, tombstones included. A block's `contentVersion` here is the stored version
 * that its content came from, and so the base of its next save.
 */
export class BlockBuffer {
  private readonly blocksById = new Map<string, Block>();
  private orderedIds: string[] | null = null;
  /** An entry is replaced by each edit, so a save can tell whether the block changed while it ran. */
  private readonly unsavedFields = new Map<string, EditableField[]>();
  private readonly sentVersions = new Map<string, string>();
  /** The block being typed in, and its latest stored state, which applies when typing ends. */
  private typing: { blockId: string; storedBlock?: Block } | null = null;

  getBlock(blockId: string): Block | undefined {
    return this.blocksById.get(blockId);
  }

  /** Returns the live blocks in page order. */
  listBlocks(): Block[] {
    this.orderedIds ??= [...this.blocksById.values()]
      .filter(block => block.deletedAt === null)
      .sort(compareByOrder)
      .map(block => block.id);
    return this.orderedIds.flatMap(id => this.blocksById.get(id) ?? []);
  }

  hasUnsavedEdits(): boolean {
    return this.unsavedFields.size > 0;
  }

  /** Applies a local edit. Returns null when it changes nothing. */
  editBlock(block: Block): BlockChange | null {
    const before = this.blocksById.get(block.id);
    const change = { before, after: { ...block, contentVersion: before?.contentVersion ?? null } };
    const changedFields = listChangedFields(change);
    if (changedFields.length === 0) return null;
    this.unsavedFields.set(block.id, union(this.unsavedFields.get(block.id) ?? [], changedFields));
    return this.applyChange(change);
  }

  /** Applies a stored state, except over unsaved fields and over the content that is being typed. */
  receiveBlock(storedBlock: Block): ReceivedChange | null {
    const { id } = storedBlock;
    const before = this.blocksById.get(id);
    if (!before) return this.applyChange({ before, after: storedBlock });

    if (this.typing?.blockId === id) this.typing.storedBlock = storedBlock;
    const isOwnVersion = storedBlock.contentVersion === this.sentVersions.get(id);
    const after = { ...storedBlock, ...pick(before, this.unsavedFields.get(id) ?? []) };
    if (this.isContentProtected(id)) {
      Object.assign(after, pick(before, CONTENT_FIELDS));
      if (!isOwnVersion) after.contentVersion = before.contentVersion;
    }
    if (isEqual(before, after)) return null;
    const isExternalContent = !isOwnVersion && after.deletedAt === null && !isEqual(before.content, after.content);
    return { ...this.applyChange({ before, after }), isExternalContent };
  }

  /** Removes a block that is no longer stored, unless it has local content. */
  eraseBlock(block: Block): ReceivedChange | null {
    return this.isContentProtected(block.id) ? null : this.applyChange({ before: block, after: markDeleted(block) });
  }

  /** Names the block being typed in. Returns the change that was held back from the previous one. */
  setTypingBlock(blockId: string | null): ReceivedChange | null {
    if (this.typing?.blockId === blockId) return null;
    const storedBlock = this.typing?.storedBlock;
    this.typing = blockId === null ? null : { blockId };
    return storedBlock ? this.receiveBlock(storedBlock) : null;
  }

  /** Returns the changes that save every edit so far. Call `markSaved` once they are committed. */
  prepareSave(): { blocks: Block[]; changes: RecordChange[]; markSaved(): void } {
    const savedFields = new Map(this.unsavedFields);
    const blocks = [...savedFields.keys()].flatMap(id => this.blocksById.get(id) ?? []);
    return {
      blocks,
      changes: blocks.map(block => this.buildChange(block, savedFields.get(block.id) ?? [])),
      markSaved: () => {
        for (const [id, fields] of savedFields) {
          if (this.unsavedFields.get(id) === fields) this.unsavedFields.delete(id);
        }
      },
    };
  }

  /** An upsert that includes `deletedAt`, so that text typed into a deleted or purged block brings the block back. */
  private buildChange(block: Block, fields: readonly EditableField[]): RecordChange {
    const values = pick(block, fields);
    if (!fields.includes('content')) return upsertRecord('block', block.id, block, values);
    const contentVersion = createId();
    this.sentVersions.set(block.id, contentVersion);
    const change = upsertRecord('block', block.id, block, { ...values, contentVersion });
    return { ...change, baseContentVersion: block.contentVersion };
  }

  private isContentProtected(blockId: string): boolean {
    return this.typing?.blockId === blockId || this.unsavedFields.get(blockId)?.includes('content') === true;
  }

  private applyChange(change: BlockChange): BlockChange {
    this.blocksById.set(change.after.id, change.after);
    if (isStructuralChange(change)) this.orderedIds = null;
    return change;
  }
}
