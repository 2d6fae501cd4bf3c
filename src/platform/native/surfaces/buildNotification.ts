import { escape } from 'es-toolkit';
import { Platform } from 'react-native';
import notifee, { AndroidImportance, type Notification } from 'react-native-notify-kit';
import { colorSchemes } from '../../../constants/theme';

export const NOTIFICATION_ICON = 'ic_notification';

const channels = {
  alerts: { name: 'Reminders and finished tasks', importance: AndroidImportance.HIGH, sound: 'default' },
  status: { name: 'Timer and task progress', importance: AndroidImportance.DEFAULT, vibration: false, badge: false },
  quickActions: {
    name: 'Watch and quick actions',
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    badge: false,
  },
};

/** On Android, notify-kit parses titles and bodies as HTML. */
function escapeNotificationText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

/** Creates the Android channel `channelId`, and returns `notification` on it with the app's icon and escaped text. */
export async function buildNotification(
  channelId: keyof typeof channels,
  notification: Notification & { title: string; body: string },
): Promise<Notification> {
  await notifee.createChannel({ id: channelId, ...channels[channelId] });
  return {
    ...notification,
    title: escapeNotificationText(notification.title),
    body: escapeNotificationText(notification.body),
    android: { channelId, smallIcon: NOTIFICATION_ICON, color: colorSchemes.light.primary, ...notification.android },
  };
}
