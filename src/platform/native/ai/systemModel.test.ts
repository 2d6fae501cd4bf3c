import { EventEmitter } from 'node:events';
import type { TextRequest } from '../../../agent/AiClient';
import { generateWithSystemModel } from './systemModel.ios';

const mockEvents = new EventEmitter();
const mockCancelStream = jest.fn();

jest.mock('@react-native-ai/apple', () => {
  const createSubscriber = (eventName: string) => (listener: () => void) => {
    mockEvents.on(eventName, listener);
    return { remove: () => mockEvents.off(eventName, listener) };
  };
  return {
    AppleFoundationModels: {
      isAvailable: () => true,
      generateStream: () => 'own',
      cancelStream: (streamId: string) => mockCancelStream(streamId),
      onStreamUpdate: createSubscriber('update'),
      onStreamComplete: createSubscriber('complete'),
      onStreamError: createSubscriber('failure'),
    },
  };
});

const request: TextRequest = { promptName: 'test', messages: [{ role: 'user', content: 'Hello' }] };

it('returns the last snapshot of its own stream', async () => {
  const result = generateWithSystemModel(request);

  mockEvents.emit('update', { streamId: 'own', content: 'One' });
  mockEvents.emit('update', { streamId: 'own', content: 'One two' });
  mockEvents.emit('update', { streamId: 'other', content: 'Unrelated' });
  mockEvents.emit('complete', { streamId: 'own' });

  expect(await result).toEqual({ text: 'One two', finishReason: 'stop' });
});

it('reports a context overflow after some output as a truncation', async () => {
  const result = generateWithSystemModel(request);

  mockEvents.emit('update', { streamId: 'own', content: 'One' });
  mockEvents.emit('failure', { streamId: 'own', error: 'Exceeded model context window size' });

  expect(await result).toEqual({ text: 'One', finishReason: 'length' });
});

it('cancels the native stream when the signal aborts', async () => {
  const controller = new AbortController();
  const result = generateWithSystemModel({ ...request, signal: controller.signal });

  controller.abort();

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect(mockCancelStream).toHaveBeenCalledWith('own');
});
