import { getMediaFile } from '../../src/services/media/getMediaFile';
import { getUploadQueue } from '../../src/services/media/UploadQueue';
import { purgePages, trashPage } from '../../src/services/pages/trash';
import { planImport } from '../../src/services/transfer/import/planImport';
import { runImport } from '../../src/services/transfer/import/runImport';
import { addEveryEntity, createBackupBytes, restoreBackupBytes } from '../support/backups';
import { addImagePage, readFileText } from '../support/media';
import { addPage, readBlockTexts } from '../support/records';
import { buildZip, readAccountRecords, readPagesByPath } from '../support/transfer';
import { openDevice, openDevicePair, registerTestAccount, synchronizeDevices } from './devices';

async function restoreIntoNewAccount() {
  const source = await openDevice(await registerTestAccount());
  const { mediaId } = await addEveryEntity(source);
  await synchronizeDevices(source);
  await getUploadQueue(source).sendFiles();
  const { phone, tablet } = await openDevicePair();
  await restoreBackupBytes(phone, await createBackupBytes(source));
  await synchronizeDevices(phone, tablet);
  return { source, phone, tablet, mediaId };
}

it('sends a restored backup to the other devices unchanged', async () => {
  const { source, tablet } = await restoreIntoNewAccount();

  expect(await readAccountRecords(tablet)).toEqual(await readAccountRecords(source));
});

it('uploads the media of a restored backup', async () => {
  const { phone, tablet, mediaId } = await restoreIntoNewAccount();

  await getUploadQueue(phone).sendFiles();

  expect(await readFileText(tablet, await getMediaFile(tablet, mediaId))).toBe('pixels');
});

it('restores pages that were purged from the same account', async () => {
  const { phone, tablet } = await openDevicePair();
  const { pageId: parentId, mediaId } = await addImagePage(phone, 'pixels');
  const { pageId } = await addPage(phone, { title: 'Notes', parentId }, ['kept']);
  const backup = await createBackupBytes(phone);
  await trashPage(phone, parentId);
  await purgePages(phone, [parentId]);

  await restoreBackupBytes(phone, backup);
  await synchronizeDevices(phone, tablet);
  await getUploadQueue(phone).sendFiles();

  expect(Object.values(await readPagesByPath(tablet)).map(page => page.title)).toEqual(['Photos', 'Notes']);
  expect(await readBlockTexts(tablet, pageId)).toEqual(['kept']);
  expect(await readFileText(tablet, await getMediaFile(tablet, mediaId))).toBe('pixels');
});

it('leaves nothing of an import whose page is purged', async () => {
  const phone = await openDevice(await registerTestAccount());
  const zip = buildZip({
    'Note.md': 'See[^1]\n\n![[a.png]]\n\n[^1]: Source',
    'a.png': 'pixels',
    'Tasks.csv': 'Name,Status,Due\nA,Open,2027-01-04\nB,Open,',
    'Deck.txt': '#separator:tab\nQ\tA',
  });
  const file = await phone.platform.pickers.selectFile('Vault.zip', '', zip);
  const { rootPageId } = await runImport(phone, await planImport(phone, [file], 'markdown'));

  await trashPage(phone, rootPageId);
  await purgePages(phone, [rootPageId]);

  expect(Object.values(await readAccountRecords(phone)).flat()).toEqual([]);
});
