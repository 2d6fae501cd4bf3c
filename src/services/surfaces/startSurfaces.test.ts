import dayjs from 'dayjs';
import { range } from 'es-toolkit';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage, readBlockTexts } from '../../../test/support/records';
import { waitUntil } from '../../../test/support/waitUntil';
import { formatCalendarDay } from '../../domain/dates/formatDates';
import { INBOX_PAGE_ID } from '../../domain/pages/inbox';
import { createRecord, updateRecord } from '../../domain/records/recordChanges';
import { listVisibleTodos } from '../../domain/surfaces/widgetSnapshot';
import { getByteLength } from '../../domain/text/getByteLength';
import { setTodoChecked } from '../pages/todos';
import { getInboundProcessor } from './InboundProcessor';
import { setLiveStatus } from './liveStatuses';
import { getNotificationSettings } from './notificationSettings';
import { publishSnapshot } from './publishSnapshot';
import { receiveInboundEvent } from './receiveInboundEvent';
import { startSurfaces } from './startSurfaces';
import { scheduleTodoReminders } from './todoReminders';

function buildTodo(text: string, dayOffset: number, checked = false) {
  return {
    type: 'todo' as const,
    content: { text },
    checked,
    dueDate: formatCalendarDay(dayjs().add(dayOffset, 'day')),
  };
}

let workspace: TestWorkspace;
beforeEach(async () => {
  workspace = await openTestWorkspace();
  startSurfaces(workspace);
});

describe('widgets', () => {
  async function listWidgetTodos(dayOffset: number) {
    await publishSnapshot(workspace);
    const { snapshot } = workspace.platform.widgets;
    return snapshot && listVisibleTodos(snapshot, dayjs().add(dayOffset, 'day').valueOf()).map(todo => todo.text);
  }

  beforeEach(() =>
    addPage(workspace, {}, [buildTodo('Done', 0, true), buildTodo('Overdue', -3), buildTodo('Tomorrow', 1)]),
  );

  it('list the todos of today, the open ones first', async () => {
    expect(await listWidgetTodos(0)).toEqual(['Overdue', 'Done']);
  });

  it('change day without the app', async () => {
    expect(await listWidgetTodos(1)).toEqual(['Overdue', 'Tomorrow']);
  });

  it('get a snapshot that fits one watch transfer', async () => {
    await addPage(
      workspace,
      {},
      range(200).map(() => buildTodo('🔋'.repeat(500), 0)),
    );

    await publishSnapshot(workspace);

    expect(getByteLength(JSON.stringify(workspace.platform.widgets.snapshot))).toBeLessThan(65_000);
  });

  it('lose their data at sign-out', async () => {
    await workspace.erase();

    expect(workspace.platform.widgets.snapshot).toBeNull();
  });

  it('deliver a capture made during an expired session after the next sign-in', async () => {
    const { platform } = workspace;
    await workspace.close();
    await receiveInboundEvent(
      platform,
      { type: 'text', text: 'Call the lab' },
      platform.widgets.snapshot?.storageKey ?? '',
    );
    const nextWorkspace = await openTestWorkspace(platform);

    await getInboundProcessor(nextWorkspace).drainQueue();

    expect(await readBlockTexts(nextWorkspace, INBOX_PAGE_ID)).toEqual(['Call the lab']);
  });
});

describe('the lock screen', () => {
  const getStatuses = () => workspace.platform.lockScreen.statuses;

  async function addRunningJob(title: string, deviceId = workspace.deviceId) {
    const job = createRecord('job', {
      type: 'summary',
      status: 'running',
      progress: 42,
      stepLabel: 'Reading',
      title,
      deviceId,
    });
    await workspace.store.commitAction('job.start', [job]);
    return job.id;
  }

  it('shows the progress of the jobs of this device only', async () => {
    await addRunningJob('Remote job', 'other-device');
    await addRunningJob('Summary');

    await waitUntil(() => getStatuses().length > 0);
    expect(getStatuses()).toMatchObject([{ title: 'Summary', detail: 'Reading', progress: 0.42 }]);
  });

  it('keeps a recording when a job ends', async () => {
    setLiveStatus(workspace, 'recording', { title: 'Meeting', detail: 'Recording', url: 'sheaf://record' });
    const jobId = await addRunningJob('Summary');
    await waitUntil(() => getStatuses().length === 2);

    await workspace.store.commitAction('job.finish', [updateRecord('job', jobId, { status: 'done' })]);

    await waitUntil(() => getStatuses().length < 2);
    expect(getStatuses()).toMatchObject([{ kind: 'recording' }]);
  });

  it('is cleared when the session ends', async () => {
    await addRunningJob('Summary');
    await waitUntil(() => getStatuses().length > 0);

    await workspace.close();

    expect(getStatuses()).toEqual([]);
  });
});

describe('reminders', () => {
  async function listReminders() {
    await scheduleTodoReminders(workspace);
    return [...workspace.platform.notifications.scheduled.values()];
  }

  const setReminding = (remindsOfTodos: boolean) =>
    getNotificationSettings(workspace).update(settings => ({ ...settings, remindsOfTodos, reminderTime: '08:30' }));

  beforeEach(() => setReminding(true));

  it('are scheduled at the chosen time of each future due day', async () => {
    await addPage(workspace, {}, [buildTodo('Send the draft', 2), buildTodo('Overdue', -1)]);

    const expectedTime = dayjs().add(2, 'day').hour(8).minute(30).startOf('minute');
    expect(await listReminders()).toMatchObject([{ title: 'Send the draft', timeMs: expectedTime.valueOf() }]);
  });

  it('are cancelled for a ticked todo', async () => {
    const { blockIds } = await addPage(workspace, {}, [buildTodo('Send the draft', 2)]);
    await listReminders();

    await setTodoChecked(workspace, blockIds[0] ?? '', true);

    expect(await listReminders()).toEqual([]);
  });

  it('are cancelled when the user turns them off', async () => {
    await addPage(workspace, {}, [buildTodo('Send the draft', 2)]);
    await listReminders();

    await setReminding(false);

    expect(await listReminders()).toEqual([]);
  });

  it('cover the 50 todos that are due first', async () => {
    await addPage(
      workspace,
      {},
      range(1, 70).map(dayOffset => buildTodo(String(dayOffset), dayOffset)),
    );

    expect((await listReminders()).map(reminder => Number(reminder.title))).toEqual(range(1, 51));
  });
});
