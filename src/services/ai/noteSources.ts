import { keyBy, uniqBy } from 'es-toolkit';
import { resolveCitations } from '../../domain/ai/citations';
import { getBlockPlainText } from '../../domain/blocks/blockText';
import type { NoteSource } from '../../domain/chat/chatMessages';
import { chooseLinkTarget, formatFootnoteMarker, formatPageLink, type Bindings } from '../../domain/inline/bindings';
import { escapeInline } from '../../domain/inline/parseInline';
import { formatFootnoteDefinition } from '../../domain/markdown/footnoteSyntax';
import type { NewRecordFields } from '../../domain/records/recordDefaults';
import { truncateToLine } from '../../domain/text/truncateToLine';
import { findRecords } from '../../storage/replica/recordQueries';
import { buildMarkdownPage } from '../pages/markdownPages';
import type { RetrievedPassage } from '../search/retrievePassages';
import type { Workspace } from '../workspace/Workspace';

export type SourcePassage = NoteSource & { text: string };

const EXCERPT_LENGTH = 180;

/** Adds to each passage an excerpt of the block that its citation opens. */
export async function addExcerpts({ database }: Workspace, passages: RetrievedPassage[]): Promise<SourcePassage[]> {
  const blockIds = passages.flatMap(({ blockId }) => blockId ?? []);
  const blocksById = keyBy(await findRecords(database, 'block', blockIds), ({ id }) => id);
  return passages.map(({ isRelevant, ...passage }) => {
    const block = blocksById[passage.blockId ?? ''];
    return { ...passage, excerpt: truncateToLine(block ? getBlockPlainText(block) : passage.text, EXCERPT_LENGTH) };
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
