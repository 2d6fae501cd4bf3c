import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage } from '../../../test/support/records';
import { waitUntil } from '../../../test/support/waitUntil';
import { pauseTimer, startTimer } from '../../domain/surfaces/focusTimer';
import { changeFocusTimer, getFocusTimer, startFocusTimer } from './focusTimerService';
import { getLiveStatuses } from './liveStatuses';

async function openRunningTimer() {
  const workspace = await openTestWorkspace();
  await changeFocusTimer(workspace, startTimer);
  return workspace;
}

it('schedules a notification for the end time', async () => {
  const workspace = await openRunningTimer();

  expect([...workspace.platform.notifications.scheduled.values()]).toMatchObject([
    { body: 'Take a 5-minute break.', timeMs: getFocusTimer(workspace).getState().endsAtMs },
  ]);
});

it('schedules a missing notification when the app returns to the foreground', async () => {
  const workspace = await openTestWorkspace();
  const { lifecycle, notifications } = workspace.platform;
  startFocusTimer(workspace);
  await changeFocusTimer(workspace, startTimer);
  notifications.scheduled.clear();

  lifecycle.setState({ isForeground: true });
  await waitUntil(() => notifications.scheduled.size > 0);

  expect([...notifications.scheduled.values()]).toMatchObject([
    { timeMs: getFocusTimer(workspace).getState().endsAtMs },
  ]);
});

it('cancels the notification on pause', async () => {
  const workspace = await openRunningTimer();

  await changeFocusTimer(workspace, pauseTimer);

  expect(workspace.platform.notifications.scheduled.size).toBe(0);
});

it('keeps the end time across a restart', async () => {
  const workspace = await openRunningTimer();
  await workspace.close();

  const restoredTimer = await getFocusTimer(await openTestWorkspace(workspace.platform)).read();

  expect(restoredTimer).toEqual(getFocusTimer(workspace).getState());
});

it('offers the break when the session ended while the app was closed', async () => {
  const { platform, close } = await openRunningTimer();
  await close();
  platform.clock.offsetMs = 3 * 60 * 60_000;
  const workspace = await openTestWorkspace(platform);

  startFocusTimer(workspace);

  await waitUntil(() => getFocusTimer(workspace).getState().sessionCount === 1);
  expect(getFocusTimer(workspace).getState()).toMatchObject({ phase: 'shortBreak', endsAtMs: null });
});

it('names the chosen todo in the live status', async () => {
  const workspace = await openRunningTimer();
  const { blockIds } = await addPage(workspace, {}, [{ type: 'todo', content: { text: 'Draft the **outline**' } }]);
  await changeFocusTimer(workspace, timer => ({ ...timer, todoId: blockIds[0] ?? null }));

  startFocusTimer(workspace);

  await waitUntil(() => getLiveStatuses(workspace).getState().length > 0);
  expect(getLiveStatuses(workspace).getState()).toMatchObject([{ kind: 'timer', detail: 'Draft the outline' }]);
});
