import { initLlama } from 'llama.rn';
import type { TextRequest } from '../../../agent/AiClient';
import { LlamaRunner } from './LlamaRunner';

jest.mock('llama.rn', () => ({ initLlama: jest.fn() }));
jest.useFakeTimers();

const request: TextRequest = { promptName: 'test', messages: [{ role: 'user', content: 'Hello' }] };

function mockContext(result: object = {}) {
  const context = {
    completion: async (_parameters: unknown, onToken: (data: { token: string }) => void) => {
      for (const token of ['One', ' two']) onToken({ token });
      return { text: 'One two', ...result };
    },
    stopCompletion: jest.fn(),
    release: jest.fn(),
  };
  (initLlama as jest.Mock).mockReset().mockResolvedValue(context);
  return context;
}

it('streams the accumulated text', async () => {
  mockContext();
  const onText = jest.fn();

  await new LlamaRunner().generateText('a.gguf', { ...request, onText });

  expect(onText.mock.calls).toEqual([['One'], ['One two']]);
});

it.each([
  [{ stopped_eos: true }, 'stop'],
  [{ stopped_limit: 1 }, 'length'],
  [{ context_full: true }, 'length'],
])('maps %j to the finish reason %s', async (result, finishReason) => {
  mockContext(result);

  expect(await new LlamaRunner().generateText('a.gguf', request)).toEqual({ text: 'One two', finishReason });
});

it('loads the model once for concurrent requests', async () => {
  mockContext();
  const runner = new LlamaRunner();

  await Promise.all([runner.generateText('a.gguf', request), runner.generateText('a.gguf', request)]);

  expect(initLlama).toHaveBeenCalledTimes(1);
});

it('releases an idle model', async () => {
  const context = mockContext();
  await new LlamaRunner().generateText('a.gguf', request);

  await jest.runAllTimersAsync();

  expect(context.release).toHaveBeenCalledTimes(1);
});

it('stops the completion when the signal aborts', async () => {
  const context = mockContext();
  const controller = new AbortController();
  const abortedRequest = { ...request, signal: controller.signal, onText: () => controller.abort() };

  await expect(new LlamaRunner().generateText('a.gguf', abortedRequest)).rejects.toMatchObject({ name: 'AbortError' });
  expect(context.stopCompletion).toHaveBeenCalled();
});
