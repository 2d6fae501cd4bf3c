const BARE_URL_PATTERN = /(?:(?:https?|ftp|sheaf):\/\/|www\.)[^\s<>()[\]"]*[^\s<>()[\]".,;:!?*_]/gi;
/** Matches `[label](url)` or `![label](url)`, `<scheme:address>`, or a bare URL. */
const LINK_PATTERN = new RegExp(
  `!?\\[([^[\\]\\n]*)\\]\\(((?:[^()\\n]|\\([^()\\n]*\\))*)\\)| ?<([a-z][\\w+.-]+:[^\\s<>]+)>| ?(${BARE_URL_PATTERN.source})`,
  'gi',
);

/** Removes each URL of a model's `markdown` that does not occur in `userText`. A link keeps its label. */
export function removeUnknownUrls(markdown: string, userText: string = ''): string {
  const knownUrls = new Set(userText.match(BARE_URL_PATTERN));
  return markdown.replace(LINK_PATTERN, (match, label?: string, target?: string, address?: string, url?: string) => {
    const isKnown =
      knownUrls.has(target ?? address ?? url ?? '') ||
      (target !== undefined && userText.includes(`](${target})`)) ||
      (address !== undefined && userText.includes(`<${address}>`));
    if (isKnown) return match;
    return label ? removeUnknownUrls(label, userText) : '';
  });
}
