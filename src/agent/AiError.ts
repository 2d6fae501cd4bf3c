import { UserFacingError } from '../domain/errors';

const errorMessages = {
  not_configured: 'Set up AI to use this.',
  key_refused: 'Key refused by provider',
  no_credit: 'Your provider account is out of credit or quota. Top it up, then retry.',
  rate_limited: 'The provider is busy or limiting requests. Retry in a few minutes.',
  timeout: 'The AI took too long to answer. Retry, or allow more time in AI settings.',
  unreachable: 'The provider can’t be reached. Check your connection, then retry.',
  interrupted: 'The answer stopped part-way. Retry to ask again.',
  output_truncated: 'The answer was cut off at the model’s length limit. Try less text or another model.',
  input_too_long: 'This is more text than the model can read at once. Try less text or another model.',
  invalid_output: 'The model’s answer wasn’t in a form Sheaf can use. Retry, or choose another model.',
  invalid_response: 'The reply didn’t come from an AI provider. Check the address and your network.',
  content_refused: 'The model declined to answer this.',
  model_not_found: 'The provider doesn’t offer this model at this address. Check AI settings.',
  model_unavailable: 'The on-device model couldn’t run. Check AI settings.',
  audio_too_large: 'This audio file is too large for the provider.',
  unsupported: 'Your AI source can’t do this. Choose another in AI settings.',
  provider_error: 'The provider reported a problem.',
};

export type AiErrorCode = keyof typeof errorMessages;

export class AiError extends UserFacingError {
  /** `detail` is the provider's own explanation. */
  constructor(
    readonly code: AiErrorCode,
    detail: string = '',
  ) {
    super(`${errorMessages[code]} ${detail}`.trim());
  }
}

export function rejectAsUnsupported(): Promise<never> {
  return Promise.reject(new AiError('unsupported'));
}
