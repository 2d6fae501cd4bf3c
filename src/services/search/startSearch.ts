import { debounce, throttle } from 'es-toolkit';
import { indexStages, type IndexStage } from '../../storage/search/indexQueue';
import { getAiSettingsStore } from '../ai/aiSettingsStore';
import { getWorkspaceQueryClient } from '../workspace/queryClient';
import type { Workspace } from '../workspace/Workspace';
import { getIndexer } from './Indexer';
import { getIndexQueryKey } from './indexQueryKeys';
import { getIndexScheduler } from './IndexScheduler';
import { getProviderEmbedder } from './ProviderEmbedder';

const TEXT_REFRESH_INTERVAL_MS = 1000;
const DERIVED_REFRESH_INTERVAL_MS = 3000;
const PROVIDER_EMBEDDING_DELAY_MS = 15_000;

function refreshQueriesAfterSlices(workspace: Workspace, stage: IndexStage): void {
  const filters = { queryKey: getIndexQueryKey(stage) };
  const refreshQueries = throttle(
    () => void getWorkspaceQueryClient(workspace).invalidateQueries(filters),
    stage === 'text' ? TEXT_REFRESH_INTERVAL_MS : DERIVED_REFRESH_INTERVAL_MS,
    { signal: workspace.closeSignal },
  );
  getIndexer(workspace).lastSlice.subscribe(slice => {
    if (slice.stage === stage) refreshQueries();
  });
}

/** The delay keeps a passage that is being typed from being sent after every pause. */
function scheduleProviderEmbeddings(workspace: Workspace): void {
  const embedPassages = debounce(
    () => workspace.runInBackground('Embed passages', () => getProviderEmbedder(workspace).embedPendingPassages()),
    PROVIDER_EMBEDDING_DELAY_MS,
    { signal: workspace.closeSignal },
  );
  getIndexer(workspace).lastSlice.subscribe(({ stage }) => {
    if (stage === 'text') embedPassages();
  });
  getAiSettingsStore(workspace).subscribe(() => embedPassages());
  workspace.onClose(workspace.platform.network.subscribe(() => embedPassages()));
  embedPassages();
}

export function startSearch(workspace: Workspace): void {
  const scheduler = getIndexScheduler(workspace);
  for (const stage of indexStages) refreshQueriesAfterSlices(workspace, stage);
  workspace.onClose(
    workspace.store.subscribe(({ origin }) => {
      if (origin === 'local') scheduler.recordActivity();
      scheduler.requestRun();
    }),
  );
  scheduler.requestRun();
  scheduleProviderEmbeddings(workspace);
}
