import { AppleFoundationModels } from '@react-native-ai/apple';
import type { EventSubscription } from 'react-native';
import type { TextRequest, TextResult } from '../../../agent/AiClient';
import { AiError } from '../../../agent/AiError';
import { runWithAbortListener, throwIfAborted } from '../../../domain/async/abortSignals';

export function isSystemModelAvailable(): boolean {
  return AppleFoundationModels.isAvailable();
}

/** The module reports only an error's description. A context overflow after some output is a truncation. */
function convertStreamError(description: string, text: string): TextResult {
  const isContextFull = /context window/i.test(description);
  if (isContextFull && text !== '') return { text, finishReason: 'length' };
  if (isContextFull) throw new AiError('input_too_long');
  throw /guardrail|unsafe/i.test(description)
    ? new AiError('content_refused')
    : new AiError('model_unavailable', description);
}

/** `jsonSchema` is not passed, because the module's schema parser rejects nullable fields. The prompt states it. */
export async function generateWithSystemModel({ messages, signal, onText }: TextRequest): Promise<TextResult> {
  throwIfAborted(signal);
  if (!isSystemModelAvailable()) throw new AiError('model_unavailable');

  // Events arrive on a later turn of the event loop, so the listeners below miss none.
  const streamId = AppleFoundationModels.generateStream(messages, {});
  let text = '';
  let subscriptions: EventSubscription[] = [];
  let cancelStream = (): void => {};

  const streamEnded = new Promise<string | null>(resolve => {
    subscriptions = [
      AppleFoundationModels.onStreamUpdate(event => {
        if (event.streamId !== streamId) return;
        text = event.content;
        onText?.(text);
      }),
      AppleFoundationModels.onStreamComplete(event => {
        if (event.streamId === streamId) resolve(null);
      }),
      AppleFoundationModels.onStreamError(event => {
        if (event.streamId === streamId) resolve(event.error);
      }),
    ];
    // A cancelled stream sends no completion event.
    cancelStream = () => {
      AppleFoundationModels.cancelStream(streamId);
      resolve(null);
    };
  });

  const errorDescription = await runWithAbortListener(signal, cancelStream, () => streamEnded);
  for (const subscription of subscriptions) subscription.remove();
  throwIfAborted(signal);
  return errorDescription === null ? { text, finishReason: 'stop' } : convertStreamError(errorDescription, text);
}
