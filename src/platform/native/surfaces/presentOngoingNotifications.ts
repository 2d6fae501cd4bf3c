import { AppState } from 'react-native';
import { RecordingNotificationManager } from 'react-native-audio-api';
import notifee from 'react-native-notify-kit';
import type { LiveStatus } from '../../../domain/surfaces/liveStatus';
import { canStartServiceInBackground } from '../writing/canStartServiceInBackground';
import { buildNotification, NOTIFICATION_ICON } from './buildNotification';

const runningServices = { recording: false, job: false };

async function presentNotification(
  id: string,
  status: LiveStatus | undefined,
  asForegroundService: boolean,
): Promise<void> {
  if (!status) return notifee.cancelNotification(id);
  const { title, detail, url, progress, endsAtMs } = status;
  const notification = await buildNotification('status', {
    id,
    title,
    body: detail,
    data: { url },
    android: {
      asForegroundService,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      ...(progress !== undefined && { progress: { max: 100, current: Math.round(progress * 100) } }),
      ...(endsAtMs !== undefined && {
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: endsAtMs,
        timeoutAfter: Math.max(1, endsAtMs - Date.now()),
      }),
    },
  });
  await notifee.displayNotification(notification);
}

/** react-native-audio-api runs its microphone foreground service for as long as this notification shows. */
async function presentRecording(status: LiveStatus | undefined): Promise<void> {
  if (status) {
    await RecordingNotificationManager.show({
      title: status.title,
      contentText: status.detail,
      paused: status.startedAtMs === undefined,
      usesChronometer: true,
      deepLinkUri: status.url,
      smallIconResourceName: NOTIFICATION_ICON,
    });
  } else if (runningServices.recording) {
    await RecordingNotificationManager.hide();
  }
  runningServices.recording = status !== undefined;
}

/** A foreground service keeps the job running after the user leaves, and after a background task's time limit. */
async function presentJob(status: LiveStatus | undefined): Promise<void> {
  if (!status && runningServices.job) await notifee.stopForegroundService();
  runningServices.job =
    status !== undefined &&
    (runningServices.job || AppState.currentState === 'active' || (await canStartServiceInBackground()));
  await presentNotification('status-job', status, runningServices.job);
}

export async function presentOngoingNotifications(statuses: LiveStatus[]): Promise<void> {
  const findStatus = (kind: LiveStatus['kind']): LiveStatus | undefined =>
    statuses.find(status => status.kind === kind);
  await Promise.all([
    presentRecording(findStatus('recording')),
    presentNotification('status-timer', findStatus('timer'), false),
    presentJob(findStatus('job')),
  ]);
}
