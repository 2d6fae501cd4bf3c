import type { ComponentType } from 'react';

/** A value that changes over time. A zustand store satisfies it. */
export interface Observable<State> {
  getState(): State;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (state: State, previousState: State) => void): () => void;
}

export interface NetworkState {
  isConnected: boolean;
  isWifi: boolean;
}

export type NetworkMonitor = Observable<NetworkState>;

export type AppLifecycle = Observable<{ isForeground: boolean }>;

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection could not be opened. */
  onClose(): void;
}

/** Opens a WebSocket and returns a function that closes it. */
export type OpenSocket = (url: string, protocols: string[], listener: SocketListener) => () => void;

export type PermissionName = 'camera' | 'microphone' | 'speechRecognition' | 'calendar' | 'notifications';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt unless the user has already answered. */
  request(name: PermissionName): Promise<Exclude<PermissionStatus, 'undetermined'>>;
  openSettings(): Promise<void>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

export type HapticKind = 'lift' | 'selection' | 'success';

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  onChange(value: Date): void;
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
}

/** A compact control that shows `value` and opens the system's picker. */
export type DatePicker = ComponentType<DatePickerProps>;
