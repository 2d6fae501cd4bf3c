import { z } from 'zod';
import { STUB_API_KEY, stubFormats } from '../../../dev/ai/stub/startAiStub';
import { connectStubProvider } from '../../../test/support/aiProviders';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { waitUntil } from '../../../test/support/waitUntil';
import { providerIds, type ProviderId } from '../../domain/ai/aiSettings';
import { updateAiSettings } from '../../services/ai/aiSettingsStore';
import { getAiClient } from '../../services/ai/getAiClient';
import type { TextRequest } from '../AiClient';
import { generateObject } from '../chains';
import { definePrompt } from '../definePrompt';

const SENTENCE = 'Garnet cells failed after 40 cycles in 東京.';
const request: TextRequest = { promptName: 'test', messages: [{ role: 'user', content: SENTENCE }] };
const prompt = definePrompt({ name: 'test', system: 'List facts.', user: '{text}' });
const factsSchema = z.object({ facts: z.array(z.string().min(1)).max(1) });

async function connectProvider(providerId: ProviderId) {
  const workspace = await openTestWorkspace();
  return { workspace, ...(await connectStubProvider(workspace, providerId)) };
}

describe.each(providerIds)('%s', providerId => {
  const { errors, buildTextStream } = stubFormats[providerId];

  it('streams an answer without the model’s reasoning', async () => {
    const { client } = await connectProvider(providerId);
    const onText = jest.fn();

    const result = await client.generateText({ ...request, onText });

    expect(result).toEqual({ text: SENTENCE, finishReason: 'stop' });
    expect(onText).toHaveBeenNthCalledWith(2, 'Garnet cells ');
  });

  it('returns structured output', async () => {
    const { client } = await connectProvider(providerId);

    expect(await generateObject(client, prompt, { text: SENTENCE }, factsSchema)).toEqual({ facts: [SENTENCE] });
  });

  it('reports truncated output', async () => {
    const { client, stub } = await connectProvider(providerId);
    stub.queuedResponses.push(buildTextStream('Garnet', true));

    expect(await client.generateText(request)).toEqual({ text: 'Garnet', finishReason: 'length' });
  });

  it('retries after a rate limit', async () => {
    const { client, stub } = await connectProvider(providerId);
    stub.queuedResponses.push(errors.rateLimited, errors.rateLimited);

    expect(await client.generateText(request)).toMatchObject({ text: SENTENCE });
  });

  it('does not retry when the account has no credit', async () => {
    const { client, stub } = await connectProvider(providerId);
    stub.queuedResponses.push(errors.noCredit);

    await expect(client.generateText(request)).rejects.toMatchObject({ code: 'no_credit' });
    expect(stub.requests).toHaveLength(1);
  });

  it('fails a stream that ends without a finish reason', async () => {
    const { client, stub } = await connectProvider(providerId);
    stub.queuedResponses.push({ events: buildTextStream(SENTENCE, false).events?.slice(0, 5) });

    await expect(client.generateText(request)).rejects.toMatchObject({ code: 'interrupted' });
  });
});

it.each(['openai', 'anthropic', 'gemini'] as const)('returns the citations of a web search by %s', async providerId => {
  const { client, stub } = await connectProvider(providerId);

  const { citations } = await client.searchWeb('pumped hydro');

  expect(citations[0]).toEqual({ url: expect.stringContaining(`${stub.url}/articles/`), title: expect.any(String) });
});

it('returns Gemini’s search suggestions', async () => {
  const { client } = await connectProvider('gemini');

  expect((await client.searchWeb('pumped hydro')).suggestionsHtml).toContain('<a href=');
});

describe.each(['openai', 'gemini'] as const)('%s media', providerId => {
  it('embeds more texts than one request takes, including an empty one', async () => {
    const { client } = await connectProvider(providerId);

    expect(await client.embedTexts(['', ...Array<string>(120).fill('garnet')])).toHaveLength(121);
  });

  it('transcribes an audio file', async () => {
    const { client, workspace } = await connectProvider(providerId);
    const file = await workspace.platform.pickers.selectFile('meeting.m4a', 'audio/mp4', 'audio bytes');

    expect(await client.transcribeAudio(file)).toEqual([{ text: expect.stringMatching(/\w/), startSeconds: 0 }]);
  });
});

it('reports an OpenAI refusal that ends with a normal finish reason', async () => {
  const { client, stub } = await connectProvider('openai');
  const choices = [{ delta: { refusal: 'I can’t help with that.' } }, { delta: {}, finish_reason: 'stop' }];
  stub.queuedResponses.push({ events: choices.map(choice => ({ choices: [choice] })) });

  await expect(client.generateText(request)).rejects.toMatchObject({ code: 'content_refused' });
});

it('times out when a stream stalls', async () => {
  const { workspace, stub } = await connectProvider('openai');
  await updateAiSettings(workspace, () => ({ timeoutSeconds: 0.05 }));
  stub.queuedResponses.push({ events: [{ choices: [] }], isStalled: true });

  await expect((await getAiClient(workspace)).generateText(request)).rejects.toMatchObject({ code: 'timeout' });
});

it('cancels a request when its signal aborts', async () => {
  const { client, stub } = await connectProvider('openai');
  const controller = new AbortController();
  stub.queuedResponses.push({ events: [], isStalled: true });

  const result = client.generateText({ ...request, signal: controller.signal });
  await waitUntil(() => stub.requests.length === 1);
  controller.abort();

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});

it('fails after repeated rate limits', async () => {
  const { client, stub } = await connectProvider('openai');
  stub.queuedResponses.push(...Array(4).fill(stubFormats.openai.errors.rateLimited));

  await expect(client.generateText(request)).rejects.toMatchObject({ code: 'rate_limited' });
});

it('reports an error that arrives inside a stream', async () => {
  const { client, stub } = await connectProvider('custom');
  stub.queuedResponses.push({ events: [{ error: { code: 402, message: 'Add funds.' } }] });

  await expect(client.generateText(request)).rejects.toMatchObject({ code: 'no_credit' });
});

it('removes the key from a provider’s error message', async () => {
  const { client, stub } = await connectProvider('custom');
  stub.queuedResponses.push({ status: 400, json: { error: `Unknown project for ${STUB_API_KEY}` } });

  await expect(client.generateText(request)).rejects.toThrow('Unknown project for …');
});

it('resends with max_completion_tokens when a custom endpoint asks for it', async () => {
  const { client, stub } = await connectProvider('custom');
  stub.queuedResponses.push({ status: 400, json: { error: { message: 'Use max_completion_tokens instead.' } } });

  await client.generateText(request);

  expect(stub.requests.map(({ body }) => /max_\w+/.exec(body)?.[0])).toEqual(['max_tokens', 'max_completion_tokens']);
});

it('resends without response_format when a custom endpoint rejects it', async () => {
  const { client, stub } = await connectProvider('custom');
  stub.queuedResponses.push({ status: 400, json: { error: 'This response_format is unavailable.' } });

  await generateObject(client, prompt, { text: SENTENCE }, factsSchema);

  expect(stub.requests.map(({ body }) => body.includes('response_format'))).toEqual([true, false]);
});
