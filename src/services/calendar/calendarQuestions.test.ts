import { openSyncedWorkspace } from '../../../test/support/calendar';
import { deleteRecord, restoreRecord } from '../../domain/records/recordChanges';

describe('when both sides changed', () => {
  async function openConflict() {
    const context = await openSyncedWorkspace();
    await context.renameBlock('Block title');
    await context.renameEvent('Event title');
    await context.sync.reconcile();
    return context;
  }

  it('changes neither before the user chooses', async () => {
    const { readBothSides } = await openConflict();

    expect(await readBothSides()).toEqual({
      blocks: ['Block title'],
      events: ['Event title'],
      questions: ['conflict'],
    });
  });

  it.each([
    ['keepBlock', 'Block title'],
    ['keepEvent', 'Event title'],
  ] as const)('applies the answer %s to both', async (answer, expectedTitle) => {
    const { answerAll, readBothSides } = await openConflict();

    await answerAll(answer);

    expect(await readBothSides()).toEqual({ blocks: [expectedTitle], events: [expectedTitle], questions: [] });
  });

  it('asks again when the event changed after the question', async () => {
    const { renameEvent, answerAll, readBothSides } = await openConflict();
    await renameEvent('Newer title');

    await answerAll('keepBlock');

    expect(await readBothSides()).toMatchObject({ events: ['Newer title'], questions: ['conflict'] });
  });
});

describe('when the event was deleted', () => {
  async function deleteEvent() {
    const context = await openSyncedWorkspace();
    context.calendar.setEvents([]);
    await context.sync.reconcile();
    return context;
  }

  it('asks before deleting the block', async () => {
    const { readBothSides } = await deleteEvent();

    expect(await readBothSides()).toEqual({ blocks: ['Supplier call'], events: [], questions: ['eventDeleted'] });
  });

  it('deletes the block when the user agrees', async () => {
    const { answerAll, readBothSides } = await deleteEvent();

    await answerAll('deleteBoth');

    expect(await readBothSides()).toEqual({ blocks: [], events: [], questions: [] });
  });

  it('unlinks the block when the user declines', async () => {
    const { answerAll, readBothSides } = await deleteEvent();

    await answerAll('keepBlock');

    expect(await readBothSides()).toEqual({ blocks: ['Supplier call'], events: [], questions: [] });
  });

  it('creates a new event when the user links the block again', async () => {
    const { sync, answerAll, listEventTitles } = await deleteEvent();
    await answerAll('keepBlock');

    await sync.relinkBlocks();

    expect(listEventTitles()).toEqual(['Supplier call']);
  });
});

describe.each(['block', 'page'] as const)('when the %s was deleted', entity => {
  async function deleteInSheaf() {
    const context = await openSyncedWorkspace();
    const recordId = entity === 'block' ? context.block.id : context.block.pageId;
    await context.workspace.store.commitAction('test.delete', [deleteRecord(entity, recordId)]);
    await context.sync.reconcile();
    return { ...context, recordId };
  }

  it('asks before deleting the event', async () => {
    const { readBothSides } = await deleteInSheaf();

    expect(await readBothSides()).toEqual({ blocks: [], events: ['Supplier call'], questions: ['blockDeleted'] });
  });

  it('deletes the event when the user agrees', async () => {
    const { answerAll, readBothSides } = await deleteInSheaf();

    await answerAll('deleteBoth');

    expect(await readBothSides()).toEqual({ blocks: [], events: [], questions: [] });
  });

  it('unlinks the event when the user declines', async () => {
    const { answerAll, readBothSides } = await deleteInSheaf();

    await answerAll('keepEvent');

    expect(await readBothSides()).toEqual({ blocks: [], events: ['Supplier call'], questions: [] });
  });

  it('withdraws the question after an undo', async () => {
    const { workspace, sync, recordId } = await deleteInSheaf();
    await workspace.store.commitAction('test.restore', [restoreRecord(entity, recordId)]);

    await sync.reconcile();

    expect(sync.state.getState().questions).toEqual([]);
  });
});

it('does not read a replica that is being rebuilt as deleted blocks', async () => {
  const { workspace, sync } = await openSyncedWorkspace();
  await workspace.database.query('DELETE FROM blocks');
  workspace.sync.status.setState({ hasPulled: false });

  await sync.reconcile();

  expect(sync.state.getState().questions).toEqual([]);
});
