import { getMediaFile } from '../../src/services/media/getMediaFile';
import { importMedia } from '../../src/services/media/importMedia';
import { getUploadQueue } from '../../src/services/media/UploadQueue';
import { addPage, readBlockTexts } from '../support/records';
import { waitUntil } from '../support/waitUntil';
import { DedicatedServer } from './DedicatedServer';
import { openDevice, registerTestAccount, synchronizeDevices } from './devices';

const server = new DedicatedServer();
let phone;
let tablet;

beforeAll(() => server.start());
afterAll(() => server.remove());

beforeEach(async () => {
  const credentials = await registerTestAccount(server.serverUrl);
  phone = await openDevice(credentials);
  tablet = await openDevice(credentials);
  await synchronizeDevices(phone);
});

/** Kills the server while the request of `sendRequest` waits to write to `table`, then starts it again. */
async function crashDuringWrite(table, sendRequest) {
  await server.database.query(`BEGIN; LOCK TABLE ${table} IN SHARE MODE`);
  const request = sendRequest();
  await waitUntil(
    async () =>
      (await server.database.query('SELECT FROM pg_locks WHERE relation = $1::regclass AND NOT granted', [table]))
        .rowCount,
  );
  await server.kill();
  await server.database.query('COMMIT');
  const result = await request;
  await server.start();
  return result;
}

it('reports an unreachable server when it dies during a replay', async () => {
  await addPage(phone, {});

  const status = await crashDuringWrite('records', () => phone.sync.synchronize().then(phone.sync.status.getState));

  expect(status.phase).toBe('unreachable');
});

it('loses neither acknowledged nor interrupted text when the server dies during a replay', async () => {
  const acknowledgedPage = await addPage(phone, {}, ['acknowledged']);
  await synchronizeDevices(phone);
  const interruptedPage = await addPage(phone, {}, ['interrupted']);

  await crashDuringWrite('records', () => phone.sync.synchronize());
  await synchronizeDevices(phone, tablet);

  expect(await readBlockTexts(tablet, acknowledgedPage.pageId)).toEqual(['acknowledged']);
  expect(await readBlockTexts(tablet, interruptedPage.pageId)).toEqual(['interrupted']);
});

it('delivers a file whose upload the crash interrupted', async () => {
  const content = new Uint8Array(4096).map((_, index) => index);
  const { media, change } = await importMedia(
    phone,
    await phone.platform.pickers.selectFile('photo.png', 'image/png', content),
    { pageId: null },
  );
  await phone.store.commitAction('media.add', [change]);

  await crashDuringWrite('media_files', () => getUploadQueue(phone).sendFiles());
  await getUploadQueue(phone).sendFiles();
  await synchronizeDevices(phone, tablet);

  const { path } = await getMediaFile(tablet, media.id);
  expect([...(await tablet.platform.files.readBytes(path))]).toEqual([...content]);
});
