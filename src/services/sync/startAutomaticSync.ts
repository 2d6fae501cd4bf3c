import type { Workspace } from '../workspace/Workspace';
import { ChangeStream } from './ChangeStream';

/** Synchronizes at start-up, after each commit, on the server's signal, on reconnection and on foregrounding. */
export function startAutomaticSync(workspace: Workspace): void {
  const { account, platform, store, sync } = workspace;
  const retryFailedActions = (): void => workspace.runInBackground('Retry failed actions', () => sync.retryActions());

  const stream = new ChangeStream({
    serverUrl: account.serverUrl,
    token: workspace.sessionToken,
    openSocket: platform.openSocket,
    onOpen: isReconnection => (isReconnection ? retryFailedActions() : sync.requestSync()),
    onChanges: () => sync.requestSync(),
    // The cycle detects a revoked session, and serves as polling where a proxy blocks WebSockets.
    onDisconnect: () => sync.requestSync(),
  });

  function updateStream(): void {
    if (platform.network.getState().isConnected && platform.lifecycle.getState().isForeground) stream.connect();
    else stream.disconnect();
  }

  function handleAvailabilityChange(isAvailable: boolean, wasAvailable: boolean): void {
    if (isAvailable === wasAvailable) return;
    updateStream();
    if (isAvailable) retryFailedActions();
    else void sync.synchronize();
  }

  workspace.onClose(() => stream.disconnect());
  workspace.onClose(
    platform.network.subscribe((state, previous) => handleAvailabilityChange(state.isConnected, previous.isConnected)),
  );
  workspace.onClose(
    platform.lifecycle.subscribe((state, previous) =>
      handleAvailabilityChange(state.isForeground, previous.isForeground),
    ),
  );
  workspace.onClose(
    store.subscribe(({ origin }) => {
      if (origin === 'local') sync.requestSync();
    }),
  );

  updateStream();
  retryFailedActions();
}
