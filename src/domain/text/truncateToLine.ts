import truncate from 'es-toolkit/compat/truncate';

/** Returns `text` as one line of at most `maxLength` characters, ending in an ellipsis when it was longer. */
export function truncateToLine(text: string, maxLength: number): string {
  return truncate(text.replace(/\s+/g, ' ').trim(), { length: maxLength, omission: '…' });
}
