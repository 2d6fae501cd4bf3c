import { z } from 'zod';
import { generateObject, generateText } from '../../src/agent/chains';
import { definePrompt } from '../../src/agent/definePrompt';
import { FakeAiClient } from '../fakes/ai/FakeAiClient';

const prompt = definePrompt({ name: 'test', system: 'Be brief.', user: '{question}' });

export async function runChains() {
  const client = new FakeAiClient();
  client.respondTo(prompt, ({ input }) => input, { count: 2 });
  const options = {
    signal: new AbortController().signal,
    history: [{ role: 'assistant' as const, content: 'Hello.' }],
  };
  return [
    await generateText(client, prompt, { question: 'Why?' }, options),
    await generateObject(client, prompt, { question: 'How many?' }, z.object({ count: z.number() }), options),
  ];
}
