import { createStore } from 'zustand/vanilla';
import { RpcPeer, type RpcMethods } from '../../domain/documents/RpcPeer';
import { UserFacingError } from '../../domain/errors';
import { createId } from '../../domain/records/recordIds';
import type { EngineViewHandle, EngineViewProps } from '../../platform/engineView';

export const ENGINE_ASSET_DIRECTORY = 'documentEngine';

/** A WebView that is too old for the engine's script loads the page and then never answers. */
const START_TIMEOUT_MS = 30_000;
const START_FAILURE_MESSAGE = 'The document tools didn’t start. Update this device’s software, then try again.';

export class EngineStoppedError extends UserFacingError {
  constructor(message: string = 'The document tools stopped, perhaps because memory ran low.') {
    super(message);
  }
}

/** One life of the WebView. */
export interface EngineSession {
  id: string;
  viewProps: Omit<EngineViewProps, 'accessibilityLabel'>;
}

/** Calls a page of documentEngine/. The first call, and the first after a crash, makes `EngineHost` start a WebView. */
export class EngineConnection<Engine extends RpcMethods> {
  readonly session = createStore<EngineSession | null>(() => null);
  private peer: RpcPeer<Engine> | null = null;
  private startTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly pageName: 'pdf' | 'scanner',
    private readonly hostMethods: RpcMethods = {},
  ) {}

  readonly call: RpcPeer<Engine>['call'] = (method, ...parameters) => {
    this.peer ??= this.startSession();
    return this.peer.call(method, ...parameters);
  };

  /** Removes the WebView and rejects the calls that are running. */
  stop(error: Error = new EngineStoppedError()): void {
    clearTimeout(this.startTimer);
    this.peer?.rejectPendingCalls(error);
    this.peer = null;
    this.session.setState(null, true);
  }

  private startSession(): RpcPeer<Engine> {
    const viewRef: { current: EngineViewHandle | null } = { current: null };
    const messagesBeforeLoad: string[] = [];
    let isLoaded = false;

    function sendMessage(message: string): void {
      if (isLoaded) viewRef.current?.postMessage(message);
      else messagesBeforeLoad.push(message);
    }

    const peer = new RpcPeer<Engine>(sendMessage, this.hostMethods);
    this.startTimer = setTimeout(() => this.stop(new EngineStoppedError(START_FAILURE_MESSAGE)), START_TIMEOUT_MS);
    peer.sendPing();

    const viewProps: EngineSession['viewProps'] = {
      ref: viewRef,
      assetPath: `${ENGINE_ASSET_DIRECTORY}/${this.pageName}.html`,
      onLoad() {
        isLoaded = true;
        messagesBeforeLoad.splice(0).forEach(sendMessage);
      },
      onMessage: message => {
        clearTimeout(this.startTimer);
        peer.receiveMessage(message);
      },
      onCrash: () => this.stop(),
    };
    this.session.setState({ id: createId(), viewProps }, true);
    return peer;
  }
}
