import type {
  AppLifecycle,
  Clipboard,
  DatePicker,
  HapticKind,
  NetworkMonitor,
  OpenSocket,
  Permissions,
} from './device';
import type { KeyValueStore, SecureStore, SqlDatabaseFactory } from './storage';

export interface CorePlatform {
  /** The server that sign-in offers. When it is empty, the user must enter an address. */
  defaultServerUrl: string;
  /** Identifies this device in the account's session list, such as "iPhone 17". */
  deviceName: string;
  databases: SqlDatabaseFactory;
  openKeyValueStore(name: string): KeyValueStore;
  secureStore: SecureStore;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  openSocket: OpenSocket;
  permissions: Permissions;
  clipboard: Clipboard;
  DatePicker: DatePicker;
  /** Returns the device clock in milliseconds since the epoch. */
  getTime(): number;
  playHaptic(kind: HapticKind): void;
  openUrl(url: string): Promise<void>;
  /** Writes an error that no screen can show to the device log. `operation` names what failed. */
  logError(operation: string, error: unknown): void;
}
