import { range } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { openTestWorkspace } from '../../../../test/support/openTestWorkspace';
import { buildZip, importFile, importZip, listAllRecords, readPagesByPath } from '../../../../test/support/transfer';
import { formatCalendarDay } from '../../../domain/dates/formatDates';
import { planImport } from './planImport';
import { runImport } from './runImport';

const centralHeaderOffsets = { flags: 8, checksum: 16, byteCount: 24 };

/** Returns a zip of `paths` in which a field of the first `entryCount` directory entries has another `value`. */
function buildPatchedZip(paths: string[], field: keyof typeof centralHeaderOffsets, value: number, entryCount = 1) {
  const zip = Buffer.from(buildZip(Object.fromEntries(paths.map(path => [path, 'Some text'])), 0));
  let offset = 0;
  for (let index = 0; index < entryCount; index += 1) {
    offset = zip.indexOf('PK\x01\x02', offset + 1);
    zip.writeUInt32LE(value, offset + centralHeaderOffsets[field]);
  }
  return zip;
}

describe('one bad file', () => {
  it.each([
    ['Latin.md', new Uint8Array(Buffer.from('café', 'latin1')), 'isn’t UTF-8'],
    ['Wide.md', new Uint8Array(Buffer.from('text', 'utf16le')), 'isn’t UTF-8'],
    ['Open.csv', 'Name,Note\nA,"unclosed', 'Line 2'],
    ['Sheet.xlsx', 'PK', 'Save the sheet as CSV'],
    ['Empty.png', '', 'empty'],
  ])('%s is reported and does not stop the rest', async (path, content, reason) => {
    const { pages, skippedFiles } = await importZip({ [path]: content, 'Good.md': 'Text' });

    expect(skippedFiles).toEqual([{ path, reason: expect.stringContaining(reason) }]);
    expect(Object.keys(pages)).toEqual(['', 'Good']);
  });

  it.each([
    ['checksum', 1, 'damaged'],
    ['byteCount', 2, 'damaged'],
    ['byteCount', 2 ** 30, 'The limit is 25 MB'],
    ['flags', 1, 'password'],
  ] as const)('with %s %d in the zip’s directory is reported as "%s"', async (field, value, reason) => {
    const { counts, skippedFiles } = await importFile(
      'Vault.zip',
      buildPatchedZip(['Bad.md', 'Good.md'], field, value),
    );

    expect(skippedFiles).toEqual([{ path: 'Bad.md', reason: expect.stringContaining(reason) }]);
    expect(counts.note).toBe(1);
  });
});

describe('an archive', () => {
  const nestZip = (zip: Uint8Array) => buildZip({ 'Inner.zip': zip });

  it.each([
    ['cut short', buildZip({ 'A.md': 'Text' }).slice(0, -30), 'isn’t a complete zip'],
    ['empty', buildZip({}), 'empty'],
    ['too large unpacked', buildPatchedZip(['A.md', 'B.md', 'C.md'], 'byteCount', 4e9, 3), 'more than 8 GB'],
    ['nested too deeply', buildZip({ [`${'a/'.repeat(61)}A.md`]: '' }), 'more than 60 levels'],
    ['in too many zips', nestZip(nestZip(nestZip(buildZip({ 'A.md': '' })))), 'zips nested more than 3'],
    ['a backup', buildZip({ 'sheaf-backup.json': '{}' }), 'Restore a backup'],
  ])('that is %s is refused', async (_name, zip, message) => {
    await expect(importFile('Vault.zip', zip)).rejects.toThrow(message);
  });

  it('imports without the files that macOS adds', async () => {
    const { pages, skippedFiles } = await importZip({
      'V/A.md': '',
      'V/B.md': '',
      'V/.DS_Store': '\0',
      '__MACOSX/V/._A.md': '\0',
    });

    expect([Object.keys(pages), skippedFiles]).toEqual([['', 'A', 'B'], []]);
  });

  it('takes a name from its Unicode path field', async () => {
    const versionAndChecksum = '\x01\0\0\0\0';
    const extra = { 0x7075: strToU8(`${versionAndChecksum}电池.md`) };

    const { title } = await importFile('Vault.zip', zipSync({ '??.md': [strToU8('Text'), { extra }] }));

    expect(title).toBe('电池');
  });

  it('never writes to the path of an entry', async () => {
    const workspace = await openTestWorkspace();
    const writeBytes = jest.spyOn(workspace.platform.files, 'writeBytes');
    const file = await workspace.platform.pickers.selectFile(
      'V.zip',
      '',
      buildZip({ '../../documents/a.png': 'pixels' }),
    );

    await runImport(workspace, await planImport(workspace, [file], 'markdown'));

    expect(writeBytes.mock.calls.map(([path]) => path)).toEqual([
      expect.stringMatching(/^[^.]+\/transfer\/[\da-f-]+$/),
    ]);
  });
});

describe('runImport', () => {
  it('moves what it added to the trash when it is cancelled', async () => {
    const workspace = await openTestWorkspace();
    const file = await workspace.platform.pickers.selectFile('Long.md', '', range(500).join('\n\n'));
    const controller = new AbortController();
    workspace.store.subscribe(() => controller.abort());

    await expect(runImport(workspace, await planImport(workspace, [file], 'markdown'), controller)).rejects.toThrow(
      'aborted',
    );

    expect(await listAllRecords(workspace, 'page')).toMatchObject([{ deletedAt: expect.any(String) }]);
  });

  it('refuses a table with an unanswered question', async () => {
    await expect(importFile('Tasks.csv', 'Name,Due\nA,03/04/2027', 'spreadsheet')).rejects.toThrow('“03/04/2027”');
  });

  it('keeps a text that does not fit its column in the row’s page', async () => {
    const { workspace } = await importFile('Costs.csv', 'Name,Cost\nA,1\nB,2\nC,3\nD,4\nE,ask Ann', 'spreadsheet');

    expect((await readPagesByPath(workspace)).E?.markdown).toBe('Cost: ask Ann');
  });

  it('does not make a row of the total in a spreadsheet among notes', async () => {
    const { counts } = await importZip({ 'Costs.csv': 'Name,Cost\nInk,8\nPen,2\nTotal,10', 'Plan.md': 'Text' });

    expect(counts.row).toBe(2);
  });

  it('does not make a card of a header with a third column', async () => {
    const { counts } = await importFile('French.csv', 'Front,Back,Notes\nchat,cat,Masculine', 'flashcards');

    expect(counts.flashcard).toBe(1);
  });

  it('makes new cards that belong to the import’s page from a two-column CSV', async () => {
    const { workspace, rootPageId } = await importFile('French.csv', 'Front,Back\nchat,cat');

    const due = formatCalendarDay(workspace.platform.getTime());
    expect(await listAllRecords(workspace, 'flashcard')).toMatchObject([
      { front: 'chat', back: 'cat', deckName: 'French', sourcePageId: rootPageId, ease: 2.5, repetitions: 0, due },
    ]);
  });
});
