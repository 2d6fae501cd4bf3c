import { logIn, registerAccount } from '../../src/api/authApi';
import { createApiClient } from '../../src/api/createApiClient';
import { createId } from '../../src/domain/records/recordIds';
import type { PasswordCredentials } from '../../src/services/session/authenticate';
import { openWorkspace } from '../../src/services/workspace/openWorkspace';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { addCleanup } from '../support/cleanup';
import { openNodeSocket } from '../support/openNodeSocket';
import type { TestWorkspace } from '../support/openTestWorkspace';

export function createOnlinePlatform() {
  const platform = { ...createFakePlatform(), openSocket: openNodeSocket };
  platform.network.setState({ isConnected: true });
  return platform;
}

export async function registerTestAccount(serverUrl = String(process.env.TEST_SERVER_URL)) {
  const login = { email: `${createId()}@example.com`, password: createId() };
  await registerAccount(createApiClient({ serverUrl }), login);
  return { serverUrl, ...login };
}

/** Signs a device in. It synchronizes only when the test calls `sync.synchronize()` or starts automatic sync. */
export async function openDevice(
  { serverUrl, email, password }: PasswordCredentials,
  platform = createOnlinePlatform(),
) {
  const { token, user } = await logIn(createApiClient({ serverUrl }), { email, password });
  const workspace = await openWorkspace(platform, {
    account: { serverUrl, userId: user.id, email },
    sessionToken: token,
    deviceId: createId(),
  });
  addCleanup(workspace.close);
  return workspace as TestWorkspace;
}

export async function openDevicePair() {
  const credentials = await registerTestAccount();
  return { phone: await openDevice(credentials), tablet: await openDevice(credentials) };
}

/** Synchronizes each device in turn, and fails when a cycle does. */
export async function synchronizeDevices(...devices: TestWorkspace[]) {
  for (const { sync } of devices) {
    await sync.synchronize();
    const { phase, errorMessage } = sync.status.getState();
    if (phase !== 'idle') throw new Error(`Sync ended in phase "${phase}": ${errorMessage}`);
  }
}
