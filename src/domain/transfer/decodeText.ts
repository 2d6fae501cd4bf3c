import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { attempt } from 'es-toolkit';
import { UserFacingError } from '../errors';

/** Decodes strict UTF-8 without its byte order mark, and normalizes line endings to `\n`. */
export function decodeText(bytes: Uint8Array): string {
  const [, text] = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  if (text === null) throw new UserFacingError('This file isn’t UTF-8 text. Save it again with the UTF-8 encoding.');
  if (text.includes('\0')) {
    throw new UserFacingError(
      'This file has null characters, so it is damaged or isn’t UTF-8. Save it again as UTF-8.',
    );
  }
  return text.replace(/\r\n?/g, '\n');
}
