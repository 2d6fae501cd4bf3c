import { isEqual, xor } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { isTextual } from '../../domain/blocks/blockContent';
import type { ReceivedChange } from '../../domain/editor/BlockBuffer';
import type { Caret, Edit } from '../../domain/editor/editTypes';
import { listAncestorIds, listVisibleRows } from '../../domain/editor/outline';
import { UndoHistory } from '../../domain/editor/UndoHistory';
import type { Block } from '../../domain/records/recordTypes';
import { readPreference, writePreference } from '../../storage/preferences';
import type { Workspace } from '../workspace/Workspace';
import { affectsRows, getFoldPreference, initialEditorState, listPageFootnoteIds, NO_IDS } from './editorState';
import { openPageDocument, type PageDocument } from './PageDocument';

/** One screen's editing of a page: its rows, caret, selection and undo history. */
export class EditorSession {
  readonly state = createStore(() => initialEditorState);
  readonly document: PageDocument;
  private readonly history = new UndoHistory(blockId => this.document.getBlock(blockId));
  private readonly swappedRowKeys = new Map<string, string>();
  private readonly unsubscribeFromDocument: () => Promise<void>;
  private readonly unsubscribeFromLifecycle: () => void;

  constructor(
    readonly workspace: Workspace,
    readonly pageId: string,
  ) {
    this.document = openPageDocument(workspace, pageId);
    this.unsubscribeFromDocument = this.document.subscribe(changes => this.handleChanges(changes));
    this.unsubscribeFromLifecycle = workspace.platform.lifecycle.subscribe(({ isForeground }) => {
      if (!isForeground) this.document.setTypingBlock(null);
    });
  }

  /** Loads the page. With `targetBlockId`, it shows nothing until that block can be scrolled to. */
  async loadPage(targetBlockId?: string): Promise<void> {
    const showRows = (loadStatus: 'firstScreen' | 'complete'): void => {
      this.updateRows();
      this.state.setState({ loadStatus });
    };
    try {
      const foldedIds = new Set(await readPreference(this.workspace.preferences, getFoldPreference(this.pageId)));
      this.state.setState({ loadStatus: 'loading', foldedIds, highlightedBlockId: targetBlockId ?? null });
      await this.document.loadBlocks(() => {
        if (!targetBlockId) showRows('firstScreen');
      });
      if (targetBlockId) this.revealBlock(targetBlockId);
      showRows('complete');
    } catch (error) {
      this.state.setState({ loadStatus: 'failed' });
      throw error;
    }
  }

  /** Saves at once. After a failure, the document keeps retrying without the session. */
  close(): Promise<void> {
    this.unsubscribeFromLifecycle();
    this.document.setTypingBlock(null);
    return this.unsubscribeFromDocument();
  }

  getRowKey(blockId: string): string {
    return this.swappedRowKeys.get(blockId) ?? blockId;
  }

  getActiveBlock(): Block | undefined {
    const { caret } = this.state.getState();
    return caret ? this.document.getBlock(caret.blockId) : undefined;
  }

  /** Starts editing at `caret`, or ends editing. Leaving a block saves it. */
  setCaret(caret: Caret | null): void {
    const previousBlockId = this.state.getState().caret?.blockId;
    this.requestCaret(caret);
    if (caret?.blockId !== previousBlockId) void this.document.autosave.flush();
  }

  /** Applies a command's edit as one undo step. */
  applyEdit(edit: Edit | null): void {
    const caretBefore = this.state.getState().caret;
    const changes = this.applyWithoutHistory(edit ?? { blocks: [] });
    if (changes.length > 0) {
      this.history.addEntry({ changes, caretBefore, caretAfter: this.state.getState().caret, typedAtMs: null });
    }
    this.state.setState(this.history.getAvailability());
  }

  /** Applies a keystroke. The input already shows it, so `caret` is recorded and not sent back. */
  applyTyping(block: Block, caret: Caret | null = this.state.getState().caret): void {
    const caretBefore = this.state.getState().caret;
    if (caret?.blockId === block.id) this.document.setTypingBlock(block.id);
    const changes = this.document.applyEdit({ blocks: [{ ...block, deletedAt: null }] });
    if (changes.length > 0) {
      this.history.addEntry({ changes, caretBefore, caretAfter: caret, typedAtMs: this.workspace.platform.getTime() });
    }
    this.state.setState({ caret, isCaretRequested: false, ...this.history.getAvailability() });
  }

  undo(): void {
    this.applyHistoryEdit(this.history.takeUndoEdit());
  }

  redo(): void {
    this.applyHistoryEdit(this.history.takeRedoEdit());
  }

  toggleFolds(blockIds: readonly string[]): void {
    const { workspace, pageId } = this;
    const foldedIds = xor([...this.state.getState().foldedIds], blockIds);
    this.state.setState({ foldedIds: new Set(foldedIds) });
    this.updateRows();
    workspace.runInBackground('Save folded blocks', () =>
      writePreference(workspace.preferences, getFoldPreference(pageId), foldedIds),
    );
  }

  private applyHistoryEdit(edit: Edit | null): void {
    this.applyWithoutHistory(edit ?? { blocks: [] });
    this.state.setState(this.history.getAvailability());
  }

  private applyWithoutHistory(edit: Edit): ReceivedChange[] {
    const activeBlock = this.getActiveBlock();
    const { caret = this.state.getState().caret } = edit;
    const changes = this.document.applyEdit(edit);
    if (caret && activeBlock && isTextual(activeBlock.type) && caret.blockId !== activeBlock.id) {
      const inputRowKey = this.getRowKey(activeBlock.id);
      this.swappedRowKeys.set(activeBlock.id, this.getRowKey(caret.blockId));
      this.swappedRowKeys.set(caret.blockId, inputRowKey);
      this.updateRows();
    }
    if (caret) this.revealBlock(caret.blockId);
    this.requestCaret(caret);
    return changes;
  }

  private requestCaret(caret: Caret | null): void {
    const previous = this.state.getState();
    const focusRequestCount = previous.focusRequestCount + 1;
    this.state.setState(
      caret
        ? { caret, isCaretRequested: true, focusRequestCount, slashOffset: null, selectedIds: NO_IDS }
        : { caret, focusedRowKey: null },
    );
    if (caret?.blockId !== previous.caret?.blockId) this.document.setTypingBlock(null);
  }

  private revealBlock(blockId: string): void {
    const { foldedIds } = this.state.getState();
    if (foldedIds.size === 0) return;
    const foldedAncestorIds = listAncestorIds(this.document.listBlocks(), blockId).filter(id => foldedIds.has(id));
    if (foldedAncestorIds.length > 0) this.toggleFolds(foldedAncestorIds);
  }

  private handleChanges(changes: readonly ReceivedChange[]): void {
    for (const { after, isExternalContent } of changes) if (isExternalContent) this.history.invalidateBlock(after.id);
    if (changes.some(affectsRows)) this.updateRows();
    // Rows read their blocks from the document, so every change must notify the store's subscribers.
    this.state.setState(this.history.getAvailability());
  }

  private updateRows(): void {
    const blocks = this.document.listBlocks();
    const previous = this.state.getState();
    const footnoteIds = listPageFootnoteIds(blocks);
    this.state.setState({
      rows: listVisibleRows(blocks, previous.foldedIds).map(row => ({ ...row, key: this.getRowKey(row.blockId) })),
      footnoteIds: isEqual(footnoteIds, previous.footnoteIds) ? previous.footnoteIds : footnoteIds,
    });
  }
}
