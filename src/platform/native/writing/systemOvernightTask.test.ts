import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import notifee from 'react-native-notify-kit';
import { PROCESSING_TASK_ID, registerHeadlessOvernightTask, systemOvernightTask } from './systemOvernightTask';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-notify-kit', () => ({ isBatteryOptimizationEnabled: jest.fn() }));
jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  NETWORK_TYPE_UNMETERED: 2,
  status: jest.fn(),
  configure: jest.fn(),
  scheduleTask: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const runJobs = jest.fn(async () => {});

function sendHeadlessEvent(timeout: boolean) {
  registerHeadlessOvernightTask(runJobs);
  return jest.mocked(BackgroundFetch.registerHeadlessTask).mock.lastCall?.[0]({ taskId: 'task', timeout });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(BackgroundFetch.status).mockResolvedValue(BackgroundFetch.STATUS_AVAILABLE);
});

it('schedules a headless task on Android that needs a charger and an unmetered network', async () => {
  Object.assign(Platform, { OS: 'android' });

  await systemOvernightTask.schedule(runJobs);

  expect(jest.mocked(BackgroundFetch.configure).mock.lastCall?.[0]).toMatchObject({
    requiresCharging: true,
    requiredNetworkType: BackgroundFetch.NETWORK_TYPE_UNMETERED,
    enableHeadless: true,
    stopOnTerminate: false,
  });
});

it('schedules a processing task on iOS that needs a charger and a network', async () => {
  Object.assign(Platform, { OS: 'ios' });

  await systemOvernightTask.schedule(runJobs);

  expect(BackgroundFetch.scheduleTask).toHaveBeenCalledWith(
    expect.objectContaining({ taskId: PROCESSING_TASK_ID, requiresCharging: true, requiresNetworkConnectivity: true }),
  );
});

it('uses a task id that Info.plist permits', () => {
  expect(readFileSync('ios/Sheaf/Info.plist', 'utf8')).toContain(`<string>${PROCESSING_TASK_ID}</string>`);
});

it('schedules nothing while Background App Refresh is off', async () => {
  jest.mocked(BackgroundFetch.status).mockResolvedValue(BackgroundFetch.STATUS_DENIED);

  expect(await systemOvernightTask.schedule(runJobs)).toBe(false);
  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});

it('finishes a headless task only after its jobs have run', async () => {
  const headlessTask = sendHeadlessEvent(false);
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();

  await headlessTask;

  expect(runJobs).toHaveBeenCalledTimes(1);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

it('finishes a headless task that timed out without running jobs again', async () => {
  await sendHeadlessEvent(true);

  expect(runJobs).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

it.each([
  [30, true, false],
  [31, true, true],
  [31, false, false],
])(
  'on Android API %i with battery optimisation %s, reports isRestricted %s',
  async (Version, isOptimised, isRestricted) => {
    Object.assign(Platform, { OS: 'android', Version });
    jest.mocked(notifee.isBatteryOptimizationEnabled).mockResolvedValue(isOptimised);

    expect(await systemOvernightTask.isRestricted()).toBe(isRestricted);
  },
);
