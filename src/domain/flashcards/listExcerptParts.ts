import { contentFormats, type BlockBody } from '../blocks/blockContent';
import { getBlockPlainText } from '../blocks/blockText';
import { parseInline } from '../inline/parseInline';
import { parseMarkdown } from '../markdown/parseMarkdown';
import { getBlockText } from '../pages/pageText';

export interface ExcerptPart {
  /** Plain text, or TeX when `isMath`. */
  text: string;
  isMath: boolean;
}

/** These bound the parsing and typesetting cost of a list row. */
const MAX_SOURCE_LENGTH = 800;
const MAX_EXCERPT_LENGTH = 160;
const MAX_FORMULA_COUNT = 4;

/** An em space, so that the formulas of adjacent blocks do not read as one. */
const BLOCK_SEPARATOR: ExcerptPart = { text: '\u2003', isMath: false };

/** A formula of several rows, such as a matrix, is too tall for a line of a list. */
function buildMathPart(tex: string): ExcerptPart {
  return tex.includes('\\\\') ? { text: '[formula]', isMath: false } : { text: tex, isMath: true };
}

function buildTextPart(text: string): ExcerptPart {
  return { text: text.replace(/\s+/g, ' '), isMath: false };
}

function listBlockParts(block: BlockBody): ExcerptPart[] {
  if (block.type === 'math') return [buildMathPart(getBlockText(block))];
  if (contentFormats[block.type] !== 'inline') return [buildTextPart(getBlockPlainText(block))];
  return parseInline(getBlockText(block)).map(({ kind, text }) =>
    kind === 'math' ? buildMathPart(text) : buildTextPart(text),
  );
}

/** Returns the start of a card's side as one line of text and formulas. */
export function listExcerptParts(markdown: string): ExcerptPart[] {
  const parts = parseMarkdown(markdown.slice(0, MAX_SOURCE_LENGTH))
    .flatMap(block => [BLOCK_SEPARATOR, ...listBlockParts(block)])
    .slice(1);
  let length = 0;
  let formulaCount = 0;
  for (const [index, { text, isMath }] of parts.entries()) {
    formulaCount += Number(isMath);
    if (length > MAX_EXCERPT_LENGTH || formulaCount > MAX_FORMULA_COUNT)
      return [...parts.slice(0, index), buildTextPart('…')];
    length += text.length;
  }
  return parts;
}
