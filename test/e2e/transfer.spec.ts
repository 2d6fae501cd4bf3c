import { readFile } from 'node:fs/promises';
import { strToU8, unzipSync } from 'fflate';
import { chooseFiles } from './documentSteps';
import { expect, test } from './fixtures';
import { buildTextFile, buildZipFile, chooseFormat, receiveSharedFile } from './transferSteps';

const LONG_PRESS_MS = 1000;

test('imports a vault while offline', async ({ device }) => {
  await device.setSwitch('Airplane mode', true);
  await device.openScreen('ImportExport');

  await chooseFiles(
    device,
    'Choose files',
    buildZipFile('Vault.zip', { 'Anodes.md': 'Silicon swells', 'Cells.md': '' }),
  );
  await device.pressButton('Start import');
  await device.pressButton(/^Open$/);
  await device.pressButton('Anodes');

  await expect(device.getText('Silicon swells')).toBeVisible();
});

test('asks about an ambiguous date in a CSV, and exports the view with the answer', async ({ device }) => {
  await device.openScreen('ImportExport');
  await chooseFormat(device, 'Spreadsheet');
  await chooseFiles(device, 'Choose files', buildTextFile('Tasks.csv', 'Name,Due\nOrder ink,03/04/2027'));
  await expect(device.getButton('Start import')).toBeDisabled();

  await device.getText('April 3, 2027').click();
  await device.pressButton('Start import');
  await device.pressButton(/^Open$/);
  await device.page.getByRole('tab', { name: 'Table' }).click({ delay: LONG_PRESS_MS });
  const { buffer } = await receiveSharedFile(device, 'Export as CSV');

  expect(buffer.toString()).toContain('Order ink,2027-04-03');
});

test('exports a page from its menu', async ({ device }) => {
  await device.openScreen('Page', { pageId: (await device.addPage({ title: 'Anodes' }, ['Silicon swells'])).pageId });

  await device.pressButton('Page actions');
  await device.pressButton('Export');
  await device.pressButton('Export as Markdown');
  const { buffer } = await receiveSharedFile(device, 'Save or share');

  expect(unzipSync(buffer)['Anodes.md']).toEqual(strToU8('Silicon swells\n'));
});

test('restores a backup into a new account', async ({ device }) => {
  const buffer = await readFile('src/services/transfer/backup/testdata/backup-v1.zip');
  await device.openScreen('ImportExport');

  await chooseFiles(device, 'Restore a backup', { name: 'backup.zip', mimeType: 'application/zip', buffer });
  await device.pressButton('Start restore');
  await device.pressButton('Show my pages');

  await expect(device.getText('Papers')).toBeVisible();
});
