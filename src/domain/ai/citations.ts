import { uniq } from 'es-toolkit';

export interface CitedText<Source> {
  /** Its markers are numbered from 1 in reading order. */
  text: string;
  /** The source of marker n is at index n - 1. */
  citedSources: Source[];
}

/** Matches code, which is skipped, or a marker such as `[2]`, `[^2]` or `[1, 3]` with the space before it. */
const CODE_OR_MARKER_PATTERN = /```[\s\S]*?(?:```|$)|`[^`\n]*`|( ?)\[\^?(\d{1,3}(?: *[,;] *\d{1,3})*)\](?!\()/g;
const IMAGE_PATTERN = /!\[([^\]\n]*)\]\([^)\n]*\)/g;

function parseNumberList(numberList: string): number[] {
  return uniq(numberList.split(/[,;]/).map(Number));
}

/** Renumbers the markers in `text`, which count from 1 into `sources`, and removes each that points at no source. */
export function resolveCitations<Source>(
  text: string,
  sources: readonly Source[],
  formatMarker: (number: number) => string = number => `[${number}]`,
): CitedText<Source> {
  const citedSources: Source[] = [];

  function renumberMarker(sourceNumber: number): string {
    const source = sources[sourceNumber - 1];
    if (source === undefined) return '';
    if (!citedSources.includes(source)) citedSources.push(source);
    return formatMarker(citedSources.indexOf(source) + 1);
  }

  const resolvedText = text.replace(CODE_OR_MARKER_PATTERN, (match, space?: string, numberList?: string) => {
    if (numberList === undefined) return match;
    const markers = parseNumberList(numberList).map(renumberMarker).join('');
    return markers && space + markers;
  });
  return { text: resolvedText, citedSources };
}

/** Returns the parts of `text` that cite source `sourceNumber`: each runs from the line start or previous marker. */
export function listClaims(text: string, sourceNumber: number): string[] {
  const claims: string[] = [];
  let claim = '';
  let startIndex = 0;
  for (const { 0: marker, 2: numberList, index } of text.matchAll(CODE_OR_MARKER_PATTERN)) {
    if (numberList === undefined) continue;
    // Adjacent markers share one claim.
    claim = text.slice(startIndex, index).split('\n').at(-1) || claim;
    startIndex = index + marker.length;
    if (parseNumberList(numberList).includes(sourceNumber)) claims.push(claim);
  }
  return claims;
}

export function removeCitations(text: string): string {
  return resolveCitations(text, []).text;
}

/** Gives bracketed numbers, such as the interval `[10, 20]`, full-width brackets, so that they are not markers. */
export function escapeCitations(text: string): string {
  return text.replace(CODE_OR_MARKER_PATTERN, (match, space?: string, numberList?: string) =>
    numberList === undefined ? match : `${space}［${numberList}］`,
  );
}

/** Replaces each image with its description. An image address in an answer could carry notes to a third party. */
export function removeImages(markdown: string): string {
  return markdown.replace(IMAGE_PATTERN, '$1');
}
