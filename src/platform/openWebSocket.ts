import type { OpenSocket } from './device';

export const openWebSocket: OpenSocket = (url, protocols, listener) => {
  const socket = new WebSocket(url, protocols);
  socket.onopen = listener.onOpen;
  socket.onmessage = listener.onMessage;
  socket.onclose = listener.onClose;
  return () => socket.close();
};
