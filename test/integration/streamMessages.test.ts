import { ServerUnreachableError } from '../../src/api/apiErrors';
import { fetchChanges } from '../../src/api/replicationApi';
import { addPage, editBlockText, readBlockTexts } from '../support/records';
import { openDevicePair, synchronizeDevices } from './devices';

async function openSharedPage() {
  const { phone, tablet } = await openDevicePair();
  const { pageId, blockIds } = await addPage(phone, { title: 'Notes' }, [
    { content: { text: 'first' } },
    { content: { text: 'second' } },
  ]);
  await synchronizeDevices(phone, tablet);

  /** Edits a block on the phone, and returns the message that the server would push to the tablet. */
  async function sendEdit(blockIndex: number, text: string) {
    const since = phone.store.getCursor();
    await editBlockText(phone, blockIds[blockIndex], text);
    await synchronizeDevices(phone);
    return { since, feed: await fetchChanges(phone.api, since) };
  }

  const requestSync = jest.spyOn(tablet.sync, 'requestSync').mockImplementation();
  return { tablet, blockIds, sendEdit, requestSync, readTexts: () => readBlockTexts(tablet, pageId) };
}

it('stores a message that follows the cursor without a pull', async () => {
  const { tablet, sendEdit, requestSync, readTexts } = await openSharedPage();

  await tablet.sync.receiveMessage(await sendEdit(0, 'edited'));

  expect(await readTexts()).toEqual(['edited', 'second']);
  expect(requestSync).not.toHaveBeenCalled();
});

it('pulls instead of storing a message when an earlier one was missed', async () => {
  const { tablet, sendEdit, requestSync, readTexts } = await openSharedPage();
  await sendEdit(0, 'missed');

  await tablet.sync.receiveMessage(await sendEdit(1, 'edited'));

  expect(await readTexts()).toEqual(['first', 'second']);
  expect(requestSync).toHaveBeenCalled();
});

it('pulls the rest of a message that has more changes', async () => {
  const { tablet, sendEdit, requestSync } = await openSharedPage();
  const { since, feed } = await sendEdit(0, 'edited');

  await tablet.sync.receiveMessage({ since, feed: { ...feed, hasMore: true } });

  expect(requestSync).toHaveBeenCalled();
});

it('keeps an acknowledged edit when an older message arrives after a failed pull', async () => {
  const { tablet, blockIds, sendEdit, readTexts } = await openSharedPage();
  const message = await sendEdit(0, 'older');
  await editBlockText(tablet, blockIds[0], 'newer');
  jest.spyOn(tablet.api, 'get').mockRejectedValue(new ServerUnreachableError());
  await tablet.sync.synchronize();

  await tablet.sync.receiveMessage(message);

  expect(await readTexts()).toEqual(['newer', 'second']);
});
