import type { ZodType } from 'zod';
import type { FinishReason, TextRequest, TextResult } from '../AiClient';
import { AiError, type AiErrorCode } from '../AiError';
import type { ProviderHttp } from './ProviderHttp';

/** What one server-sent event adds to an answer. */
export interface TextDelta {
  text?: string | null;
  outcome?: FinishReason | AiErrorCode;
}

/** Collects a streamed answer. A stream that ends without a finish reason has failed. */
export async function streamText(
  http: ProviderHttp,
  { url, body, deltaSchema }: { url: string; body: object; deltaSchema: ZodType<TextDelta> },
  onText?: TextRequest['onText'],
): Promise<TextResult> {
  const answer: TextDelta & { text: string } = { text: '' };
  await http.postStream(url, body, deltaSchema, delta => {
    // The first outcome wins, because OpenAI follows a refusal with the finish reason `stop`.
    answer.outcome ??= delta.outcome;
    if (!delta.text) return;
    answer.text += delta.text;
    onText?.(answer.text);
  });
  if (answer.outcome !== 'stop' && answer.outcome !== 'length') throw new AiError(answer.outcome ?? 'interrupted');
  return { text: answer.text, finishReason: answer.outcome };
}
