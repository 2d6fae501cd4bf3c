import { coalesceRuns } from '../../domain/async/coalesceRuns';
import { buildAppUrl } from '../../domain/surfaces/appLinks';
import {
  describeCycle,
  finishElapsedPhase,
  finishPhase,
  focusPhaseLabels,
  focusTimerSchema,
  initialFocusTimer,
  isTimerStarted,
  type FocusTimer,
  type FocusTransition,
} from '../../domain/surfaces/focusTimer';
import { getTodoTitle } from '../../domain/surfaces/widgetSnapshot';
import type { LocalNotification } from '../../platform/surfacesPlatform';
import { findLiveTodo } from '../../storage/surfaces/todoRepository';
import { defineStoredState } from '../workspace/defineStoredState';
import { scheduleRefreshes } from '../workspace/scheduleRefreshes';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import { setLiveStatus } from './liveStatuses';

const NOTIFICATION_ID = 'focus-timer';
/** A timeout does not follow a change of the device clock, so the end time is compared again this often. */
const CLOCK_CHECK_INTERVAL_MS = 2000;

export const getFocusTimer = defineStoredState<FocusTimer>({
  key: 'focusTimer',
  schema: focusTimerSchema,
  defaultValue: initialFocusTimer,
});

function buildEndNotification(timer: FocusTimer): LocalNotification {
  const isFocus = timer.phase === 'focus';
  return {
    id: NOTIFICATION_ID,
    title: isFocus ? 'Focus session done' : 'Your break is over',
    body: isFocus ? `Take a ${timer.minutes[finishPhase(timer).phase]}-minute break.` : 'Ready for the next session?',
    url: buildAppUrl({ type: 'focus' }),
  };
}

const getNotificationScheduler = defineWorkspaceService(workspace =>
  coalesceRuns(async () => {
    const { notifications } = workspace.platform;
    const timer = getFocusTimer(workspace).getState();
    await notifications.cancel(NOTIFICATION_ID);
    if (timer.endsAtMs !== null) await notifications.schedule(buildEndNotification(timer), timer.endsAtMs);
  }),
);

/** Applies a user's `transition`, and moves the system notification to the new end time. */
export async function changeFocusTimer(workspace: Workspace, transition: FocusTransition): Promise<void> {
  const nowMs = workspace.platform.getTime();
  await getFocusTimer(workspace).update(timer => transition(finishElapsedPhase(timer, nowMs), nowMs));
  await getNotificationScheduler(workspace)();
}

async function showTimerStatus(workspace: Workspace, timer: FocusTimer): Promise<void> {
  if (!isTimerStarted(timer)) return setLiveStatus(workspace, 'timer', null);
  const todo = timer.phase === 'focus' ? await findLiveTodo(workspace.database, timer.todoId) : null;
  setLiveStatus(workspace, 'timer', {
    title: focusPhaseLabels[timer.phase] + (timer.endsAtMs === null ? ' paused' : ''),
    detail: todo ? getTodoTitle(todo) : describeCycle(timer),
    url: buildAppUrl({ type: 'focus' }),
    endsAtMs: timer.endsAtMs ?? undefined,
  });
}

/** The user may have allowed notifications or exact alarms in the system's settings since the timer started. */
async function rescheduleEndNotification(workspace: Workspace): Promise<void> {
  const { endsAtMs } = await getFocusTimer(workspace).read();
  if (endsAtMs !== null && endsAtMs > workspace.platform.getTime()) await getNotificationScheduler(workspace)();
}

/** Restores the stored timer, keeps its live status current, and ends each phase on time. */
export function startFocusTimer(workspace: Workspace): void {
  const { platform, closeSignal } = workspace;
  const storedTimer = getFocusTimer(workspace);
  let endTimeout: ReturnType<typeof setTimeout> | undefined;

  const requestRefresh = scheduleRefreshes(workspace, {
    operation: 'Refresh focus timer',
    isAffectedBy: ({ record }) => record.id === storedTimer.getState().todoId,
    refresh: coalesceRuns(async () => {
      const timer = await storedTimer.update(current => finishElapsedPhase(current, platform.getTime()));
      clearTimeout(endTimeout);
      if (closeSignal.aborted) return;
      if (timer.endsAtMs !== null) {
        endTimeout = setTimeout(requestRefresh, Math.min(timer.endsAtMs - platform.getTime(), CLOCK_CHECK_INTERVAL_MS));
      }
      await showTimerStatus(workspace, timer);
    }),
  });
  workspace.onClose(storedTimer.subscribe(requestRefresh));
  workspace.onClose(() => clearTimeout(endTimeout));
  scheduleRefreshes(workspace, {
    operation: 'Reschedule the timer notification',
    refresh: () => rescheduleEndNotification(workspace),
  });
}
