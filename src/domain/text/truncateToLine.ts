import truncate from 'es-toolkit/compat/truncate';
import { collapseWhitespace } from './collapseWhitespace';

/** Returns `text` as one line of at most `maxLength` characters, ending in an ellipsis when it was longer. */
export function truncateToLine(text: string, maxLength: number): string {
  return truncate(collapseWhitespace(text), { length: maxLength, omission: '…' });
}
