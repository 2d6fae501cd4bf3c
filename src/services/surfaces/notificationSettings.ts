import { z } from 'zod';
import { defineStoredState } from '../workspace/defineStoredState';

const notificationSettingsSchema = z.object({
  remindsOfTodos: z.boolean(),
  /** The local time of day, as `HH:mm`. */
  reminderTime: z.iso.time(),
  /** Keeps a notification with a reply field on Android, which Wear OS mirrors. */
  showsQuickActions: z.boolean(),
});

export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const getNotificationSettings = defineStoredState<NotificationSettings>({
  key: 'notificationSettings',
  schema: notificationSettingsSchema,
  defaultValue: { remindsOfTodos: false, reminderTime: '09:00', showsQuickActions: false },
});
