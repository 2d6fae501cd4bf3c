import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { listQueuedPages, type IndexStage, type QueuedPage } from '../../storage/search/indexQueue';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import { embedPages } from './stages/embedPages';
import { extractPageConcepts } from './stages/extractPageConcepts';
import { indexText } from './stages/indexText';
import { linkSimilarPages } from './stages/linkSimilarPages';
import { getVectorIndex } from './VectorIndex';

const MAX_SLICE_PAGES = 30;
/** Bounds how long a search waits behind a backlog, such as a first download. */
const MAX_FLUSH_SLICES = 3;

/** Each function does a short slice of work on the leading `queuedPages`, and advances the pages that it completes. */
const sliceRunners: Record<IndexStage, (workspace: Workspace, queuedPages: readonly QueuedPage[]) => Promise<void>> = {
  text: indexText,
  vectors: embedPages,
  similarity: linkSimilarPages,
  extraction: extractPageConcepts,
};

/** Works through `index_queue`, which SQL triggers fill in the transaction of each write. */
class Indexer {
  /** Updated after every slice. */
  readonly lastSlice = createStore<{ stage: IndexStage | null }>(() => ({ stage: null }));
  private readonly textMutex = new Mutex();
  private hasUnflushedChanges = true;
  private pendingFlush: Promise<void> = Promise.resolve();

  constructor(private readonly workspace: Workspace) {
    workspace.onClose(workspace.store.subscribe(() => (this.hasUnflushedChanges = true)));
  }

  /** Indexes the text of the most recently changed pages, so that a read sees what was just typed. Never rejects. */
  flushText(): Promise<void> {
    this.pendingFlush = this.pendingFlush
      .then(async () => {
        if (!this.hasUnflushedChanges) return;
        this.hasUnflushedChanges = false;
        await this.drainStage('text', MAX_FLUSH_SLICES);
      })
      // On a full disk the existing index must still answer.
      .catch((error: unknown) => {
        if (!this.workspace.closeSignal.aborted) this.workspace.platform.logError('Flush the text index', error);
      });
    return this.pendingFlush;
  }

  /** Returns false when no page was waiting for `stage`. */
  runSlice(stage: IndexStage): Promise<boolean> {
    // Later stages tolerate a concurrent text slice, so a flush never waits for them.
    return stage === 'text' ? this.textMutex.runExclusive(() => this.processSlice(stage)) : this.processSlice(stage);
  }

  /** Runs slices of `stage` without pausing. */
  async drainStage(stage: IndexStage, maxSliceCount: number = Infinity): Promise<void> {
    let sliceCount = 0;
    while (sliceCount < maxSliceCount && (await this.runSlice(stage))) sliceCount += 1;
  }

  private async processSlice(stage: IndexStage): Promise<boolean> {
    const queuedPages = await listQueuedPages(this.workspace.database, stage, MAX_SLICE_PAGES);
    if (queuedPages.length === 0) return false;
    await sliceRunners[stage](this.workspace, queuedPages);
    if (stage === 'vectors') getVectorIndex(this.workspace).invalidate();
    this.lastSlice.setState({ stage });
    return true;
  }
}

export const getIndexer = defineWorkspaceService(workspace => new Indexer(workspace));
