import type { AiClient } from '../../../agent/AiClient';
import { AiError } from '../../../agent/AiError';

// Android has no system language model. On iOS, Metro resolves systemModel.ios.ts instead.

export function isSystemModelAvailable(): boolean {
  return false;
}

export const generateWithSystemModel: AiClient['generateText'] = () => Promise.reject(new AiError('model_unavailable'));
