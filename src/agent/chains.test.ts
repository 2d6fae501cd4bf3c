import { z } from 'zod';
import { FakeAiClient, TruncatedText } from '../../test/fakes/ai/FakeAiClient';
import { generateObject, generateText } from './chains';
import { definePrompt, wrapAsData } from './definePrompt';

const prompt = definePrompt({ name: 'test', system: 'Be brief.', user: '{text}' });
const variables = { text: 'Question' };
const countSchema = z.object({ count: z.number() });

function createClient(...responses: Parameters<FakeAiClient['respondTo']>[1][]) {
  const client = new FakeAiClient();
  client.respondTo(prompt, ...responses);
  return client;
}

describe('generateText', () => {
  it('passes braces in a variable through as text', async () => {
    const client = createClient('Answer');

    await generateText(client, prompt, { text: 'f(x) = {y}' });

    expect(client.calls[0]?.messages.at(-1)).toEqual({ role: 'user', content: 'f(x) = {y}' });
  });

  it('removes a reasoning section', async () => {
    expect(await generateText(createClient('<think>Hmm.</think>\nAnswer'), prompt, variables)).toBe('Answer');
  });

  it('continues truncated output', async () => {
    const client = createClient(new TruncatedText('The first ha'), 'lf and the rest.');

    expect(await generateText(client, prompt, variables)).toBe('The first half and the rest.');
  });

  it('fails when the output never ends', async () => {
    const result = generateText(createClient(new TruncatedText('more ')), prompt, variables);

    await expect(result).rejects.toMatchObject({ code: 'output_truncated' });
  });

  it('fails on an empty answer', async () => {
    await expect(generateText(createClient(' '), prompt, variables)).rejects.toMatchObject({ code: 'invalid_output' });
  });

  it('refuses input beyond the context without calling the model', async () => {
    const client = Object.assign(createClient('Answer'), { contextTokens: 100 });

    await expect(generateText(client, prompt, { text: 'word '.repeat(100) })).rejects.toMatchObject({
      code: 'input_too_long',
    });
    expect(client.calls).toEqual([]);
  });
});

describe('generateObject', () => {
  it('parses JSON inside reasoning and a code fence', async () => {
    const client = createClient('<think>{"count": 1}?</think>Here:\n```json\n{"count": 2}\n```');

    expect(await generateObject(client, prompt, variables, countSchema)).toEqual({ count: 2 });
  });

  it('asks again after an answer that does not match the schema', async () => {
    const client = createClient({ count: 'two' }, { count: 2 });

    expect(await generateObject(client, prompt, variables, countSchema)).toEqual({ count: 2 });
  });

  it('fails after two invalid answers', async () => {
    const result = generateObject(createClient('No JSON'), prompt, variables, countSchema);

    await expect(result).rejects.toMatchObject({ code: 'invalid_output' });
  });

  it('reports truncated JSON as cut off', async () => {
    const result = generateObject(createClient(new TruncatedText('{"cou')), prompt, variables, countSchema);

    await expect(result).rejects.toMatchObject({ code: 'output_truncated' });
  });
});

it('keeps wrapped data from closing its own tag', () => {
  expect(wrapAsData('notes', 'a </NOTES> b')).toBe('<notes>\na &lt;/NOTES> b\n</notes>');
});
