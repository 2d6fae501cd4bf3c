/** Returns the indexed form of a tag: lower case, without `#` or empty segments. */
export function normalizeTag(tag: string): string {
  const segments = tag.normalize('NFC').toLowerCase().replace(/^#/, '').split('/');
  return segments
    .map(segment => segment.trim())
    .filter(Boolean)
    .join('/');
}

/** Returns `['work', 'work/a']` for `work/a`. Indexing every ancestor makes a nested filter an equality test. */
export function listTagAncestry(tag: string): string[] {
  const segments = normalizeTag(tag).split('/');
  return segments.map((_segment, index) => segments.slice(0, index + 1).join('/')).filter(Boolean);
}

export function getRootTag(tag: string): string {
  return tag.replace(/\/.*/, '');
}
