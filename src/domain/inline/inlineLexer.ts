import { Lexer, Marked, type Token, type TokenizerExtension, type Tokens } from 'marked';

const EXTENSION_START_PATTERN = /!?\[[[^]|[$#]|==/;
const PAGE_LINK_PATTERN = /^!?\[\[ *([^\s[\]|#][^[\]\n]*)\]\]/;
const FOOTNOTE_PATTERN = /^\[\^([^\s[\]]+)\]/;
/** Pandoc's rule: no space inside either `$` and no digit after the closing one, so prices are not math. */
const MATH_PATTERN = /^\$\$([^$\n]+)\$\$|^\$([^\s$](?:[^$\n]*[^\s$\\])?)\$(?!\d)/;
const HIGHLIGHT_PATTERN = /^==([^\s=](?:[^\n]*?\S)??)==/;
/** Word characters and everything outside ASCII, except spaces and punctuation. */
export const TAG_CHARACTER =
  '[\\w\\-\\u00c0-\\u1fff\\u2070-\\u2fff\\u3005\\u3040-\\ufeff\\uff10-\\uff19\\uff21-\\uffef]';
const TAG_PATTERN = new RegExp(`^#(${TAG_CHARACTER}+(?:/${TAG_CHARACTER}+)*)`);

function matchToken(type: string, pattern: RegExp, source: string): Tokens.Generic | undefined {
  const match = pattern.exec(source);
  return match ? { type, raw: match[0], text: match[1] ?? match[2] } : undefined;
}

/** A tag starts a word and is not a number, which excludes "C#" and "#1". */
function matchTag(source: string, previousToken: Token | undefined): Tokens.Generic | undefined {
  if (previousToken && !/[\s(]/.test(previousToken.raw.slice(-1))) return undefined;
  const token = matchToken('tag', TAG_PATTERN, source);
  return token && /\D/.test(token.text) ? token : undefined;
}

const notebookSyntax: TokenizerExtension = {
  name: 'notebookSyntax',
  level: 'inline',
  start: source => source.search(EXTENSION_START_PATTERN),
  tokenizer(source, tokens) {
    switch (source[0]) {
      case '!':
      case '[':
        return matchToken('pageLink', PAGE_LINK_PATTERN, source) ?? matchToken('footnote', FOOTNOTE_PATTERN, source);
      case '$':
        return matchToken('math', MATH_PATTERN, source);
      case '#':
        return matchTag(source, tokens.at(-1));
      case '=': {
        const token = matchToken('highlight', HIGHLIGHT_PATTERN, source);
        return token && { ...token, tokens: this.lexer.inlineTokens(token.text) };
      }
      default:
        return undefined;
    }
  },
};

// marked's `tag` rule matches HTML, which stays text.
const { defaults } = new Marked({ extensions: [notebookSyntax], tokenizer: { tag: () => undefined } });

export function lexInline(source: string): Token[] {
  return Lexer.lexInline(source, defaults);
}
