import { RpcPeer, type RpcMethods } from '../src/domain/documents/RpcPeer';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

/** Serves `engineMethods`, and a `ping` by which the app learns that the script has run. */
export function connectToApp<Host extends RpcMethods>(engineMethods: RpcMethods): RpcPeer<Host> {
  const peer = new RpcPeer<Host>(json => window.ReactNativeWebView.postMessage(json), { ...engineMethods, ping() {} });
  // Android dispatches a non-bubbling event on `document`, and iOS one on `window`. The capture phase receives both.
  window.addEventListener('message', event => peer.receiveMessage(event.data), { capture: true });
  return peer;
}
