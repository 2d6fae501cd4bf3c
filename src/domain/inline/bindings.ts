import { isPlainObject } from 'es-toolkit';
import { getPageTitle } from '../pages/pageText';
import type { FieldValues, Page } from '../records/recordTypes';
import { replaceBracketSpans } from './parseInline';

// Inline source holds readable markers, `[[Title]]` and `[^1]`. A block's `links` and `footnotes` bind them to ids.

export type Bindings = Record<string, string>;
export type BindingKind = 'links' | 'footnotes';
export type LinkedPage = Pick<Page, 'id' | 'title'>;

export function readBindings(content: FieldValues, kind: BindingKind): Bindings {
  const bindings = content[kind];
  return isPlainObject(bindings) ? bindings : {};
}

export function getBoundId(content: FieldValues, kind: BindingKind, key: string): string | null {
  const id = readBindings(content, kind)[key];
  return typeof id === 'string' ? id : null;
}

/** Replaces the characters of `title` that have a meaning inside `[[ ]]`. */
export function formatLinkTarget(title: string): string {
  return removeBrackets(getPageTitle({ title }))
    .replaceAll('|', '-')
    .replace(/^#|(?<=\S)#(?=\S)/g, '♯');
}

function removeBrackets(text: string): string {
  return text.replaceAll('[', '(').replaceAll(']', ')').replaceAll('\n', ' ');
}

export function formatPageLink(title: string, label: string | null = null, heading: string | null = null): string {
  return `[[${formatLinkTarget(title)}${heading ? `#${heading}` : ''}${label ? `|${removeBrackets(label)}` : ''}]]`;
}

export function formatFootnoteMarker(label: string | number): string {
  return `[^${label}]`;
}

/** Returns a target for `page` that `links` does not bind to another page: "Notes", then "Notes (2)". */
export function chooseLinkTarget(links: Bindings, page: LinkedPage): string {
  const title = formatLinkTarget(page.title);
  for (let number = 1; ; number += 1) {
    const target = number === 1 ? title : `${title} (${number})`;
    if ((getBoundId({ links }, 'links', target) ?? page.id) === page.id) return target;
  }
}

/** Returns the first number from `firstNumber` that is not a label in `footnotes`. */
export function chooseFootnoteLabel(footnotes: Bindings, firstNumber: number = 1): string {
  let number = firstNumber;
  while (number in footnotes) number += 1;
  return String(number);
}

/** Returns the source of a link to `page`, and the `links` of `content` with its binding added. */
export function bindPageLink(
  content: FieldValues,
  page: LinkedPage,
  label: string | null = null,
): { source: string; links: Bindings } {
  const links = readBindings(content, 'links');
  const target = chooseLinkTarget(links, page);
  return { source: formatPageLink(target, label), links: { ...links, [target]: page.id } };
}

/** Rewrites the markers in `source`. `getKey` returns a marker's new target or label, or null to keep it. */
export function renameMarkers(source: string, getKey: (kind: BindingKind, key: string) => string | null): string {
  return replaceBracketSpans(source, span => {
    if (span.kind === 'footnote') return formatFootnoteMarker(getKey('footnotes', span.text) ?? span.text);
    if (span.kind !== 'pageLink') return undefined;
    const target = getKey('links', span.target);
    if (target === null || target === span.target) return undefined;
    return (span.isEmbed ? '!' : '') + formatPageLink(target, span.label, span.heading);
  });
}
