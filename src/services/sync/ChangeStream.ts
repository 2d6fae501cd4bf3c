import type { OpenSocket } from '../../platform/device';
import { BackoffTimer } from './BackoffTimer';

interface ChangeStreamOptions {
  serverUrl: string;
  token: string;
  openSocket: OpenSocket;
  /** `isReconnection` is true when an earlier connection or attempt failed. */
  onOpen(isReconnection: boolean): void;
  onMessage(json: string): void;
  onDisconnect(): void;
}

/** Keeps a WebSocket to `/changes/stream` open between `connect` and `disconnect`. */
export class ChangeStream {
  private closeSocket: (() => void) | null = null;
  private readonly backoff = new BackoffTimer(() => this.connect());

  constructor(private readonly options: ChangeStreamOptions) {}

  connect(): void {
    this.disconnect();
    const { serverUrl, token, openSocket, onOpen, onMessage, onDisconnect } = this.options;
    const url = `${serverUrl.replace(/^http/, 'ws')}/changes/stream`;

    const closeSocket = openSocket(url, ['sheaf.v1', `bearer.${token}`], {
      onOpen: () => {
        onOpen(this.backoff.hasFailed());
        this.backoff.resetFailures();
      },
      onMessage,
      onClose: () => {
        // A socket that `disconnect` closed also reports here.
        if (this.closeSocket !== closeSocket) return;
        this.closeSocket = null;
        this.backoff.scheduleRetry();
        onDisconnect();
      },
    });
    this.closeSocket = closeSocket;
  }

  disconnect(): void {
    this.backoff.cancelRetry();
    const { closeSocket } = this;
    this.closeSocket = null;
    closeSocket?.();
  }
}
