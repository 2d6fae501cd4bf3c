import type { IndexStage } from '../../storage/search/indexQueue';

/** The key prefix of the queries that are refreshed when `stage` has written. */
export function getIndexQueryKey(stage: IndexStage): string[] {
  return ['index', stage];
}
