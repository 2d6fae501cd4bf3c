import WebSocket from 'ws';
import type { OpenSocket } from '../../src/platform/device';

export const openNodeSocket: OpenSocket = (url, protocols, listener) => {
  const socket = new WebSocket(url, protocols);
  socket.on('open', listener.onOpen);
  socket.on('message', (data: Buffer) => listener.onMessage(data.toString()));
  socket.on('close', listener.onClose);
  // `close` follows every `error`. Without a listener, ws would throw the error.
  socket.on('error', () => {});
  return () => socket.terminate();
};
