import { parseStreamMessage } from '../../api/replicationApi';
import { isOnlineInForeground, subscribeToAvailability } from '../workspace/availability';
import type { Workspace } from '../workspace/Workspace';
import { ChangeStream } from './ChangeStream';

/** Synchronizes at start-up, after each commit, on the server's message, on reconnection and on foregrounding. */
export function startAutomaticSync(workspace: Workspace): void {
  const { account, platform, store, sync } = workspace;
  const retryFailedActions = (): void => workspace.runInBackground('Retry failed actions', () => sync.retryActions());

  const stream = new ChangeStream({
    serverUrl: account.serverUrl,
    token: workspace.sessionToken,
    openSocket: platform.openSocket,
    onOpen: isReconnection => (isReconnection ? retryFailedActions() : sync.requestSync()),
    onMessage: json =>
      workspace.runInBackground('Receive stream message', async () => sync.receiveMessage(parseStreamMessage(json))),
    // The cycle detects a revoked session, and serves as polling where a proxy blocks WebSockets.
    onDisconnect: () => sync.requestSync(),
  });

  function updateStream(): void {
    if (isOnlineInForeground(platform)) stream.connect();
    else stream.disconnect();
  }

  function handleAvailabilityChange(isGained: boolean): void {
    updateStream();
    if (isGained) retryFailedActions();
    else void sync.synchronize();
  }

  workspace.onClose(() => stream.disconnect());
  workspace.onClose(subscribeToAvailability(platform, handleAvailabilityChange));
  workspace.onClose(
    store.subscribe(({ origin }) => {
      if (origin === 'local') sync.requestSync();
    }),
  );

  updateStream();
  retryFailedActions();
}
