import type { FootnoteBody } from '../blocks/blockDrafts';
import { formatFootnoteMarker } from '../inline/bindings';

const TRAILING_URL_PATTERN = /(?:^|\s)<?(https?:\/\/[^\s<>]+)>?$/;

/** Parses the text after `[^label]:`. A URL at its end is the source. */
export function parseFootnoteBody(definition: string): FootnoteBody {
  const text = definition.replace(/\n[ \t]+/g, '\n').trim();
  const match = TRAILING_URL_PATTERN.exec(text);
  return { text: text.slice(0, match?.index).trim(), sourceUrl: match?.[1] ?? null };
}

export function formatFootnoteDefinition(label: string | number, { text, sourceUrl }: FootnoteBody): string {
  const parts = [`${formatFootnoteMarker(label)}:`, text.replace(/\n+/g, '\n    '), sourceUrl && `<${sourceUrl}>`];
  return parts.filter(Boolean).join(' ');
}
