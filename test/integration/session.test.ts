import { logOut } from '../../src/api/authApi';
import { createApiClient } from '../../src/api/createApiClient';
import { createServices } from '../../src/services/createServices';
import { signInWithPassword } from '../../src/services/session/authenticate';
import { addCleanup } from '../support/cleanup';
import { addPage, readBlockTexts } from '../support/records';
import { waitUntil } from '../support/waitUntil';
import { createOnlinePlatform, registerTestAccount } from './devices';

/** A copy of `platform` has the same stores and new services, like a relaunched app. */
function launchApp(platform) {
  const services = createServices({ ...platform });
  addCleanup(() => services.session.getWorkspace()?.close());
  return services;
}

async function signInWithUnsentPage() {
  const platform = createOnlinePlatform();
  const credentials = await registerTestAccount();
  const services = launchApp(platform);
  await signInWithPassword(services, credentials);
  const workspace = services.session.getWorkspace();
  await workspace.sync.synchronize();
  platform.network.setState({ isConnected: false });
  await workspace.sync.synchronize();
  const { pageId } = await addPage(workspace, {}, ['unsent']);
  return { platform, credentials, services, workspace, pageId };
}

it('opens the last session without a connection', async () => {
  const { platform, workspace, pageId } = await signInWithUnsentPage();
  await workspace.close();

  const restoredWorkspace = await launchApp(platform).session.restoreSession();

  expect(await readBlockTexts(restoredWorkspace, pageId)).toEqual(['unsent']);
});

it('keeps unsent work through a 401 and the next sign-in', async () => {
  const { platform, credentials, services, workspace, pageId } = await signInWithUnsentPage();
  await logOut(createApiClient({ serverUrl: credentials.serverUrl, token: workspace.sessionToken }));
  platform.network.setState({ isConnected: true });
  await waitUntil(() => services.session.state.getState().status === 'signedOut');

  await signInWithPassword(services, credentials);

  expect(await readBlockTexts(services.session.getWorkspace(), pageId)).toEqual(['unsent']);
});

it("does not show one account's unsent work to the next account", async () => {
  const { services, pageId } = await signInWithUnsentPage();

  await signInWithPassword(services, await registerTestAccount());

  expect(await readBlockTexts(services.session.getWorkspace(), pageId)).toEqual([]);
});

it('erases the replica and the queue at sign-out', async () => {
  const { credentials, services, pageId } = await signInWithUnsentPage();

  await services.session.signOut();
  await signInWithPassword(services, credentials);

  expect(await readBlockTexts(services.session.getWorkspace(), pageId)).toEqual([]);
});

it('empties the keychain at sign-out', async () => {
  const { platform, services, workspace } = await signInWithUnsentPage();
  await workspace.secrets.setSecret('provider', 'key');

  await services.session.signOut();

  expect(await platform.secureStore.listKeys()).toEqual([]);
});

it('keeps the token out of the key-value store', async () => {
  const { services, workspace } = await signInWithUnsentPage();

  const values = await services.deviceStorage.getMany(await services.deviceStorage.getAllKeys());

  expect(JSON.stringify(values)).not.toContain(workspace.sessionToken);
});

it('stays signed in when account deletion gets a wrong password', async () => {
  const { services, workspace } = await signInWithUnsentPage();

  await expect(services.session.deleteAccount('wrong password')).rejects.toMatchObject({ code: 'password_incorrect' });

  expect(services.session.getWorkspace()).toBe(workspace);
});
