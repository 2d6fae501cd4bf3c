/** Returns the lines of `text` that are not blank. */
export function listFilledLines(text: string): string[] {
  return text.split(/[\r\n]+/).filter(line => line.trim() !== '');
}
