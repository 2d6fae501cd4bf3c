import type { Schedule } from '../domain/blocks/blockContent';
import type { CalendarEvent, CalendarInfo } from '../domain/calendar/calendarTypes';
import type { LiveStatus } from '../domain/surfaces/liveStatus';
import type { WidgetSnapshot } from '../domain/surfaces/widgetSnapshot';

export interface LocalNotification {
  /** A notification replaces a shown or scheduled one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The sheaf:// URL that a tap opens. */
  url: string;
  /** Adds an action that ticks this todo through the inbound queue. */
  todo?: { storageKey: string; blockId: string };
}

/** Without the `notifications` permission, each call succeeds and nothing is shown. */
export interface LocalNotifications {
  show(notification: LocalNotification): Promise<void>;
  /** The system shows `notification` at `timeMs`, also while the app is closed. */
  schedule(notification: LocalNotification, timeMs: number): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Removes a shown or scheduled notification. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** False while Android may delay scheduled notifications, because the user has not allowed exact alarms. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
}

export interface LinkSource {
  /** Reports each sheaf:// URL that the system or a notification opens, and the last one that had no listener. */
  subscribe(listener: (url: string) => void): () => void;
}

/** A key's name is the `modifiers` and the `key` of a `Shortcut`, joined by a space. */
export interface HardwareKeyboard {
  /** The label of the `command` modifier on this device. */
  modifierLabel: '⌘' | 'Ctrl';
  /** Replaces the keys that are reported to subscribers and withheld from text fields. */
  setCapturedKeys(keyNames: string[]): void;
  subscribe(listener: (keyName: string) => void): () => void;
}

/** Each method rejects without the `calendar` permission. */
export interface DeviceCalendar {
  listCalendars(): Promise<CalendarInfo[]>;
  /** Returns the events of all calendars that overlap the range, a recurring one once for each occurrence. */
  listOccurrences(startMs: number, endMs: number): Promise<CalendarEvent[]>;
  /** Returns the events that have one of `eventIds` or whose notes contain `notesText`. */
  listLinkedEvents(eventIds: string[], notesText: string): Promise<CalendarEvent[]>;
  /** Returns the new event's id. */
  createEvent(calendarId: string, schedule: Schedule, notes: string): Promise<string>;
  updateEvent(eventId: string, schedule: Schedule): Promise<void>;
  deleteEvent(eventId: string): Promise<void>;
}

/** The directory that widgets, the watch and the share sheet write events to. */
export interface InboundDirectory {
  getPath(): Promise<string>;
  /** Reports events that native code appends while the app runs. Others are found at the next foreground. */
  subscribe(listener: () => void): () => void;
}

export interface SurfacesPlatform {
  /** Makes the lock screen show exactly `statuses`: Live Activities on iOS, ongoing notifications on Android. */
  presentLiveStatuses(statuses: LiveStatus[]): Promise<void>;
  /** Stores `snapshot` for the widgets, the watch and the share sheet, and redraws them. Null erases it. */
  publishSnapshot(snapshot: WidgetSnapshot | null): Promise<void>;
  watchKind: 'appleWatch' | 'wearOs';
  inboundDirectory: InboundDirectory;
  notifications: LocalNotifications;
  links: LinkSource;
  keyboard: HardwareKeyboard;
  calendar: DeviceCalendar;
}
