import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import {
  addScheduleBlock,
  buildSchedule,
  openSyncedWorkspace,
  PERSONAL_CALENDAR,
} from '../../../test/support/calendar';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { buildRecord } from '../../../test/support/records';
import { waitUntil } from '../../../test/support/waitUntil';
import { buildEventNotes } from '../../domain/calendar/eventMarkers';
import { getCalendarSync } from './CalendarSync';

describe('changes', () => {
  it('creates an event in the chosen calendar for a schedule block', async () => {
    const { calendar } = await openSyncedWorkspace();

    expect(calendar.getEvents()).toMatchObject([{ calendarId: 'personal', schedule: buildSchedule() }]);
  });

  it('creates no event while sync is off', async () => {
    const workspace = await openTestWorkspace();
    await addScheduleBlock(workspace);

    await getCalendarSync(workspace).reconcile();

    expect(workspace.platform.calendar.getEvents()).toEqual([]);
  });

  it('updates the event after a block edit', async () => {
    const { sync, renameBlock, listEventTitles } = await openSyncedWorkspace();
    await renameBlock('Supplier visit');

    await sync.reconcile();

    expect(listEventTitles()).toEqual(['Supplier visit']);
  });

  it('updates the block at the next foreground after an event edit', async () => {
    const { workspace, sync, renameEvent, listBlockTitles } = await openSyncedWorkspace();
    sync.start();
    await sync.reconcile();
    workspace.platform.lifecycle.setState({ isForeground: false });
    await renameEvent('Supplier lunch');

    workspace.platform.lifecycle.setState({ isForeground: true });

    await waitUntil(async () => !(await listBlockTitles()).includes('Supplier call'));
    expect(await listBlockTitles()).toEqual(['Supplier lunch']);
  });

  it('leaves an untitled block untitled', async () => {
    const { sync, listBlockTitles } = await openSyncedWorkspace(buildSchedule({ text: '' }));

    await sync.reconcile();

    expect(await listBlockTitles()).toEqual(['']);
  });
});

describe('an event that the user made recurring', () => {
  it('is not overwritten by a block edit', async () => {
    const { sync, setEventRecurring, renameBlock, listEventTitles } = await openSyncedWorkspace();
    setEventRecurring(true);
    await renameBlock('Supplier visit');

    await sync.reconcile();

    expect(listEventTitles()).toEqual(['Supplier call']);
  });

  it('is reported with its block', async () => {
    const { sync, block, setEventRecurring } = await openSyncedWorkspace();
    setEventRecurring(true);

    await sync.reconcile();

    expect(sync.state.getState().recurringBlocks).toMatchObject([{ id: block.id }]);
  });

  it('receives an earlier block edit once it no longer recurs', async () => {
    const { sync, setEventRecurring, renameBlock, readBothSides } = await openSyncedWorkspace();
    setEventRecurring(true);
    await renameBlock('Supplier visit');
    await sync.reconcile();
    setEventRecurring(false);

    await sync.reconcile();

    expect(await readBothSides()).toEqual({ blocks: ['Supplier visit'], events: ['Supplier visit'], questions: [] });
  });
});

