import type { LiveStatus } from '../domain/surfaces/liveStatus';

export interface LocalNotification {
  /** A notification replaces a shown or scheduled one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The sheaf:// URL that a tap opens. */
  url: string;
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
}

export interface LinkSource {
  /** Reports each sheaf:// URL that the system or a notification opens, and the last one that had no listener. */
  subscribe(listener: (url: string) => void): () => void;
}

/** A key is `up`, `down`, `enter`, `escape` or a character, after optional `mod+` and `shift+` prefixes. */
export interface HardwareKeyboard {
  /** The name of the `mod` key on this device. */
  modifierLabel: '⌘' | 'Ctrl';
  /** Replaces the keys that are reported to subscribers and withheld from text fields. */
  setCapturedKeys(keys: string[]): void;
  subscribe(listener: (key: string) => void): () => void;
}

export interface SurfacesPlatform {
  /** Makes the lock screen show exactly `statuses`: Live Activities on iOS, ongoing notifications on Android. */
  presentLiveStatuses(statuses: LiveStatus[]): Promise<void>;
  notifications: LocalNotifications;
  links: LinkSource;
  keyboard: HardwareKeyboard;
}
