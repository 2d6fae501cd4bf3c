import { once } from 'es-toolkit';
import { createApiClient } from '../../api/createApiClient';
import { deriveId } from '../../domain/records/recordIds';
import type { PlatformServices } from '../../platform/PlatformServices';
import { allMigrations } from '../../storage/migrations/allMigrations';
import { runMigrations } from '../../storage/migrations/runMigrations';
import { ActionQueue } from '../../storage/queue/ActionQueue';
import { RecordStore } from '../../storage/RecordStore';
import { Replica } from '../../storage/replica/Replica';
import { scopeSecureStore } from '../../storage/scopeSecureStore';
import { SyncEngine } from '../sync/SyncEngine';
import type { Account, CleanupCallback, Workspace } from './Workspace';

export interface WorkspaceOptions {
  account: Account;
  sessionToken: string;
  deviceId: string;
  onUnauthorized?(): void;
}

/** Opens an account's stores. It uses no network and starts no background work. */
export async function openWorkspace(
  platform: PlatformServices,
  { account, sessionToken, deviceId, onUnauthorized }: WorkspaceOptions,
): Promise<Workspace> {
  const storageKey = deriveId('workspace', account.serverUrl, account.userId);
  const databaseName = `replica-${storageKey}`;
  const queueStorage = platform.openKeyValueStore(`queue-${storageKey}`);
  const preferences = platform.openKeyValueStore(`preferences-${storageKey}`);
  const secrets = scopeSecureStore(platform.secureStore, storageKey);

  const database = await platform.databases.open(databaseName);
  await runMigrations(database, allMigrations);
  const replica = await Replica.open(database);
  const queue = await ActionQueue.open(queueStorage, replica.getSyncState().appliedCounter);
  const store = new RecordStore(replica, queue, platform);
  // On a full disk the notebook must still open for reading. The next write repeats this step.
  await store.flush().catch((error: unknown) => platform.logError('Apply queued actions at start-up', error));

  const closeController = new AbortController();
  const closeSignal = closeController.signal;
  const api = createApiClient({
    serverUrl: account.serverUrl,
    token: sessionToken,
    signal: closeSignal,
    onUnauthorized,
  });
  const sync = new SyncEngine({ api, store, queue, platform });
  const closeCallbacks = new Set<CleanupCallback>();
  const eraseCallbacks = new Set<CleanupCallback>();

  /** One failing callback must not keep the others from running. */
  async function runCallbacks(operation: string, callbacks: Iterable<CleanupCallback>): Promise<void> {
    for (const callback of callbacks) {
      try {
        await callback();
      } catch (error) {
        platform.logError(operation, error);
      }
    }
  }

  const close = once(async (): Promise<void> => {
    const syncStopped = sync.stop();
    closeController.abort();
    await runCallbacks('Close workspace', [...closeCallbacks, () => syncStopped, () => store.flush()]);
    await database.close();
  });

  async function erase(): Promise<void> {
    await close();
    await runCallbacks('Erase workspace', eraseCallbacks);
    for (const key of await secrets.listKeys()) await secrets.removeSecret(key);
    await platform.databases.delete(databaseName);
    await preferences.clear();
    await queueStorage.clear();
  }

  return {
    account,
    storageKey,
    deviceId,
    sessionToken,
    platform,
    api,
    database,
    store,
    queue,
    sync,
    preferences,
    secrets,
    closeSignal,
    close,
    erase,
    runInBackground(operation, task) {
      task().catch((error: unknown) => {
        if (!closeSignal.aborted) platform.logError(operation, error);
      });
    },
    onClose(callback) {
      closeCallbacks.add(callback);
      return () => closeCallbacks.delete(callback);
    },
    onErase: callback => eraseCallbacks.add(callback),
  };
}