describe('several devices', () => {
  it('adopts the event that another device created', async () => {
    const workspace = await openTestWorkspace();
    const block = await addScheduleBlock(workspace);
    await workspace.platform.calendar.createEvent('work', buildSchedule(), buildEventNotes(block, 'other-device'));

    await getCalendarSync(workspace).chooseCalendar(PERSONAL_CALENDAR);

    expect(workspace.platform.calendar.getEvents()).toHaveLength(1);
  });

  it.each([
    { ageMinutes: 1, expectedTitles: ['Supplier call'] },
    { ageMinutes: 11, expectedTitles: ['Supplier call', 'Pulled'] },
  ])(
    'has the events $expectedTitles $ageMinutes min after another device wrote a block',
    async ({ ageMinutes, expectedTitles }) => {
      const { workspace, sync, block, listEventTitles } = await openSyncedWorkspace();
      const content = buildSchedule({ text: 'Pulled' });
      const record = buildRecord('block', { pageId: block.pageId, order: 2, type: 'schedule', content });
      record.updatedAt = new Date(Date.now() + 1000).toISOString();
      await workspace.store.applyPulledPage({ changes: [{ entity: 'block', record }], cursor: '1', clockOffsetMs: 0 });
      workspace.platform.clock.offsetMs = ageMinutes * 60_000;

      await sync.reconcile();

      expect(listEventTitles()).toEqual(expectedTitles);
    },
  );

  it('removes its own duplicate when the other device has the lower id', async () => {
    const { sync, calendar, block } = await openSyncedWorkspace();
    const otherEventId = await calendar.createEvent('personal', buildSchedule(), buildEventNotes(block, 'a-device'));

    await sync.reconcile();

    expect(calendar.getEvents().map(event => event.id)).toEqual([otherEventId]);
  });

  it('leaves a duplicate to the device with the higher id', async () => {
    const { sync, calendar, block } = await openSyncedWorkspace();
    await calendar.createEvent('personal', buildSchedule(), buildEventNotes(block, 'z-device'));

    await sync.reconcile();

    expect(calendar.getEvents()).toHaveLength(2);
  });
});

describe('faults', () => {
  it('does not read a revoked permission as a deletion', async () => {
    const { workspace, sync, calendar } = await openSyncedWorkspace();
    jest.spyOn(calendar, 'listLinkedEvents').mockImplementationOnce(async () => {
      workspace.platform.permissions.deniedNames.add('calendar');
      return [];
    });

    await sync.reconcile();

    expect(sync.state.getState()).toMatchObject({ problem: 'permissionDenied', questions: [] });
  });

  it('does not read a removed calendar account as a deletion', async () => {
    const { sync, calendar } = await openSyncedWorkspace();
    calendar.contents.setState({ calendars: [], events: [] });

    await sync.reconcile();

    expect(sync.state.getState()).toMatchObject({ problem: 'calendarMissing', questions: [] });
  });

  it('recreates the events of a removed calendar in the one chosen next', async () => {
    const { sync, calendar } = await openSyncedWorkspace();
    calendar.contents.setState(({ calendars }) => ({ calendars: calendars.slice(1), events: [] }));

    await sync.chooseCalendar({ id: 'work', title: 'Work' });

    expect(calendar.getEvents()).toMatchObject([{ calendarId: 'work' }]);
  });

  it('follows an event whose id the system changed', async () => {
    const { sync, calendar, renameBlock } = await openSyncedWorkspace();
    calendar.setEvents(calendar.getEvents().map(event => ({ ...event, id: 'reissued' })));
    await renameBlock('Supplier visit');

    await sync.reconcile();

    expect(calendar.getEvents()).toMatchObject([{ id: 'reissued', schedule: { text: 'Supplier visit' } }]);
  });

  it('makes no duplicate after a crash between creating an event and storing its link', async () => {
    const platform = createFakePlatform();
    const workspace = await openTestWorkspace(platform);
    await addScheduleBlock(workspace);
    jest.spyOn(workspace.database, 'executeBatch').mockRejectedValueOnce(new Error('Process killed'));
    await expect(getCalendarSync(workspace).chooseCalendar(PERSONAL_CALENDAR)).rejects.toThrow('Process killed');
    await workspace.close();

    await getCalendarSync(await openTestWorkspace(platform)).reconcile();

    expect(platform.calendar.getEvents()).toHaveLength(1);
  });

  it('syncs the other blocks when one event cannot be written', async () => {
    const { workspace, sync, calendar, renameBlock, listEventTitles } = await openSyncedWorkspace();
    await renameBlock('Supplier visit');
    await addScheduleBlock(workspace, buildSchedule({ text: 'Lab meeting' }));
    jest.spyOn(calendar, 'updateEvent').mockRejectedValueOnce(new Error('Event is read-only'));

    await expect(sync.reconcile()).rejects.toThrow('Event is read-only');

    expect(listEventTitles()).toEqual(['Supplier call', 'Lab meeting']);
  });
});
