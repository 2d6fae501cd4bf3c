import type { OpenSocket } from '../../platform/device';
import { getBackoffDelayMs } from './getBackoffDelayMs';

interface ChangeStreamOptions {
  serverUrl: string;
  token: string;
  openSocket: OpenSocket;
  /** `isReconnection` is true when an earlier connection or attempt failed. */
  onOpen(isReconnection: boolean): void;
  onChanges(): void;
  onDisconnect(): void;
}

/** Keeps a WebSocket to `/changes/stream` open between `connect` and `disconnect`. */
export class ChangeStream {
  private closeSocket: (() => void) | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: ChangeStreamOptions) {}

  connect(): void {
    this.disconnect();
    const { serverUrl, token, openSocket, onOpen, onChanges, onDisconnect } = this.options;
    const url = `${serverUrl.replace(/^http/, 'ws')}/changes/stream`;

    const closeSocket = openSocket(url, ['sheaf.v1', `bearer.${token}`], {
      onOpen: () => {
        onOpen(this.failureCount > 0);
        this.failureCount = 0;
      },
      onMessage: onChanges,
      onClose: () => {
        // A socket that `disconnect` closed also reports here.
        if (this.closeSocket !== closeSocket) return;
        this.closeSocket = null;
        this.failureCount += 1;
        this.reconnectTimer = setTimeout(() => this.connect(), getBackoffDelayMs(this.failureCount));
        onDisconnect();
      },
    });
    this.closeSocket = closeSocket;
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    const { closeSocket } = this;
    this.closeSocket = null;
    closeSocket?.();
  }
}
