import type { LiveStatus } from '../../../src/domain/surfaces/liveStatus';
import { createLinkSource } from '../../../src/platform/createLinkSource';
import type { LocalNotification, SurfacesPlatform } from '../../../src/platform/surfacesPlatform';

function createFakeNotifications() {
  const shown = new Map<string, LocalNotification>();
  const scheduled = new Map<string, LocalNotification & { timeMs: number }>();
  return {
    shown,
    scheduled,
    show: async (notification: LocalNotification) => void shown.set(notification.id, notification),
    schedule: async (notification: LocalNotification, timeMs: number) =>
      void scheduled.set(notification.id, { ...notification, timeMs }),
    listScheduledIds: async () => [...scheduled.keys()],
    cancel: async (id: string) => [shown, scheduled].forEach(notifications => notifications.delete(id)),
    cancelAll: async () => [shown, scheduled].forEach(notifications => notifications.clear()),
  };
}

function createFakeKeyboard() {
  const listeners = new Set<(key: string) => void>();
  let capturedKeys: string[] = [];
  return {
    modifierLabel: 'Ctrl' as const,
    setCapturedKeys: (keys: string[]) => void (capturedKeys = keys),
    subscribe(listener: (key: string) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Returns whether the app captured `key`. */
    pressKey(key: string) {
      const isCaptured = capturedKeys.includes(key);
      if (isCaptured) listeners.forEach(listener => listener(key));
      return isCaptured;
    },
  };
}

export function createFakeSurfacesPlatform() {
  const lockScreen = { statuses: [] as LiveStatus[] };
  const platform = {
    presentLiveStatuses: async (statuses: LiveStatus[]) => void (lockScreen.statuses = statuses),
    notifications: createFakeNotifications(),
    links: createLinkSource(),
    keyboard: createFakeKeyboard(),
  } satisfies SurfacesPlatform;

  return { ...platform, lockScreen };
}
