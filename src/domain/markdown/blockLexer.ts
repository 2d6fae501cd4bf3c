import { Lexer, Marked, type Token, type TokenizerExtension } from 'marked';

/** Also matches a blank line, so that the search ends with the current paragraph. */
const PARAGRAPH_END_PATTERN = /\n(?:\$\$|\[\^[^\s[\]]+\]:|\n)/;

const patternsByTokenType = Object.entries({
  mathBlock: /^\$\$((?:[^$]|\$(?!\$))*)\$\$ *(?:\n|$)/,
  footnoteDefinition: /^\[\^([^\s[\]]+)\]:(.*(?:\n(?: {2}|\t).*)*)(?:\n|$)/,
  indentComment: /^<!-- indent (\d+) -->(?:\n|$)/,
});

const notebookBlocks: TokenizerExtension = {
  name: 'notebookBlocks',
  level: 'block',
  start(source) {
    const match = PARAGRAPH_END_PATTERN.exec(source);
    return match && match[0] !== '\n\n' ? match.index : undefined;
  },
  tokenizer(source) {
    if (!'$[<'.includes(source.charAt(0))) return undefined;
    for (const [type, pattern] of patternsByTokenType) {
      const match = pattern.exec(source);
      if (match) return { type, raw: match[0], text: match[1], body: match[2] };
    }
    return undefined;
  },
};

// HTML and link reference definitions have no block kind, so they stay text.
const { defaults } = new Marked({
  extensions: [notebookBlocks],
  tokenizer: { html: () => undefined, def: () => undefined },
});

/** Returns block tokens only. Inline source is stored as it is written, so it is not tokenized here. */
export function lexBlocks(markdown: string): Token[] {
  return new Lexer(defaults).blockTokens(markdown);
}
