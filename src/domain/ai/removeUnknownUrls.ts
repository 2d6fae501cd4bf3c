import { once } from 'es-toolkit';

const BARE_URL_PATTERN = /(?:(?:https?|ftp|sheaf):\/\/|www\.)[^\s<>()[\]"]*[^\s<>()[\]".,;:!?*_]/gi;
const CODE_PATTERN = /^```[^`\n]*\n[^]*?^```$|`[^`\n]+`/;
/** A line that defines a footnote or a link reference. */
const DEFINITION_PATTERN = /^[ \t>*+-]*\[[^\]\s]+\]:.*$/gm;
/** Matches code, `[label](url)` or `![label](url)`, `<scheme:address>`, or a bare URL. */
const LINK_PATTERN = new RegExp(
  `${CODE_PATTERN.source}|!?\\[([^[\\]\\n]*)\\]\\(((?:[^()\\n]|\\([^()\\n]*\\))*)\\)| ?<([a-z][\\w+.-]+:[^\\s<>]+)>| ?(${BARE_URL_PATTERN.source})`,
  'gim',
);

/** Removes each URL of a model's `markdown` that does not occur in `userText`. A link keeps its label, and code stays. */
export function removeUnknownUrls(markdown: string, userText: string = ''): string {
  // Most output has no URL, and `userText` can be a whole prompt.
  const getKnownUrls = once(() => new Set(userText.match(BARE_URL_PATTERN)));
  return markdown.replace(LINK_PATTERN, (match, label?: string, target?: string, address?: string, url?: string) => {
    const destination = target ?? address ?? url;
    if (destination === undefined) return match;
    const isKnown =
      getKnownUrls().has(destination) ||
      (target !== undefined && userText.includes(`](${target})`)) ||
      (address !== undefined && userText.includes(`<${address}>`));
    if (isKnown) return match;
    return label ? removeUnknownUrls(label, userText) : '';
  });
}

/** Removes the footnotes and link references that a model defined itself. */
export function removeDefinitions(markdown: string): string {
  return markdown.replace(DEFINITION_PATTERN, '');
}
