import { RpcPeer } from '../../domain/documents/RpcPeer';
import { EngineConnection, EngineStoppedError } from './EngineConnection';

const engineMethods = {
  doubleValue: (value: number) => value * 2,
  waitForever: () => new Promise<void>(() => {}),
  throwError: () => Promise.reject(new Error('out of memory')),
};

type Connection = EngineConnection<typeof engineMethods>;

function getViewProps(connection: Connection) {
  return connection.session.getState()!.viewProps;
}

/** Acts as the WebView of the current session. */
function loadEngine(connection: Connection) {
  const { ref, onLoad, onMessage } = getViewProps(connection);
  const engine = new RpcPeer(onMessage, engineMethods);
  Object.assign(ref!, { current: { postMessage: (message: string) => engine.receiveMessage(message) } });
  onLoad();
}

let connection: Connection;

beforeEach(() => {
  jest.useFakeTimers();
  connection = new EngineConnection('scanner');
});

afterEach(() => jest.useRealTimers());

it('answers a call that was made before the page loaded', async () => {
  const call = connection.call('doubleValue', 21);

  loadEngine(connection);

  expect(await call).toBe(42);
});

it('rejects with the error that the engine threw', async () => {
  const call = connection.call('throwError');

  loadEngine(connection);

  await expect(call).rejects.toThrow('out of memory');
});

it('rejects a running call when the system ends the WebView', async () => {
  const call = connection.call('waitForever');
  loadEngine(connection);

  getViewProps(connection).onCrash();

  await expect(call).rejects.toThrow(EngineStoppedError);
});

it('starts a new WebView for the first call after a crash', async () => {
  const firstCall = connection.call('doubleValue', 1);
  loadEngine(connection);
  await firstCall;
  getViewProps(connection).onCrash();

  const secondCall = connection.call('doubleValue', 2);
  loadEngine(connection);

  expect(await secondCall).toBe(4);
});

it('times out when the page loads but its script never answers', async () => {
  const call = connection.call('doubleValue', 1);
  getViewProps(connection).onLoad();

  jest.runAllTimers();

  await expect(call).rejects.toThrow('didn’t start');
});

it('does not time out a long call to a running engine', () => {
  void connection.call('waitForever');
  loadEngine(connection);

  jest.runAllTimers();

  expect(connection.session.getState()).not.toBeNull();
});
