import { openTestWorkspace } from '../../test/support/openTestWorkspace';
import { addPage, editBlockText, readBlockTexts } from '../../test/support/records';
import { getUserMessage } from '../domain/errors';
import { updateRecord } from '../domain/records/recordChanges';
import { findRecord } from './replica/recordQueries';

const FUTURE_TIME = '2100-01-01T00:00:00.000Z';

function getCounters({ queue }) {
  return queue.entries.getState().map(entry => entry.counter);
}

/** Returns a workspace with one page that the server has acknowledged. */
async function openSyncedPage() {
  const workspace = await openTestWorkspace();
  const { pageId, blockIds } = await addPage(workspace, { title: 'Original' }, ['original']);
  await workspace.store.acknowledgeActions(getCounters(workspace));
  const page = await findRecord(workspace.database, 'page', pageId);
  return {
    workspace,
    pageId,
    blockId: blockIds[0],
    readPage: () => findRecord(workspace.database, 'page', pageId),
    renamePage: title => workspace.store.commitAction('page.rename', [updateRecord('page', pageId, { title })]),
    pullPage: (fields, isPurged = false) =>
      workspace.store.applyPulledPage({
        changes: [{ entity: 'page', record: { ...page, ...fields }, isPurged }],
        cursor: 'next',
        clockOffsetMs: 0,
      }),
    failQueuedActions: () =>
      workspace.queue.updateDeliveryState(getCounters(workspace), () => ({ attempts: 5, failureMessage: 'Failed' })),
  };
}

function failNextReplicaWrite({ database }) {
  jest.spyOn(database, 'executeBatch').mockRejectedValueOnce(new Error('disk full'));
}

describe('recovery', () => {
  it('accepts later edits after refusing a value that the replica cannot store', async () => {
    const { workspace, pageId, renamePage, readPage } = await openSyncedPage();
    const invalidMove = updateRecord('page', pageId, { order: NaN });
    await expect(workspace.store.commitAction('page.move', [invalidMove])).rejects.toThrow('"order"');

    await renamePage('Renamed');

    expect(await readPage()).toMatchObject({ title: 'Renamed' });
  });

  it('tells the user that an edit was not saved when the queue cannot be written', async () => {
    const { workspace, renamePage } = await openSyncedPage();
    const queueStorage = workspace.platform.openKeyValueStore(`queue-${workspace.storageKey}`);
    jest.spyOn(queueStorage, 'setMany').mockRejectedValueOnce(new Error('disk full'));

    expect(await renamePage('Renamed').catch(getUserMessage)).toMatch(/^This wasn’t saved/);
  });

  it('applies at start-up an action that reached only the queue', async () => {
    const { workspace, pageId, blockId } = await openSyncedPage();
    failNextReplicaWrite(workspace);
    await expect(editBlockText(workspace, blockId, 'edited')).rejects.toThrow('disk full');

    const restartedWorkspace = await openTestWorkspace(workspace.platform);

    expect(await readBlockTexts(restartedWorkspace, pageId)).toEqual(['edited']);
  });

  it('applies at start-up a merged edit that reached only the queue', async () => {
    const { workspace, pageId, blockId } = await openSyncedPage();
    await editBlockText(workspace, blockId, 'first');
    failNextReplicaWrite(workspace);
    await expect(editBlockText(workspace, blockId, 'second')).rejects.toThrow('disk full');

    const restartedWorkspace = await openTestWorkspace(workspace.platform);

    expect(await readBlockTexts(restartedWorkspace, pageId)).toEqual(['second']);
  });

  it('keeps the cursor when a pulled page cannot be stored', async () => {
    const { workspace, pullPage } = await openSyncedPage();
    failNextReplicaWrite(workspace);

    await expect(pullPage({ title: 'Remote' })).rejects.toThrow('disk full');

    expect(workspace.store.getCursor()).toBeNull();
  });
});

describe('merging', () => {
  it('merges consecutive edits of one block, on the base version of the first', async () => {
    const { workspace, blockId } = await openSyncedPage();
    const { contentVersion } = await findRecord(workspace.database, 'block', blockId);

    await editBlockText(workspace, blockId, 'first');
    await editBlockText(workspace, blockId, 'second');

    expect(await workspace.queue.readNextBatch()).toMatchObject([
      { payload: { mutations: [{ record: { content: { text: 'second' } }, baseContentVersion: contentVersion }] } },
    ]);
  });

  it('does not merge into an action that was sent', async () => {
    const { workspace, blockId } = await openSyncedPage();
    await editBlockText(workspace, blockId, 'first');
    await workspace.queue.readNextBatch();

    await editBlockText(workspace, blockId, 'second');

    expect(getCounters(workspace)).toHaveLength(2);
  });

  it('does not merge into an action that was loaded at start-up', async () => {
    const { workspace, blockId } = await openSyncedPage();
    await editBlockText(workspace, blockId, 'first');
    const restartedWorkspace = await openTestWorkspace(workspace.platform);

    await editBlockText(restartedWorkspace, blockId, 'second');

    expect(getCounters(restartedWorkspace)).toHaveLength(2);
  });
});

describe('pulling', () => {
  it('applies queued fields on top of a pulled record', async () => {
    const { renamePage, pullPage, readPage } = await openSyncedPage();
    await renamePage('Local');

    await pullPage({ title: 'Remote', isPinned: true });

    expect(await readPage()).toMatchObject({ title: 'Local', isPinned: true });
  });

  it('lets a later edit replace the same field of a failed action', async () => {
    const { renamePage, failQueuedActions, pullPage, readPage } = await openSyncedPage();
    await renamePage('Failed');
    await failQueuedActions();

    await pullPage({ title: 'Later', updatedAt: FUTURE_TIME });

    expect((await readPage()).title).toBe('Later');
  });

  it('keeps the field of a failed action when a later edit changed another field', async () => {
    const { renamePage, failQueuedActions, pullPage, readPage } = await openSyncedPage();
    await renamePage('Failed');
    await failQueuedActions();

    await pullPage({ isPinned: true, updatedAt: FUTURE_TIME });

    expect((await readPage()).title).toBe('Failed');
  });

  it('erases a purged record', async () => {
    const { pullPage, readPage } = await openSyncedPage();

    await pullPage({}, true);

    expect(await readPage()).toBeNull();
  });

  it('keeps a purged record that has a queued mutation', async () => {
    const { renamePage, pullPage, readPage } = await openSyncedPage();
    await renamePage('Unsent');

    await pullPage({}, true);

    expect((await readPage()).title).toBe('Unsent');
  });
});
