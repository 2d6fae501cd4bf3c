import { ERR_ENCRYPTED, ERR_UNSUPPORTED_COMPRESSION } from '@zip.js/zip.js/index-native.cjs';
import { UserFacingError } from '../../../domain/errors';
import { formatCount } from '../../../domain/text/formatCount';
import { MAX_ENTRY_COUNT } from '../../../domain/transfer/importLimits';

const userMessagesByLibraryMessage = new Map([
  [ERR_ENCRYPTED, 'This file has a password. Zip it again without one.'],
  [ERR_UNSUPPORTED_COMPRESSION, 'This file uses a compression that Sheaf can’t read. Zip it again with Deflate.'],
]);

export class TooManyEntriesError extends UserFacingError {
  constructor() {
    super(`This zip holds more than ${formatCount(MAX_ENTRY_COUNT, 'file')}. Import it in parts.`);
  }
}

/** Throws the user's message for `cause`, which zip.js raised while it unpacked an entry. */
export function throwEntryError(cause: Error): never {
  const message = userMessagesByLibraryMessage.get(cause.message) ?? 'This file is damaged inside the zip.';
  throw new UserFacingError(message);
}
