import { createRecord } from '../../src/domain/records/recordChanges';
import { createId } from '../../src/domain/records/recordIds';
import { captureToInbox } from '../../src/services/pages/captureToInbox';
import { trashPage } from '../../src/services/pages/trash';
import { updateSettings } from '../../src/services/settings/accountSettings';
import { createBackup } from '../../src/services/transfer/backup/createBackup';
import { openBackup } from '../../src/services/transfer/backup/openBackup';
import { restoreBackup } from '../../src/services/transfer/backup/restoreBackup';
import type { TransferContext } from '../../src/services/transfer/TransferContext';
import { addImagePage } from './media';
import type { TestWorkspace } from './openTestWorkspace';
import { addPage } from './records';

const TIME = '2027-01-04T09:30:00.000Z';

export async function createBackupBytes(workspace: TestWorkspace) {
  return workspace.platform.files.readBytes((await createBackup(workspace)).file.path);
}

export async function restoreBackupBytes(workspace: TestWorkspace, bytes: Uint8Array, context?: TransferContext) {
  const file = await workspace.platform.pickers.selectFile('backup.zip', 'application/zip', bytes);
  return restoreBackup(workspace, await openBackup(workspace, file), context);
}

/** Adds at least one record of every entity, a trashed page, and an image whose file holds "pixels". */
export async function addEveryEntity(workspace: TestWorkspace) {
  await updateSettings(workspace, { theme: 'journal' });
  await captureToInbox(workspace, 'Call the lab');
  await trashPage(workspace, (await addPage(workspace, { title: 'Old draft' }, ['discarded'])).pageId);
  const { mediaId } = await addImagePage(workspace, 'pixels');
  const { pageId: databaseId } = await addPage(workspace, { title: 'Papers', isDatabase: true, tags: ['work/a'] });
  const {
    pageId,
    blockIds: [blockId = ''],
  } = await addPage(workspace, { title: '固态电池', parentId: databaseId }, ['Text']);

  const property = createRecord('property', { databaseId, name: 'Status', type: 'select' });
  const option = createRecord('propertyOption', { databaseId, propertyId: property.id, name: 'Read' });
  const job = createRecord('job', { type: 'summary', status: 'done', resultPageId: pageId });
  const thread = createRecord('chatThread', { title: 'Costs', createdAt: TIME });
  await workspace.store.commitAction('test.seed', [
    createRecord('blockConflict', {
      pageId,
      blockId,
      type: 'text',
      content: { text: 'Other' },
      mediaId: null,
      editedAt: TIME,
    }),
    createRecord('footnote', { pageId, blockId, text: 'Source' }),
    property,
    option,
    createRecord('rowValue', { rowPageId: pageId, propertyId: property.id, value: option.id, valueType: 'select' }),
    createRecord('view', { databaseId, kind: 'board', groupBy: property.id }),
    job,
    createRecord('jobCheckpoint', { jobId: job.id, stepKey: 'read', output: { text: 'Summary' } }),
    createRecord('writingProject', { brief: 'A primer', mode: 'quick', stage: 'brief', pageId }),
    createRecord('outlineEdit', { pageId, chapterId: createId(), title: 'Cells', plan: 'How they work' }),
    createRecord('tracked', { symbol: 'AAPL', assetClass: 'stock', addedAt: TIME }),
    createRecord('topic', { keywords: ['batteries'], sources: [] }),
    createRecord('recording', { durationSec: 61.5, transcript: 'Hello', pageId }),
    createRecord('flashcard', { front: 'Q', back: 'A', ease: 2.36, interval: 6, repetitions: 2, due: '2027-01-10' }),
    createRecord('role', { name: 'Critic', instructions: 'Be strict.' }),
    createRecord('highlight', { pageId, mediaId, pageNumber: 1, text: 'Quote', color: 'amber', rectangles: [] }),
    thread,
    createRecord('chatMessage', { threadId: thread.id, role: 'user', text: 'Why?', order: 1, createdAt: TIME }),
  ]);
  return { mediaId };
}
