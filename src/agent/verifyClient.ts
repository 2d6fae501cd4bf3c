import type { AiClient } from './AiClient';

/** Requests a tiny completion. Listing models would not do, because some servers list them without checking the key. */
export async function verifyClient(client: AiClient, signal: AbortSignal): Promise<void> {
  await client.generateText({
    promptName: 'connectionTest',
    messages: [{ role: 'user', content: 'Reply with the word OK.' }],
    signal,
  });
}
