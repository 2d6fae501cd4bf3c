import { useWorkspace } from '../../context/WorkspaceContext';
import { formatPlaybackTime } from '../../domain/media/playback';
import type { Block } from '../../domain/records/recordTypes';
import {
  getDurationMs,
  getRemainingMs,
  pauseTimer,
  startTimer,
  type FocusTimer,
  type FocusTransition,
} from '../../domain/surfaces/focusTimer';
import { changeFocusTimer, getFocusTimer } from '../../services/surfaces/focusTimerService';
import { findLiveTodo } from '../../storage/surfaces/todoRepository';
import { useCurrentTime } from '../core/useCurrentTime';
import { useObservable } from '../core/useObservable';
import { useReplicaQuery } from '../core/useReplicaQuery';
import { useRunOperation } from '../core/useRunOperation';

interface FocusTimerControls {
  timer: FocusTimer;
  todo: Block | null;
  isRunning: boolean;
  changeTimer(transition: FocusTransition): void;
  toggleTimer(): void;
}

/** Shorter than a second, so that the clock never skips one. */
const CLOCK_INTERVAL_MS = 500;

export function useFocusTimer(): FocusTimerControls {
  const workspace = useWorkspace();
  const runOperation = useRunOperation();
  const timer = useObservable(getFocusTimer(workspace), state => state);
  const isRunning = timer.endsAtMs !== null;
  const { data: todo = null } = useReplicaQuery({
    queryKey: ['focusTodo', timer.todoId],
    read: ({ database }) => findLiveTodo(database, timer.todoId),
    dependsOn: ({ entity, record }) => entity === 'page' || record.id === timer.todoId,
    enabled: timer.todoId !== null,
  });

  function toggleTimer(): void {
    runOperation(async ({ platform }) => {
      platform.playHaptic('selection');
      if (!isRunning) await platform.permissions.request('notifications');
      await changeFocusTimer(workspace, isRunning ? pauseTimer : startTimer);
    });
  }

  return {
    timer,
    todo,
    isRunning,
    toggleTimer,
    changeTimer: transition => runOperation(() => changeFocusTimer(workspace, transition)),
  };
}

/** Renders the calling component again as `timer` counts down. */
export function useFocusClock(timer: FocusTimer): { clockText: string; remainingFraction: number } {
  const { platform } = useWorkspace();
  useCurrentTime(timer.endsAtMs === null ? undefined : CLOCK_INTERVAL_MS);
  const remainingMs = getRemainingMs(timer, platform.getTime());
  return {
    clockText: formatPlaybackTime(Math.ceil(remainingMs / 1000)),
    remainingFraction: remainingMs / getDurationMs(timer),
  };
}
