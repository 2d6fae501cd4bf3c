import { UserFacingError } from '../errors';

const UNITS = ['KB', 'MB', 'GB'];
const UNIT_FACTOR = 1024;

/** Returns a size such as "812 KB" or "1.4 MB". */
export function formatByteCount(byteCount: number): string {
  let value = byteCount / UNIT_FACTOR;
  let unitIndex = 0;
  while (value >= UNIT_FACTOR && unitIndex < UNITS.length - 1) {
    value /= UNIT_FACTOR;
    unitIndex += 1;
  }
  const roundedValue = unitIndex === 0 ? Math.ceil(value) : Number(value.toFixed(1));
  return `${roundedValue} ${UNITS[unitIndex]}`;
}

export class FileTooLargeError extends UserFacingError {
  constructor(maxBytes: number) {
    super(`This file is too large. The limit is ${formatByteCount(maxBytes)}.`);
  }
}

export function assertFileSize(byteCount: number, maxBytes: number = Infinity): void {
  if (byteCount > maxBytes) throw new FileTooLargeError(maxBytes);
}
