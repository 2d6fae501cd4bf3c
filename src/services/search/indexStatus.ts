import { sumBy } from 'es-toolkit';
import {
  countPages,
  countQueuedPages,
  indexStages,
  queueAllPages,
  type IndexStage,
} from '../../storage/search/indexQueue';
import { getEmbeddedFraction } from '../../storage/search/vectorRepository';
import type { Workspace } from '../workspace/Workspace';
import { getIndexScheduler } from './IndexScheduler';
import { findApprovedModel } from './ProviderEmbedder';

export interface IndexProgress {
  pageCount: number;
  /** The stage that is running, or null when the index is current. */
  stage: IndexStage | null;
  /** The number of pages that wait for `stage`. */
  remainingPageCount: number;
  /** The completed part of all stages, from 0 to 1. */
  fraction: number;
}

export async function readIndexProgress({ database }: Workspace): Promise<IndexProgress> {
  const [pageCount, queueCounts] = await Promise.all([countPages(database), countQueuedPages(database)]);
  const [currentCount] = indexStages.flatMap(stage => queueCounts.filter(count => count.stage === stage));
  const remainingWork = sumBy(
    queueCounts,
    count => count.pageCount * (1 - indexStages.indexOf(count.stage) / indexStages.length),
  );
  return {
    pageCount,
    stage: currentCount?.stage ?? null,
    remainingPageCount: currentCount?.pageCount ?? 0,
    fraction: 1 - remainingWork / Math.max(pageCount, remainingWork, 1),
  };
}

/** Returns the fraction of passages that have a provider vector, or null without an opt-in. */
export async function readProviderProgress(workspace: Workspace): Promise<number | null> {
  const model = await findApprovedModel(workspace);
  return model && getEmbeddedFraction(workspace.database, model.modelId);
}

/** Derives all search data again from the replica, in the background. */
export async function rebuildIndex(workspace: Workspace): Promise<void> {
  await queueAllPages(workspace.database);
  getIndexScheduler(workspace).requestRun();
}
