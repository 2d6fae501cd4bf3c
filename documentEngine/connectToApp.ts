import { RpcPeer, type RpcMethods } from '../src/domain/documents/RpcPeer';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function connectToApp<Host extends RpcMethods>(engineMethods: RpcMethods): RpcPeer<Host> {
  const peer = new RpcPeer<Host>(json => window.ReactNativeWebView.postMessage(json), engineMethods);
  // Android dispatches a non-bubbling event on `document`, and iOS one on `window`. The capture phase receives both.
  window.addEventListener('message', event => peer.receiveMessage(event.data), { capture: true });
  return peer;
}
