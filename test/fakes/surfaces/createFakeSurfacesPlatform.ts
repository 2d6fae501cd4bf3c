import type { LiveStatus } from '../../../src/domain/surfaces/liveStatus';
import type { WidgetSnapshot } from '../../../src/domain/surfaces/widgetSnapshot';
import { createLinkSource } from '../../../src/platform/createLinkSource';
import type { LocalNotification, SurfacesPlatform } from '../../../src/platform/surfacesPlatform';
import { createFakeCalendar } from './createFakeCalendar';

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
    canScheduleExactly: async () => true,
    async openExactAlarmSettings() {},
  };
}

function createEmitter<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach(listener => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createFakeKeyboard() {
  const { emit, subscribe } = createEmitter<string>();
  let capturedKeyNames: string[] = [];
  return {
    modifierLabel: 'Ctrl' as const,
    setCapturedKeys: (keyNames: string[]) => void (capturedKeyNames = keyNames),
    subscribe,
    /** Returns whether the app captured the key. */
    pressKey(keyName: string) {
      const isCaptured = capturedKeyNames.includes(keyName);
      if (isCaptured) emit(keyName);
      return isCaptured;
    },
  };
}

export type FakeSurfacesPlatform = ReturnType<typeof createFakeSurfacesPlatform>;

export function createFakeSurfacesPlatform() {
  const lockScreen = { statuses: [] as LiveStatus[] };
  const widgets = { snapshot: null as WidgetSnapshot | null };
  const platform = {
    presentLiveStatuses: async (statuses: LiveStatus[]) => void (lockScreen.statuses = statuses),
    publishSnapshot: async (snapshot: WidgetSnapshot | null) => void (widgets.snapshot = snapshot),
    watchKind: 'wearOs' as const,
    inboundDirectory: { getPath: async () => '/inbound', ...createEmitter() },
    notifications: createFakeNotifications(),
    links: createLinkSource(),
    keyboard: createFakeKeyboard(),
    calendar: createFakeCalendar(),
  } satisfies SurfacesPlatform;

  return { ...platform, lockScreen, widgets };
}
