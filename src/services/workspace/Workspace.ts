import type { ApiClient } from '../../api/createApiClient';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { KeyValueStore, SecureStore, SqlDatabase } from '../../platform/storage';
import type { ActionQueue } from '../../storage/queue/ActionQueue';
import type { RecordStore } from '../../storage/RecordStore';
import type { SyncEngine } from '../sync/SyncEngine';

export interface Account {
  serverUrl: string;
  userId: string;
  email: string;
}

export type CleanupCallback = () => void | Promise<void>;

/** One signed-in account on this device. Services take it as their first parameter. */
export interface Workspace {
  account: Account;
  /** A UUID of the server and the account. It scopes every store, and is safe in file names. */
  storageKey: string;
  deviceId: string;
  /** For transports that cannot use `api`. It is sent only to `account.serverUrl`. */
  sessionToken: string;
  platform: PlatformServices;
  api: ApiClient;
  /** For reads, and for writes to derived tables. Records are written only through `store`. */
  database: SqlDatabase;
  store: RecordStore;
  queue: ActionQueue;
  sync: SyncEngine;
  /** This account's device preferences and cached responses. */
  preferences: KeyValueStore;
  /** This account's keychain items. */
  secrets: SecureStore;
  /** Aborted when the workspace starts to close. */
  closeSignal: AbortSignal;
  /** Starts `task` without awaiting it. A failure is logged under `operation` unless the workspace is closing. */
  runInBackground(operation: string, task: () => Promise<unknown>): void;
  /** Registers `callback` to run before the stores close. Returns a function that unregisters it. */
  onClose(callback: CleanupCallback): () => void;
  /** Registers `callback` to delete account data outside `database`, `preferences` and `secrets` at sign-out. */
  onErase(callback: CleanupCallback): void;
  close(): Promise<void>;
  /** Closes the workspace and deletes the account's data from this device. */
  erase(): Promise<void>;
}

/** Returns a getter that creates one instance of a stateful service for each workspace, on first use. */
export function defineWorkspaceService<Service extends object>(
  createService: (workspace: Workspace) => Service,
): (workspace: Workspace) => Service {
  const instances = new WeakMap<Workspace, Service>();
  return workspace => {
    const service = instances.get(workspace) ?? createService(workspace);
    instances.set(workspace, service);
    return service;
  };
}
