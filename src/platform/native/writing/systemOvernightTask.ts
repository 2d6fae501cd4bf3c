import { Linking, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import notifee from 'react-native-notify-kit';
import type { OvernightTask } from '../../writingPlatform';
import { canStartServiceInBackground } from './canStartServiceInBackground';

/** Listed under BGTaskSchedulerPermittedIdentifiers in Info.plist. */
export const PROCESSING_TASK_ID = 'com.transistorsoft.sheaf.overnight';
/** The shortest interval that either system accepts. */
const FETCH_INTERVAL_MINUTES = 15;
const PROCESSING_DELAY_MS = 60_000;

function runTask(taskId: string, runJobs: () => Promise<void>): Promise<void> {
  return runJobs().finally(() => BackgroundFetch.finish(taskId));
}

/** Handles the task when Android starts it without the app. index.js calls it once. */
export function registerHeadlessOvernightTask(runJobs: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) BackgroundFetch.finish(taskId);
    else await runTask(taskId, runJobs);
  });
}

async function isBackgroundRefreshOn(): Promise<boolean> {
  return (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE;
}

/** A timeout ends the task and not the job, which continues under its foreground service or at the next wake-up. */
export const systemOvernightTask: OvernightTask = {
  async schedule(runJobs) {
    // iOS rejects `configure` while Background App Refresh is off.
    if (!(await isBackgroundRefreshOn())) return false;
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        requiresCharging: true,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_UNMETERED,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => void runTask(taskId, runJobs),
      taskId => BackgroundFetch.finish(taskId),
    );
    if (Platform.OS !== 'ios') return true;
    // iOS ignores those constraints and ends a fetch after 30 s. A processing task gets minutes, through the same
    // callbacks. It has no Wi-Fi constraint, so only the job runner checks that.
    return BackgroundFetch.scheduleTask({
      taskId: PROCESSING_TASK_ID,
      delay: PROCESSING_DELAY_MS,
      periodic: true,
      requiresCharging: true,
      requiresNetworkConnectivity: true,
    });
  },

  async cancel() {
    // Without a task id, it also stops the processing task.
    await BackgroundFetch.stop();
  },

  async isRestricted() {
    return !(await (Platform.OS === 'ios' ? isBackgroundRefreshOn() : canStartServiceInBackground()));
  },

  openSettings: () => (Platform.OS === 'ios' ? Linking.openSettings() : notifee.openBatteryOptimizationSettings()),
};
