import { range } from 'es-toolkit';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { addEveryEntity, createBackupBytes, restoreBackupBytes } from '../../../../test/support/backups';
import { addImagePage, readFileText } from '../../../../test/support/media';
import { openTestWorkspace } from '../../../../test/support/openTestWorkspace';
import { addPage } from '../../../../test/support/records';
import { buildZip, listAllRecords, readAccountRecords } from '../../../../test/support/transfer';
import { createRecord } from '../../../domain/records/recordChanges';
import { MANIFEST_PATH, parseManifest } from '../../../domain/transfer/backupFormat';
import { getMediaFile } from '../../media/getMediaFile';
import { trashPage } from '../../pages/trash';
import { readSettings, updateSettings } from '../../settings/accountSettings';
import { createBackup } from './createBackup';

const storedBackup = new Uint8Array(readFileSync(path.join(__dirname, 'testdata/backup-v1.zip')));

async function createBackupWithBlocks(blockCount: number) {
  const workspace = await openTestWorkspace();
  await addPage(workspace, {}, range(blockCount).map(String));
  return createBackupBytes(workspace);
}

describe('backup and restore', () => {
  it('change no record of any entity', async () => {
    const text = fc.string({ unit: 'binary' });
    const page = fc.record({
      fields: fc.record({ title: text, tags: fc.array(text), order: fc.double({ min: 1, max: 1e9, noNaN: true }) }),
      blocks: fc.array(fc.record({ content: fc.record({ text, extra: fc.jsonValue() }), indentLevel: fc.nat(5) })),
      isTrashed: fc.boolean(),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(page), async pages => {
        const [source, target] = [await openTestWorkspace(), await openTestWorkspace()];
        await addEveryEntity(source);
        for (const { fields, blocks, isTrashed } of pages) {
          const { pageId } = await addPage(source, fields, blocks);
          if (isTrashed) await trashPage(source, pageId);
        }

        await restoreBackupBytes(target, await createBackupBytes(source));

        const records = await readAccountRecords(target);
        expect(records).toEqual(await readAccountRecords(source));
        expect(Object.values(records)).not.toContainEqual([]);
      }),
      { seed: 1, numRuns: 10 },
    );
  });

  it('keep the records of a table that spans several parts', async () => {
    const workspace = await openTestWorkspace();

    await restoreBackupBytes(workspace, await createBackupWithBlocks(501));

    expect(await listAllRecords(workspace, 'block')).toHaveLength(501);
  });

  it('keep a media file that spans several chunks', async () => {
    const [source, target] = [await openTestWorkspace(), await openTestWorkspace()];
    const content = '0123456'.repeat(100_000);
    const { mediaId } = await addImagePage(source, content);

    await restoreBackupBytes(target, await createBackupBytes(source));

    expect(await readFileText(target, await getMediaFile(target, mediaId))).toBe(content);
  });
});

describe('createBackup', () => {
  it('reports a file that is neither on the device nor within reach', async () => {
    const workspace = await openTestWorkspace();
    jest.spyOn(workspace.platform.files, 'download').mockResolvedValue({ statusCode: 404 });
    const fields = { kind: 'pdf', storageKey: '', bytes: 9, mime: 'application/pdf', fileName: 'Paper.pdf' } as const;
    await workspace.store.commitAction('test.seed', [createRecord('media', fields)]);

    const { skippedFiles } = await createBackup(workspace);

    expect(skippedFiles).toEqual([{ path: 'Paper.pdf', reason: expect.stringContaining('isn’t uploaded') }]);
  });
});

describe('restoreBackup', () => {
  it('restores every record of the stored version 1 backup', async () => {
    const workspace = await openTestWorkspace();
    const entries = unzipSync(storedBackup);
    const readEntry = (entryPath: string) => strFromU8(entries[entryPath] ?? new Uint8Array());
    const { parts } = parseManifest(readEntry(MANIFEST_PATH));

    await restoreBackupBytes(workspace, storedBackup);

    expect(parts).toHaveLength(21);
    expect(await readAccountRecords(workspace)).toMatchObject(
      Object.fromEntries(parts.map(part => [part.entity, JSON.parse(readEntry(part.path))])),
    );
  });

  it('restores the media file of the stored version 1 backup', async () => {
    const workspace = await openTestWorkspace();

    await restoreBackupBytes(workspace, storedBackup);

    const [media] = await listAllRecords(workspace, 'media');
    expect(await readFileText(workspace, await getMediaFile(workspace, String(media?.id)))).toBe('pixels');
  });

  it('replaces the settings of a new account', async () => {
    const workspace = await openTestWorkspace();
    await updateSettings(workspace, { theme: 'friendly' });

    await restoreBackupBytes(workspace, storedBackup);

    expect((await readSettings(workspace)).theme).toBe('journal');
  });

  it('refuses an account that has content, and leaves it unchanged', async () => {
    const workspace = await openTestWorkspace();
    await addPage(workspace, { title: 'Mine' });
    const records = await readAccountRecords(workspace);

    await expect(restoreBackupBytes(workspace, storedBackup)).rejects.toThrow('only into an empty account');

    expect(await readAccountRecords(workspace)).toEqual(records);
  });

  it('continues an interrupted restore of the same backup', async () => {
    const backup = await createBackupWithBlocks(501);
    const workspace = await openTestWorkspace();
    const controller = new AbortController();
    workspace.store.subscribe(() => controller.abort());
    await expect(restoreBackupBytes(workspace, backup, controller)).rejects.toThrow('aborted');

    await restoreBackupBytes(workspace, backup);

    expect(await listAllRecords(workspace, 'block')).toHaveLength(501);
  });

  it.each([
    ['a newer version', { [MANIFEST_PATH]: '{"version": 2}' }, 'newer version'],
    ['a truncated part', { 'records/view-1.json': '[{"id":' }, 'records/view-1.json'],
  ])('refuses %s before it writes a record', async (_name, replacedEntries, message) => {
    const workspace = await openTestWorkspace();
    const bytes = buildZip({ ...unzipSync(storedBackup), ...replacedEntries });

    await expect(restoreBackupBytes(workspace, bytes)).rejects.toThrow(message);

    expect(await listAllRecords(workspace, 'page')).toEqual([]);
  });

  it.each([{ title: null }, { order: 'first' }, { tags: 'work' }])('refuses a page edited to have %j', async fields => {
    const entries = unzipSync(storedBackup);
    const pagesPath = parseManifest(strFromU8(entries[MANIFEST_PATH])).parts.find(part => part.entity === 'page').path;
    const pages = JSON.parse(strFromU8(entries[pagesPath])).map(page => ({ ...page, ...fields }));
    const bytes = buildZip({ ...entries, [pagesPath]: JSON.stringify(pages) });

    await expect(restoreBackupBytes(await openTestWorkspace(), bytes)).rejects.toThrow(`damaged: “${pagesPath}”`);
  });
});
