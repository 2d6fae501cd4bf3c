import { range } from 'es-toolkit';
import { createRecord } from '../../src/domain/records/recordChanges';
import type { Device } from '../e2e/Device';
import { chooseFiles } from '../e2e/documentSteps';
import { expect, test } from '../e2e/fixtures';
import { buildTextFile, buildZipFile, chooseFormat, receiveSharedFile } from '../e2e/transferSteps';
import { captureScreen, captureScreenAtAllWidths } from './captureScreen';

const PAPERS_CSV = 'Title,Status,Read on,Cost\nSulfide survey,Read,03/04/2027,12.5\nمراجعة الأنود,Read,05/06/2027,8';

async function captureWithText(device: Device, text: string, name: string, capture = captureScreen) {
  await expect(device.getText(text)).toBeVisible();
  await capture(device, `transfer/${name}`);
}

test('importing notes', async ({ device }) => {
  await device.openScreen('ImportExport');
  await captureWithText(device, 'Bring in', 'import', captureScreenAtAllWidths);
  const vault = buildZipFile('Battery research vault, winter edition.zip', {
    ...Object.fromEntries(range(42).map(index => [`Notes/Cell ${index}.md`, 'See [[Cell 1]]'])),
    'Papers.csv': PAPERS_CSV,
    'Suppliers.csv': 'Name,Country\nAcme,Japan',
    'interview.mp3': 'audio',
    '.obsidian/app.json': '{}',
    'Notes/固态电池 cost model.xlsx': 'PK',
  });
  await chooseFiles(device, 'Choose files', vault);
  await captureWithText(device, 'Ready to import', 'preview', captureScreenAtAllWidths);
  await device.pressButton('Papers');
  await device.getText('April 3, 2027').click();
  await captureScreen(device, 'transfer/table-sheet');
  await device.pressButton('Done');
  await device.pressButton('Start import');
  await captureWithText(device, 'Undo import', 'report', captureScreenAtAllWidths);
  await device.pressButton('Open');
  await captureWithText(device, 'Other attachments', 'imported-page');
});

test('importing tables and cards', async ({ device }) => {
  await device.openScreen('ImportExport', { format: 'spreadsheet' });
  await chooseFiles(device, 'Choose files', buildTextFile('Papers.csv', PAPERS_CSV));
  await captureWithText(device, 'Properties', 'csv-preview', captureScreenAtAllWidths);
  await device.pressButton('Back');
  await chooseFiles(device, 'Choose files', buildTextFile('Papers.csv', 'Title,Note\nSurvey,"unclosed'));
  await captureWithText(device, 'Couldn’t import', 'error');
  await device.pressButton('Go back');

  await chooseFormat(device, 'Flashcards');
  const cards = 'What is the <b>Euclidean</b> norm?\t\\[\\sqrt{\\sum_i x_i^2}\\]\n'.repeat(20_000);
  await chooseFiles(device, 'Choose files', buildTextFile('Linear algebra.txt', cards));
  await captureWithText(device, 'Skip the first row', 'cards-preview');
  await device.setSwitch('Airplane mode', true);
  await device.pressButton('Start import');
  await captureWithText(device, 'Adding cards', 'progress');
  await device.pressButton('Back');
  await captureWithText(device, 'Import in progress', 'running-banner');
  await device.pressButton('Show');
  await device.pressButton('Cancel');
  await captureWithText(device, 'Import cancelled', 'cancelled');
});

test('exporting and restoring', async ({ device }) => {
  await device.openScreen('ImportExport');
  const [chooser] = await Promise.all([
    device.page.waitForEvent('filechooser'),
    device.pressButton('Restore a backup'),
  ]);
  await chooser.setFiles('src/services/transfer/backup/testdata/backup-v1.zip');
  await captureWithText(device, 'Ready to restore', 'restore-preview');
  await device.pressButton('Start restore');
  await captureWithText(device, 'Your notebook is back', 'restored');
  await device.pressButton('Back');

  await device.getText(/^Export$/).click();
  await captureWithText(device, 'What to export', 'export', captureScreenAtAllWidths);
  await chooseFormat(device, 'One page');
  await captureWithText(device, 'Page to export', 'export-page-picker');
  await device.pressButton('固态电池');
  await captureWithText(device, 'Include sub-pages', 'export-page');
  await chooseFormat(device, 'Backup');
  await captureScreen(device, 'transfer/backup');
  await device.pressButton('Make a backup');
  await captureWithText(device, 'In this zip', 'exported');
  const backup = await receiveSharedFile(device, 'Save or share');
  await device.pressButton('Back');

  await device.getText(/^Import$/).click();
  await chooseFiles(device, 'Restore a backup', backup);
  await captureWithText(device, 'Couldn’t restore', 'restore-refused');
});

test('failed transfers', async ({ device }) => {
  await device.openScreen('ImportExport', { exportFormat: 'markdown' });
  await device.pressButton('Export as Markdown');
  await captureWithText(device, 'There are no pages to export yet.', 'export-empty');
  await device.pressButton('Go back');

  await device.setSwitch('Block reads', true);
  await chooseFormat(device, 'Backup');
  await device.pressButton('Make a backup');
  await captureWithText(device, 'Getting ready', 'export-loading');
  await device.setSwitch('Fail reads', true);
  await device.setSwitch('Block reads', false);
  await captureWithText(device, 'Couldn’t export', 'export-error');
  await device.setSwitch('Fail reads', false);
  await device.pressButton('Try again');
  await captureWithText(device, 'Ready to save', 'exported-empty');
  await device.pressButton('Back');

  await device.getText(/^Import$/).click();
  const notes = buildZipFile('Notes.zip', { 'Kilns.md': 'Text', 'Glazes.md': 'Text' });
  await chooseFiles(device, 'Restore a backup', notes);
  await captureWithText(device, 'Couldn’t restore', 'restore-not-a-backup');
  await device.pressButton('Go back');
  await chooseFiles(device, 'Choose files', notes);
  await device.setSwitch('Disk full', true);
  await device.pressButton('Start import');
  await captureWithText(device, 'Couldn’t import', 'import-failed-save');
});

test('exporting offline without an attachment', async ({ device }) => {
  await device.setSwitch('Airplane mode', true);
  await device.commitChanges([
    createRecord('page', { title: 'Kiln survey' }),
    createRecord('media', {
      kind: 'pdf',
      fileName: 'Kiln survey 2026.pdf',
      mime: 'application/pdf',
      storageKey: '',
      bytes: 1,
    }),
  ]);
  await device.openScreen('ImportExport', { exportFormat: 'backup' });
  await device.pressButton('Make a backup');
  await captureWithText(device, 'Some attachments are missing', 'exported-offline');
});
