import type { OpenSocket } from './device';

export const openWebSocket: OpenSocket = (url, protocols, listener) => {
  const socket = new WebSocket(url, protocols);
  socket.onopen = listener.onOpen;
  socket.onmessage = event => listener.onMessage(String(event.data));
  socket.onclose = listener.onClose;
  return () => socket.close();
};
