import { UserFacingError } from '../errors';
import { formatCount } from './formatCount';

/** The most typed text that an AI tool takes. A page has no limit. */
export const MAX_TYPED_TEXT_LENGTH = 20_000;

export function getTypedTextError(text: string): string | undefined {
  if (text.length <= MAX_TYPED_TEXT_LENGTH) return undefined;
  return `This is over ${formatCount(MAX_TYPED_TEXT_LENGTH, 'character')}. Shorten it, or put it in a page.`;
}

export function assertTypedTextLength(text: string): void {
  const message = getTypedTextError(text);
  if (message) throw new UserFacingError(message);
}
