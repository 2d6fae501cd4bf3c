import type { Token, Tokens } from 'marked';
import { lexInline } from './inlineLexer';

export type InlineStyle = 'bold' | 'italic' | 'strikethrough' | 'highlight';

interface SpanBase {
  /** The text to display. For a footnote, its label. */
  text: string;
  /** The span's range in the source. */
  start: number;
  end: number;
  styles: readonly InlineStyle[];
}

export interface PageLinkSpan extends SpanBase {
  kind: 'pageLink';
  /** The key of the link's binding. */
  target: string;
  heading: string | null;
  label: string | null;
  /** True for `![[target]]`. */
  isEmbed: boolean;
}

export interface UrlSpan extends SpanBase {
  kind: 'url';
  url: string;
  /** True for `![text](url)`. */
  isEmbed: boolean;
}

export type InlineSpan = PageLinkSpan | UrlSpan | (SpanBase & { kind: 'text' | 'code' | 'math' | 'tag' | 'footnote' });

const MARKUP_PATTERN = /[*_~`[$#\\@]|==|:\/\/|www\./;
const ESCAPED_PATTERN = /[*_~`[\]$#\\]|=(?==)/g;
/** marked reads a bare address up to the next space, and does not apply escapes inside it. */
const BARE_URL_PATTERN = /((?:https?:\/\/|ftp:\/\/|www\.)[a-zA-Z\d-][^\s<]*)/;
/** A `#` beside a space belongs to the title, as in "C# notes". */
const HEADING_PATTERN = /^(.*?\S)#(\S.*)$/;

const stylesByTokenType: Record<string, InlineStyle> = {
  strong: 'bold',
  em: 'italic',
  del: 'strikethrough',
  highlight: 'highlight',
};

export function hasInlineMarkup(source: string): boolean {
  return MARKUP_PATTERN.test(source);
}

function parsePageLink(base: SpanBase, isEmbed: boolean): PageLinkSpan {
  const [destination = '', ...labelParts] = base.text.split('|');
  const [, target = destination, heading = null] = HEADING_PATTERN.exec(destination) ?? [];
  const label = labelParts.join('|').trim() || null;
  const text = label ?? destination.trim();
  return { ...base, kind: 'pageLink', text, target: target.trim(), heading, label, isEmbed };
}

function buildSpan(token: Tokens.Generic, base: SpanBase): InlineSpan {
  switch (token.type) {
    case 'pageLink':
      return parsePageLink(base, token.raw.startsWith('!'));
    case 'link':
    case 'image': {
      const text = joinSpanTexts(flattenTokens(token.tokens ?? [], 0, []));
      return { ...base, kind: 'url', text: text || token.href, url: token.href, isEmbed: token.type === 'image' };
    }
    case 'codespan':
      return { ...base, kind: 'code' };
    case 'tag':
      return { ...base, kind: 'tag', text: token.raw };
    case 'math':
    case 'footnote':
      return { ...base, kind: token.type };
    case 'escape':
      return { ...base, kind: 'text' };
    default:
      return { ...base, kind: 'text', text: token.type === 'br' ? '\n' : token.raw };
  }
}

function flattenTokens(tokens: readonly Token[], offset: number, styles: readonly InlineStyle[]): InlineSpan[] {
  let end = offset;
  return tokens.flatMap((token: Tokens.Generic) => {
    const start = end;
    end += token.raw.length;
    const style = stylesByTokenType[token.type];
    if (!style) return buildSpan(token, { text: token.text, start, end, styles });
    const delimiterLength = (token.raw.length - token.text.length) / 2;
    return flattenTokens(token.tokens ?? [], start + delimiterLength, [...styles, style]);
  });
}

/** Parses inline Markdown into consecutive spans. Nested formatting becomes each span's `styles`. */
export function parseInline(source: string): InlineSpan[] {
  if (hasInlineMarkup(source)) return flattenTokens(lexInline(source), 0, []);
  return source === '' ? [] : [{ kind: 'text', text: source, start: 0, end: source.length, styles: [] }];
}

function joinSpanTexts(spans: readonly InlineSpan[]): string {
  return spans.map(span => (span.kind === 'footnote' ? '' : span.text)).join('');
}

export function getInlinePlainText(source: string): string {
  return hasInlineMarkup(source) ? joinSpanTexts(parseInline(source)) : source;
}

/** Escapes every markup character. Use it inside a link's label, and `escapeInline` elsewhere. */
export function escapeMarkup(text: string): string {
  return text.replace(ESCAPED_PATTERN, '\\$&');
}

/** Returns inline source that displays `text` literally. Web addresses stay links. */
export function escapeInline(text: string): string {
  const parts = text.split(BARE_URL_PATTERN);
  return parts.map(part => (BARE_URL_PATTERN.test(part) ? part : escapeMarkup(part))).join('');
}

/** Returns the spans that are written with brackets: links, images and footnote markers among them. */
export function parseBracketSpans(source: string): InlineSpan[] {
  return source.includes('[') ? parseInline(source).filter(span => span.kind !== 'text') : [];
}

/** Replaces each bracket span for which `getReplacement` returns new source. */
export function replaceBracketSpans(source: string, getReplacement: (span: InlineSpan) => string | undefined): string {
  let result = '';
  let copiedLength = 0;
  for (const span of parseBracketSpans(source)) {
    const replacement = getReplacement(span);
    if (replacement === undefined) continue;
    result += source.slice(copiedLength, span.start) + replacement;
    copiedLength = span.end;
  }
  return result + source.slice(copiedLength);
}
