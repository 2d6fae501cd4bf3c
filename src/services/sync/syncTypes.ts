import type { ApiClient } from '../../api/createApiClient';
import type { CorePlatform } from '../../platform/corePlatform';
import type { ActionQueue } from '../../storage/queue/ActionQueue';
import type { RecordStore } from '../../storage/RecordStore';

export interface SyncDependencies {
  api: ApiClient;
  store: RecordStore;
  queue: ActionQueue;
  platform: CorePlatform;
}

export type ProgressListener = (completedFraction: number) => void;
