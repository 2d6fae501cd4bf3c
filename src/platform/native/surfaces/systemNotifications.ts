import notifee, { AndroidNotificationSetting, TriggerType, type Notification } from 'react-native-notify-kit';
import type { LocalNotification, LocalNotifications } from '../../surfacesPlatform';
import { systemPermissions } from '../core/systemPermissions';
import { buildNotification } from './buildNotification';
import { CHECK_TODO_ACTION } from './surfaceActions';

/** notify-kit rejects a trigger that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 1000;

/** iOS rejects a notification request from an app that lacks the permission. */
async function canNotify(): Promise<boolean> {
  return (await systemPermissions.check('notifications')) === 'granted';
}

async function buildAlert({ id, title, body, url, todo }: LocalNotification): Promise<Notification> {
  const alert = { id, title, body, data: { url, ...todo }, ios: { sound: 'default' } };
  if (!todo) return buildNotification('alerts', alert);

  const action = { id: CHECK_TODO_ACTION, title: 'Mark done' };
  await notifee.setNotificationCategories([{ id: 'todo', actions: [action] }]);
  return buildNotification('alerts', {
    ...alert,
    ios: { ...alert.ios, categoryId: 'todo' },
    android: { actions: [{ title: action.title, pressAction: { id: action.id } }] },
  });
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
  canScheduleExactly: async () =>
    (await notifee.getNotificationSettings()).android.alarm !== AndroidNotificationSetting.DISABLED,
  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
};
