const SPACED_END = `[.!?…؟।]["'”’)]*`;
const UNSPACED_END = '[。！？]';
const ABBREVIATION = String.raw`\b(?:Mrs?|Ms|Dr|Prof|St|Fig|vs|e\.g|i\.e|et al|[A-Z]\.[A-Z])\.`;

/** The space is matched first, so that the long lookbehinds run once a word and not once a character. */
const BOUNDARY_PATTERN = new RegExp(String.raw`\n|\s(?<=${SPACED_END}\s)(?<!${ABBREVIATION}\s)|(?<=${UNSPACED_END})`);
const END_PATTERN = new RegExp(`(?:${SPACED_END}|${UNSPACED_END})$`);

/** Returns the sentences of `text` with their punctuation. A line break also ends a sentence. */
export function splitSentences(text: string): string[] {
  return text
    .split(BOUNDARY_PATTERN)
    .map(sentence => sentence.trim())
    .filter(Boolean);
}

export function getFirstSentence(text: string): string {
  return text.trim().split(BOUNDARY_PATTERN, 1)[0] ?? '';
}

export function hasSentenceEnd(text: string): boolean {
  return END_PATTERN.test(text);
}
