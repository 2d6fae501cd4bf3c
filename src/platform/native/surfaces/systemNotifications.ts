import notifee, { TriggerType, type Notification } from 'react-native-notify-kit';
import type { LocalNotification, LocalNotifications } from '../../surfacesPlatform';
import { systemPermissions } from '../core/systemPermissions';
import { buildNotification } from './buildNotification';

/** notify-kit rejects a trigger that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 1000;

/** iOS rejects a notification request from an app that lacks the permission. */
async function canNotify(): Promise<boolean> {
  return (await systemPermissions.check('notifications')) === 'granted';
}

function buildAlert({ id, title, body, url }: LocalNotification): Promise<Notification> {
  return buildNotification('alerts', { id, title, body, data: { url }, ios: { sound: 'default' } });
}

export const systemNotifications: LocalNotifications = {
  async show(notification) {
    if (await canNotify()) await notifee.displayNotification(await buildAlert(notification));
  },
  async schedule(notification, timeMs) {
    if (!(await canNotify())) return;
    await notifee.createTriggerNotification(await buildAlert(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(timeMs, Date.now() + MIN_TRIGGER_DELAY_MS),
    });
  },
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancel: id => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
};
