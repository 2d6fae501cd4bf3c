import { ApiError, ServerUnreachableError } from '../../src/api/apiErrors';
import { replayActions } from '../../src/api/replicationApi';
import { MAX_SYNC_ATTEMPTS } from '../../src/constants/limits';
import { createRecord } from '../../src/domain/records/recordChanges';
import { setTodoChecked } from '../../src/services/pages/todos';
import { purgePages, trashPage } from '../../src/services/pages/trash';
import { readSettings, updateSettings } from '../../src/services/settings/accountSettings';
import { startAutomaticSync } from '../../src/services/sync/startAutomaticSync';
import { findRecord, queryRecords } from '../../src/storage/replica/recordQueries';
import { addPage, editBlockText, readBlockTexts } from '../support/records';
import { waitUntil } from '../support/waitUntil';
import { openDevice, openDevicePair, registerTestAccount, synchronizeDevices } from './devices';

const MS_PER_DAY = 86_400_000;

/** Returns two devices that hold a page written `ageMs` ago. */
async function openSharedPage(ageMs = MS_PER_DAY) {
  const { phone, tablet } = await openDevicePair();
  phone.platform.clock.offsetMs = -ageMs;
  const { pageId, blockIds } = await addPage(phone, { title: 'Notes' }, [
    { type: 'todo', content: { text: 'original' } },
  ]);
  phone.platform.clock.offsetMs = 0;
  await synchronizeDevices(phone, tablet);
  return { phone, tablet, pageId, blockId: blockIds[0] };
}

function failRequests({ api }, error) {
  const interceptorId = api.interceptors.request.use(() => Promise.reject(error));
  return () => api.interceptors.request.eject(interceptorId);
}

describe('between devices', () => {
  it('delivers an edit made on Monday and sent on Friday to a device that synced on Wednesday', async () => {
    const { phone, tablet, pageId, blockId } = await openSharedPage(7 * MS_PER_DAY);
    phone.platform.clock.offsetMs = -4 * MS_PER_DAY;
    await editBlockText(phone, blockId, 'written on Monday');
    phone.platform.clock.offsetMs = 0;
    await addPage(tablet, { title: 'Written on Wednesday' });
    await synchronizeDevices(tablet);

    await synchronizeDevices(phone, tablet);

    expect(await readBlockTexts(tablet, pageId)).toEqual(['written on Monday']);
  });

  it('delivers an edit over the WebSocket without a manual sync', async () => {
    const { phone, tablet, pageId, blockId } = await openSharedPage();
    startAutomaticSync(phone);
    startAutomaticSync(tablet);

    for (const text of ['first', 'second']) {
      await editBlockText(phone, blockId, text);
      await waitUntil(async () => (await readBlockTexts(tablet, pageId))[0] === text);
    }

    expect(await readBlockTexts(tablet, pageId)).toEqual(['second']);
  });

  it('merges a tick with a concurrent text edit', async () => {
    const { phone, tablet, blockId } = await openSharedPage();
    await editBlockText(phone, blockId, 'edited');
    await setTodoChecked(tablet, blockId, true);

    await synchronizeDevices(phone, tablet, phone);

    expect(await findRecord(phone.database, 'block', blockId)).toMatchObject({
      content: { text: 'edited' },
      checked: true,
    });
  });

  it('keeps the earlier of two concurrent edits as a conflict', async () => {
    const { phone, tablet, blockId } = await openSharedPage();
    phone.platform.clock.offsetMs = -60_000;
    await editBlockText(phone, blockId, 'earlier');
    await editBlockText(tablet, blockId, 'later');

    await synchronizeDevices(tablet, phone);

    expect(await queryRecords(phone.database, 'blockConflict', 'SELECT * FROM block_conflicts')).toMatchObject([
      { blockId, content: { text: 'earlier' } },
    ]);
  });

  it("does not overwrite the account's settings with a new device's defaults", async () => {
    const { phone, tablet } = await openDevicePair();
    const mascot = { species: 'orca', palette: 'mint' };
    await updateSettings(phone, { mascot });
    await updateSettings(tablet, { theme: 'journal' });

    await synchronizeDevices(phone, tablet);

    expect(await readSettings(tablet)).toMatchObject({ theme: 'journal', mascot });
  });

  it('erases a purged page from the other device', async () => {
    const { phone, tablet, pageId, blockId } = await openSharedPage();
    await trashPage(phone, pageId);

    await purgePages(phone, [pageId]);
    await synchronizeDevices(tablet);

    expect(await findRecord(tablet.database, 'block', blockId)).toBeNull();
  });

  it('changes nothing when a replay is repeated', async () => {
    const { phone, tablet, pageId, blockId } = await openSharedPage();
    await editBlockText(phone, blockId, 'first');
    const actions = await phone.queue.readNextBatch();
    await editBlockText(phone, blockId, 'second');
    await synchronizeDevices(phone);

    await replayActions(phone.api, actions);
    await synchronizeDevices(tablet);

    expect(await readBlockTexts(tablet, pageId)).toEqual(['second']);
  });

  it('corrects a wrong device clock with the server time', async () => {
    const { phone } = await openSharedPage();
    phone.platform.clock.offsetMs = 8000 * MS_PER_DAY;

    await synchronizeDevices(phone);

    expect(Math.abs(phone.store.getTime() - Date.now())).toBeLessThan(MS_PER_DAY);
  });
});

