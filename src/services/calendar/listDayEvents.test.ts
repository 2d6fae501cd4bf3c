import dayjs from 'dayjs';
import { buildSchedule, openSyncedWorkspace } from '../../../test/support/calendar';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage } from '../../../test/support/records';
import type { Workspace } from '../workspace/Workspace';
import { listDayEvents } from './listDayEvents';

const conference = buildSchedule({ text: 'Conference', isAllDay: true, start: '2027-01-11', end: '2027-01-12' });

async function listTitles(workspace: Workspace, day: string) {
  return (await listDayEvents(workspace, day)).map(event => event.schedule.text);
}

it('lists a linked block and its event once', async () => {
  const { workspace } = await openSyncedWorkspace();

  expect(await listTitles(workspace, '2027-01-12')).toEqual(['Supplier call']);
});

it('lists an all-day event of the device before timed ones', async () => {
  const { workspace, calendar } = await openSyncedWorkspace();
  await calendar.createEvent('work', conference, '');

  expect(await listTitles(workspace, '2027-01-12')).toEqual(['Conference', 'Supplier call']);
});

it('omits an all-day event on the day after its last', async () => {
  const { workspace, calendar } = await openSyncedWorkspace();
  await calendar.createEvent('work', conference, '');

  expect(await listTitles(workspace, '2027-01-13')).toEqual([]);
});

it('lists only blocks without the calendar permission', async () => {
  const { workspace, calendar } = await openSyncedWorkspace();
  await calendar.createEvent('work', conference, '');
  workspace.platform.permissions.deniedNames.add('calendar');

  expect(await listTitles(workspace, '2027-01-12')).toEqual(['Supplier call']);
});

it('lists a block whose times were written with the previous date of another time zone', async () => {
  const workspace = await openTestWorkspace();
  const content = buildSchedule({ text: 'Call', start: '2027-01-11T23:00:00-12:00', end: '2027-01-11T23:30:00-12:00' });
  await addPage(workspace, {}, [{ type: 'schedule', content }]);

  expect(await listTitles(workspace, dayjs(content.start).format('YYYY-MM-DD'))).toEqual(['Call']);
});
