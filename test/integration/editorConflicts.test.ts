import { fetchRevisions } from '../../src/api/revisionsApi';
import { deleteRecord } from '../../src/domain/records/recordChanges';
import { mergeHistory, resolveConflict, restoreVersion } from '../../src/services/editor/blockVersions';
import { purgePages, trashPage } from '../../src/services/pages/trash';
import { listBlockConflicts, listDeletedBlocks } from '../../src/storage/editor/editorRepository';
import { openEditor } from '../support/editor';
import { addPage, editBlockText, readBlockTexts } from '../support/records';
import { openDevicePair, synchronizeDevices } from './devices';

async function openSharedPage() {
  const { phone, tablet } = await openDevicePair();
  const { pageId } = await addPage(phone, { title: 'Notes' }, ['base']);
  await synchronizeDevices(phone, tablet);
  const editor = await openEditor(phone, pageId);
  return { phone, tablet, pageId, editor, blockId: editor.getBlock(0).id };
}

it.each([
  ['current', ['base phone']],
  ['other', ['base tablet']],
  ['both', ['base phone', 'base tablet']],
] as const)(
  'keeps the %s text of a block that changed elsewhere while it was typed in',
  async (kept, expectedTexts) => {
    const { phone, tablet, pageId, blockId, editor } = await openSharedPage();
    editor.session.document.setTypingBlock(blockId);
    await editBlockText(tablet, blockId, 'base tablet');
    await synchronizeDevices(tablet, phone);
    editor.typeText(' phone');
    await editor.session.close();
    await synchronizeDevices(phone);

    for (const conflict of await listBlockConflicts(phone.database, pageId))
      await resolveConflict(phone, conflict, kept);
    await synchronizeDevices(phone, tablet);

    expect(await readBlockTexts(tablet, pageId)).toEqual(expectedTexts);
    expect(await listBlockConflicts(tablet.database, pageId)).toEqual([]);
  },
);

it('makes no conflict when one device types, splits and undoes between syncs', async () => {
  const { phone, pageId, editor } = await openSharedPage();

  for (const editPage of [
    () => editor.typeText(' a'),
    () => editor.typeText('\nb'),
    () => editor.session.undo(),
    () => editor.session.undo(),
    () => editor.session.redo(),
  ]) {
    editPage();
    await editor.saveEdits();
    await synchronizeDevices(phone);
  }

  expect(await listBlockConflicts(phone.database, pageId)).toEqual([]);
});

it('brings back text typed into a page that another device purged', async () => {
  const { phone, tablet, pageId, blockId, editor } = await openSharedPage();
  editor.session.document.setTypingBlock(blockId);
  await trashPage(tablet, pageId);
  await purgePages(tablet, [pageId]);
  await synchronizeDevices(phone);

  editor.typeText(' phone');
  await editor.session.close();
  await synchronizeDevices(phone, tablet);

  expect(await readBlockTexts(tablet, pageId)).toEqual(['base phone']);
});

it('restores an earlier version from the server', async () => {
  const { tablet, pageId, blockId } = await openSharedPage();
  await editBlockText(tablet, blockId, 'changed');
  await synchronizeDevices(tablet);

  const { revisions } = await fetchRevisions(tablet.api, pageId, null);
  for (const revision of revisions) await restoreVersion(tablet, pageId, revision, 'replace');

  expect(await readBlockTexts(tablet, pageId)).toEqual(['base']);
});

it('restores a deleted block without the server', async () => {
  const { tablet, pageId, blockId } = await openSharedPage();
  await tablet.store.commitAction('block.delete', [deleteRecord('block', blockId)]);

  const revisions = mergeHistory([], await listDeletedBlocks(tablet.database, pageId));
  for (const revision of revisions) await restoreVersion(tablet, pageId, revision, 'copy');

  expect(await readBlockTexts(tablet, pageId)).toEqual(['base']);
});
