import { resolveCitations } from '../ai/citations';
import { removeDefinitions, removeUnknownUrls } from '../ai/removeUnknownUrls';
import { formatFootnoteMarker } from '../inline/bindings';
import { formatFootnoteDefinition } from '../markdown/footnoteSyntax';
import { buildSourceFootnote, type WebPassage } from './webSources';

/**
 * Returns the Markdown of a report whose markers in `modelText` count from 1 into `passages`, or null when it cites
 * none. Every footnote comes from `passages`: the model's own footnotes and URLs are removed.
 */
export function formatReport(modelText: string, passages: readonly WebPassage[]): string | null {
  const prose = removeUnknownUrls(removeDefinitions(modelText));
  const { text, citedSources } = resolveCitations(prose, passages, formatFootnoteMarker);
  if (citedSources.length === 0) return null;
  const footnotes = citedSources.map((source, index) =>
    formatFootnoteDefinition(index + 1, buildSourceFootnote(source)),
  );
  return [text, ...footnotes].join('\n\n');
}
