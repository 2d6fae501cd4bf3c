import { isEqual } from 'es-toolkit';
import { parseInline } from './parseInline';

// A protected span is any span but plain text: code, math, a link, a tag or a footnote marker.

export interface MaskedText {
  /** The source with a placeholder for each protected span. */
  text: string;
  /** The source of placeholder n is at index n - 1. */
  fragments: string[];
}

const PLACEHOLDER_PATTERN = /⟦(\d+)⟧/g;
const PLAIN_LINK_PATTERN = /^\[([^[\]`$⟦]+)(\]\(.*\))$/;

/** Hides the protected spans of inline `source` from a model. The label of a web link stays visible. */
export function maskProtectedSpans(source: string): MaskedText {
  const fragments: string[] = [];
  const addFragment = (fragment: string): string => `⟦${fragments.push(fragment)}⟧`;
  const maskLiterals = (plainText: string): string => plainText.replace(PLACEHOLDER_PATTERN, addFragment);

  let text = '';
  let copiedLength = 0;
  for (const { kind, start, end } of parseInline(source)) {
    if (kind === 'text') continue;
    const spanSource = source.slice(start, end);
    const [, label, destination] = PLAIN_LINK_PATTERN.exec(spanSource) ?? [];
    text += maskLiterals(source.slice(copiedLength, start));
    text += label && destination ? addFragment('[') + label + addFragment(destination) : addFragment(spanSource);
    copiedLength = end;
  }
  return { text: text + maskLiterals(source.slice(copiedLength)), fragments };
}

export function restoreProtectedSpans({ text, fragments }: MaskedText): string {
  return text.replace(PLACEHOLDER_PATTERN, (_, number: string) => fragments[Number(number) - 1] ?? '');
}

function listProtectedValues(source: string): string[] {
  return parseInline(source)
    .filter(span => span.kind !== 'text')
    .map(span => (span.kind === 'url' ? span.url : source.slice(span.start, span.end)))
    .sort();
}

/** True when both inline sources have the same protected spans, in any order. */
export function hasSameProtectedSpans(source: string, otherSource: string): boolean {
  return isEqual(listProtectedValues(source), listProtectedValues(otherSource));
}
