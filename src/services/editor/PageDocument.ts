import { compact, delay } from 'es-toolkit';
import { BlockBuffer, type ReceivedChange } from '../../domain/editor/BlockBuffer';
import type { BlockChange } from '../../domain/editor/blockFields';
import { fitsInBlock, markDeleted } from '../../domain/editor/contentEdits';
import type { Edit } from '../../domain/editor/editTypes';
import { UserFacingError } from '../../domain/errors';
import type { RecordChange } from '../../domain/records/recordChanges';
import type { Block } from '../../domain/records/recordTypes';
import { listBlockBatch } from '../../storage/editor/editorRepository';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import type { StoreEvent } from '../../storage/RecordStore';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import { Autosave } from './Autosave';
import { buildFootnoteMoves } from './footnotes';

type ChangeListener = (changes: readonly ReceivedChange[]) => void;

/** More than a tablet's screen shows. */
const FIRST_BATCH_SIZE = 60;
const LATER_BATCH_SIZE = 400;

const getOpenDocuments = defineWorkspaceService(() => new Map<string, PageDocument>());

/** Returns the page's document. It stays open while it has a subscriber or an unsaved edit. */
export function openPageDocument(workspace: Workspace, pageId: string): PageDocument {
  const documents = getOpenDocuments(workspace);
  const pageDocument = documents.get(pageId) ?? new PageDocument(workspace, pageId);
  documents.set(pageId, pageDocument);
  return pageDocument;
}

/** The blocks of an open page. Edits apply in memory at once and are saved shortly after. */
export class PageDocument {
  readonly autosave: Autosave;
  private readonly buffer = new BlockBuffer();
  private readonly listeners = new Set<ChangeListener>();
  /** Unsaved changes to other records, by id. A later change of a record replaces the earlier one. */
  private readonly recordChanges = new Map<string, RecordChange>();
  private readonly unsubscribeFromStore: () => void;

  constructor(
    private readonly workspace: Workspace,
    private readonly pageId: string,
  ) {
    this.autosave = new Autosave(workspace, () => this.saveEdits());
    this.unsubscribeFromStore = workspace.store.subscribe(event => this.handleStoreEvent(event));
  }

  /** Unsubscribing saves at once. */
  subscribe(listener: ChangeListener): () => Promise<void> {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
      return this.autosave.flush();
    };
  }

  /** Returns the block, which may be a tombstone. */
  getBlock(blockId: string): Block | undefined {
    return this.buffer.getBlock(blockId);
  }

  listBlocks(): Block[] {
    return this.buffer.listBlocks();
  }

  /** Reads the page in batches. `onFirstScreen` runs early when more than a screen of blocks remains. */
  async loadBlocks(onFirstScreen: () => void): Promise<void> {
    let lastBlock = await this.loadBatch(undefined, FIRST_BATCH_SIZE);
    if (lastBlock) onFirstScreen();
    while (lastBlock && this.listeners.size > 0) {
      await delay(0);
      lastBlock = await this.loadBatch(lastBlock, LATER_BATCH_SIZE);
    }
  }

  applyEdit({ blocks, changes = [] }: Edit): BlockChange[] {
    if (!blocks.every(block => fitsInBlock(block.content))) {
      throw new UserFacingError('That’s more text than one block can hold. Put it in a new block.');
    }
    for (const change of changes) this.recordChanges.set(change.id, change);
    const blockChanges = compact(blocks.map(block => this.buffer.editBlock(block)));
    this.autosave.schedule();
    this.notify(blockChanges);
    return blockChanges;
  }

  /** Shows an equivalent form of a block's content. It is saved only with the block's next edit. */
  showWithoutSaving(block: Block): void {
    const change = this.buffer.receiveBlock(block);
    this.notify([change && { ...change, isExternalContent: false }]);
  }

  /** No stored change replaces the content of `blockId` until another block, or null, is named. */
  setTypingBlock(blockId: string | null): void {
    this.notify([this.buffer.setTypingBlock(blockId)]);
  }

  /** Returns the batch's last block when more may follow. */
  private async loadBatch(after: Block | undefined, limit: number): Promise<Block | undefined> {
    const blocks = await listBlockBatch(this.workspace.database, this.pageId, after, limit);
    // A block that is already here came from a store event or an edit, which is at least as recent as this read.
    for (const block of blocks) if (!this.buffer.getBlock(block.id)) this.buffer.receiveBlock(block);
    return blocks[limit - 1];
  }

  private handleStoreEvent({ records, hasErasedRecords }: StoreEvent): void {
    const changes = records.map(({ entity, record }) => {
      if (entity !== 'block') return null;
      if (record.pageId === this.pageId) return this.buffer.receiveBlock(record);
      return this.buffer.getBlock(record.id) ? this.buffer.receiveBlock(markDeleted(record)) : null;
    });
    this.notify(changes);
    if (hasErasedRecords) this.workspace.runInBackground('Reload page blocks', () => this.removeErasedBlocks());
  }

  private async removeErasedBlocks(): Promise<void> {
    const blocks = this.buffer.listBlocks();
    const storedIds = new Set((await listPageBlocks(this.workspace.database, this.pageId)).map(block => block.id));
    const erasedBlocks = blocks.filter(block => !storedIds.has(block.id) && this.buffer.getBlock(block.id) === block);
    this.notify(erasedBlocks.map(block => this.buffer.eraseBlock(block)));
  }

  private hasUnsavedEdits(): boolean {
    return this.buffer.hasUnsavedEdits() || this.recordChanges.size > 0;
  }

  private async saveEdits(): Promise<void> {
    if (this.hasUnsavedEdits()) await this.commitEdits();
    if (this.listeners.size > 0 || this.hasUnsavedEdits()) return;
    this.autosave.stop();
    this.unsubscribeFromStore();
    const documents = getOpenDocuments(this.workspace);
    if (documents.get(this.pageId) === this) documents.delete(this.pageId);
  }

  private async commitEdits(): Promise<void> {
    const { store } = this.workspace;
    // A failed save may have reached the queue. Applying it first gives this save the right base version.
    await store.flush();
    const recordChanges = [...this.recordChanges.values()];
    const save = this.buffer.prepareSave();
    const footnoteMoves = await buildFootnoteMoves(this.workspace, save.blocks);
    await store.commitAction('page.edit', [...recordChanges, ...save.changes, ...footnoteMoves]);
    save.markSaved();
    for (const change of recordChanges) {
      if (this.recordChanges.get(change.id) === change) this.recordChanges.delete(change.id);
    }
  }

  private notify(changes: readonly (ReceivedChange | null)[]): void {
    const appliedChanges = compact(changes);
    if (appliedChanges.length > 0) this.listeners.forEach(listener => listener(appliedChanges));
  }
}
