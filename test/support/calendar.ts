import type { Schedule } from '../../src/domain/blocks/blockContent';
import type { CalendarAnswer } from '../../src/domain/calendar/calendarTypes';
import { createRecord, updateRecord } from '../../src/domain/records/recordChanges';
import { getCalendarSync } from '../../src/services/calendar/CalendarSync';
import type { Workspace } from '../../src/services/workspace/Workspace';
import { listScheduleBlocks } from '../../src/storage/surfaces/calendarRepository';
import { openTestWorkspace } from './openTestWorkspace';
import { addPage } from './records';

export const PERSONAL_CALENDAR = { id: 'personal', title: 'Personal' };

/** The default is half an hour on 12 January 2027, in local time. */
export function buildSchedule(fields: Partial<Schedule> = {}): Schedule {
  const start = new Date('2027-01-12T10:30').toISOString();
  return { text: 'Supplier call', isAllDay: false, start, end: new Date('2027-01-12T11:00').toISOString(), ...fields };
}

export async function addScheduleBlock(workspace: Workspace, schedule = buildSchedule()) {
  const { pageId } = await addPage(workspace, { title: 'Plans' });
  const change = createRecord('block', { pageId, order: 1, type: 'schedule', content: schedule });
  await workspace.store.commitAction('block.create', [change]);
  return { id: change.id, pageId };
}

/** Opens a workspace whose one schedule block is linked to an event. */
export async function openSyncedWorkspace(schedule = buildSchedule()) {
  const workspace = await openTestWorkspace();
  const { calendar } = workspace.platform;
  const sync = getCalendarSync(workspace);
  const block = await addScheduleBlock(workspace, schedule);
  await sync.chooseCalendar(PERSONAL_CALENDAR);

  const listEventTitles = () => calendar.getEvents().map(event => event.schedule.text);
  const listBlockTitles = async () => (await listScheduleBlocks(workspace.database)).map(item => item.schedule.text);
  return {
    workspace,
    calendar,
    sync,
    block,
    listEventTitles,
    listBlockTitles,
    renameBlock: (text: string) =>
      workspace.store.commitAction('block.edit', [updateRecord('block', block.id, { content: { ...schedule, text } })]),
    renameEvent: (text: string) =>
      Promise.all(calendar.getEvents().map(({ id }) => calendar.updateEvent(id, { ...schedule, text }))),
    setEventRecurring: (isRecurring: boolean) =>
      calendar.setEvents(calendar.getEvents().map(event => ({ ...event, isRecurring }))),
    answerAll: (answer: CalendarAnswer) => sync.answerQuestions(sync.state.getState().questions, answer),
    readBothSides: async () => ({
      blocks: await listBlockTitles(),
      events: listEventTitles(),
      questions: sync.state.getState().questions.map(question => question.type),
    }),
  };
}