describe('between accounts', () => {
  it("does not deliver another account's records", async () => {
    const { pageId } = await openSharedPage();
    const otherDevice = await openDevice(await registerTestAccount());

    await synchronizeDevices(otherDevice);

    expect(await findRecord(otherDevice.database, 'page', pageId)).toBeNull();
  });

  it("does not overwrite another account's record that has the same id", async () => {
    const { phone, pageId } = await openSharedPage();
    const otherDevice = await openDevice(await registerTestAccount());
    await otherDevice.store.commitAction('page.create', [createRecord('page', { title: 'Other' }, pageId)]);

    await synchronizeDevices(otherDevice, phone);

    expect((await findRecord(phone.database, 'page', pageId)).title).toBe('Notes');
  });
});

describe('failures', () => {
  async function failEditRepeatedly(error) {
    const devices = await openSharedPage();
    const restoreRequests = failRequests(devices.phone, error);
    await editBlockText(devices.phone, devices.blockId, 'edited');
    for (let attempt = 0; attempt < MAX_SYNC_ATTEMPTS; attempt += 1) await devices.phone.sync.synchronize();
    restoreRequests();
    return devices;
  }

  it('counts no attempt while the server is unreachable', async () => {
    const { phone } = await failEditRepeatedly(new ServerUnreachableError());

    expect(phone.queue.entries.getState()).toMatchObject([{ attempts: 0, failureMessage: null }]);
  });

  it('marks an action as failed after 5 error responses', async () => {
    const { phone } = await failEditRepeatedly(new ApiError('Unavailable', 503, 'unavailable'));

    expect(phone.queue.entries.getState()).toMatchObject([{ attempts: 5, failureMessage: 'Unavailable' }]);
  });

  it('sends a failed action again when the device reconnects', async () => {
    const { phone, tablet, pageId } = await failEditRepeatedly(new ApiError('Unavailable', 503, 'unavailable'));
    phone.platform.network.setState({ isConnected: false });
    startAutomaticSync(phone);

    phone.platform.network.setState({ isConnected: true });
    await waitUntil(() => phone.queue.entries.getState().length === 0);
    await synchronizeDevices(tablet);

    expect(await readBlockTexts(tablet, pageId)).toEqual(['edited']);
  });

  it('sends the actions that follow a rejected one', async () => {
    const { phone, tablet, pageId, blockId } = await openSharedPage();
    await addPage(phone, { parentId: 'not-a-uuid' });
    await editBlockText(phone, blockId, 'edited');

    await synchronizeDevices(phone, tablet);

    expect(await readBlockTexts(tablet, pageId)).toEqual(['edited']);
  });

  it('rebuilds the replica without a discarded action', async () => {
    const { phone, pageId, blockId } = await openSharedPage();
    await editBlockText(phone, blockId, 'discarded');

    await phone.sync.discardAction(phone.queue.entries.getState()[0].counter);

    expect(await readBlockTexts(phone, pageId)).toEqual(['original']);
  });

  it('keeps an action whose discard cannot reach the server', async () => {
    const { phone, pageId, blockId } = await openSharedPage();
    await editBlockText(phone, blockId, 'kept');
    failRequests(phone, new ServerUnreachableError());

    await expect(phone.sync.discardAction(phone.queue.entries.getState()[0].counter)).rejects.toThrow(
      ServerUnreachableError,
    );

    expect(await readBlockTexts(phone, pageId)).toEqual(['kept']);
  });

  it('uploads all records again when the server does not know the cursor', async () => {
    const { phone, tablet } = await openDevicePair();
    await synchronizeDevices(phone);
    const { pageId } = await addPage(phone, {}, ['lost by the server']);
    await phone.store.acknowledgeActions([phone.queue.entries.getState()[0].counter]);
    jest.spyOn(phone.api, 'get').mockRejectedValueOnce(new ApiError('Unknown cursor', 409, 'cursor_unknown'));

    await synchronizeDevices(phone, tablet);

    expect(await readBlockTexts(tablet, pageId)).toEqual(['lost by the server']);
  });
});
