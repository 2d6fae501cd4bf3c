import { orderBy, uniqBy } from 'es-toolkit';
import { listClaims, resolveCitations } from '../../domain/ai/citations';
import type { NoteSource } from '../../domain/chat/chatMessages';
import { chooseLinkTarget, formatFootnoteMarker, formatPageLink, type Bindings } from '../../domain/inline/bindings';
import { escapeInline } from '../../domain/inline/parseInline';
import { formatFootnoteDefinition } from '../../domain/markdown/footnoteSyntax';
import type { NewRecordFields } from '../../domain/records/recordDefaults';
import { countMatchedWords } from '../../domain/search/findMatches';
import { listQuestionTerms } from '../../domain/search/matchExpressions';
import { truncateToLine } from '../../domain/text/truncateToLine';
import { buildMarkdownPage } from '../pages/markdownPages';
import type { RetrievedPassage } from '../search/retrievePassages';
import type { Workspace } from '../workspace/Workspace';

const EXCERPT_LENGTH = 180;

/** Points each source at the block that best supports what `output` cites it for, or else at the query's best match. */
export function buildNoteSources(passages: readonly RetrievedPassage[], output: string): NoteSource[] {
  return passages.map((passage, index) => {
    const { pageId, pageTitle, pdfPageNumber, segments } = passage;
    const claimTerms = listQuestionTerms(listClaims(output, index + 1).join(' '));
    const [{ blockId, text } = passage] = orderBy(
      segments,
      [segment => countMatchedWords(segment.text, claimTerms), segment => segment.blockId === passage.blockId],
      ['desc', 'desc'],
    );
    return { pageId, pageTitle, pdfPageNumber, blockId, excerpt: truncateToLine(text, EXCERPT_LENGTH) };
  });
}

/** Returns the changes that create a page from `text`. Its markers become footnotes, and it links to each cited page. */
export function buildCitedPage(
  workspace: Workspace,
  fields: NewRecordFields<'page'>,
  { text, sources, pageId }: { text: string; sources: readonly NoteSource[]; pageId?: string },
): ReturnType<typeof buildMarkdownPage> {
  const { text: citedText, citedSources } = resolveCitations(text, sources, formatFootnoteMarker);
  // After a space, a marker could wrap onto a line of its own.
  const body = citedText.replace(/ (?=\[\^\d+\])/g, '');
  const footnotes = citedSources.map(({ pageTitle, excerpt }, index) =>
    formatFootnoteDefinition(index + 1, { text: escapeInline(`${pageTitle}: “${excerpt}”`), sourceUrl: null }),
  );

  const links: Bindings = {};
  for (const source of uniqBy(citedSources, cited => cited.pageId)) {
    links[chooseLinkTarget(links, { id: source.pageId, title: source.pageTitle })] = source.pageId;
  }
  const linkedPages = Object.entries(links).map(([title, id]) => ({ id, title }));
  const sourceList = linkedPages.map(({ title }) => `- ${formatPageLink(title)}`).join('\n');

  const markdown = [body, sourceList && `## Sources\n\n${sourceList}`, ...footnotes].join('\n\n');
  return buildMarkdownPage(workspace, fields, markdown, {
    pageId,
    resolveLink: target => linkedPages.find(({ title }) => title === target) ?? null,
  });
}
