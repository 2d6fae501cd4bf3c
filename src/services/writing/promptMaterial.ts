import { wrapAsData } from '../../agent/definePrompt';
import { formatPassages, selectPassages } from '../../agent/formatPassages';
import { approximateTokenCount, takeWithinBudget } from '../../agent/tokenBudget';
import { INBOX_PAGE_ID } from '../../domain/pages/inbox';
import { truncateToLine } from '../../domain/text/truncateToLine';
import type { OutlineChapter } from '../../domain/writing/outline';
import type { Project } from '../../domain/writing/project';
import { listRootPages } from '../../storage/pages/pageTreeRepository';
import { findRole } from '../../storage/roles/roleRepository';
import { isScopeRestricted, type PageScope } from '../../storage/search/pageScope';
import type { JobContext } from '../jobs/JobDefinition';
import { retrievePassages, type RetrievedPassage } from '../search/retrievePassages';
import type { Workspace } from '../workspace/Workspace';

/** What a prompt about one chapter is told about the rest of the project. */
export interface ChapterMaterial {
  brief: string;
  outlineLines: string[];
  /** One for each written chapter before this one, in order. */
  earlierSummaries: string[];
  passages: RetrievedPassage[];
}

const MAX_PASSAGE_COUNT = 10;
/** The most of a prompt's free tokens that the outline, and likewise the summaries, may take. */
const SECTION_SHARE = 0.25;
/** Bounds the cost of a call to a model with a large context. */
const MAX_BACKGROUND_TOKENS = 16_000;

export async function formatBrief({ database }: Workspace, project: Project): Promise<string> {
  const role = await findRole(database, project.roleId);
  const lines = [
    `Title: ${project.title}`,
    `Topic: ${project.brief}`,
    project.audience && `Audience: ${project.audience}`,
    project.tone && `Tone: ${project.tone}`,
    `Length of the whole piece: ${project.targetWordCount} words`,
    role && `Your role: ${role.instructions}`,
  ];
  return lines.filter(Boolean).join('\n');
}

export function formatChapterPlan({ title, plan }: OutlineChapter, index: number): string {
  return `${index + 1}. ${title}${plan && `: ${plan}`}`;
}

/** Retrieves from the project's sources, or from all notes when it names none. Its own pages are never a source. */
export async function retrieveSourcePassages(
  { workspace, signal }: JobContext,
  project: Project,
  query: string,
): Promise<RetrievedPassage[]> {
  async function retrieveWithin(scope: PageScope): Promise<RetrievedPassage[]> {
    const { passages } = await retrievePassages(workspace, { query, scope, limit: MAX_PASSAGE_COUNT, signal });
    return passages.filter(({ pageId }) => pageId !== project.pageId && !project.chapterPageIds.includes(pageId));
  }
  const sources = { pageIds: project.sourcePageIds, tags: project.sourceTags };
  if (isScopeRestricted(sources)) return retrieveWithin(sources);

  // The scope omits the project's tree, because its chapters would outrank the notes.
  const pageIds = (await listRootPages(workspace.database)).map(({ id }) => id).filter(id => id !== project.pageId);
  return (await retrieveWithin({ pageIds: [INBOX_PAGE_ID, ...pageIds] })).filter(({ isRelevant }) => isRelevant);
}

/** Shortens the best passage when no whole one fits in `tokenBudget`. */
export function formatSourcePassages(passages: readonly RetrievedPassage[], tokenBudget: number): string {
  const wholePassages = selectPassages(passages, tokenBudget);
  if (wholePassages.length > 0 || tokenBudget <= 0) return formatPassages(wholePassages);
  return formatPassages(
    passages.slice(0, 1).map(passage => ({ ...passage, text: truncateToLine(passage.text, Math.floor(tokenBudget)) })),
  );
}

/** Fits `material` in `tokenBudget`. The brief stays whole, and the latest summaries take precedence. */
export function formatBackground(material: ChapterMaterial, tokenBudget: number): string {
  const { brief, outlineLines, earlierSummaries, passages } = material;
  const freeTokens = Math.min(tokenBudget, MAX_BACKGROUND_TOKENS) - approximateTokenCount(brief);
  const sectionTokens = freeTokens * SECTION_SHARE;
  // One estimate of all lines is much cheaper than one for each, and they usually fit.
  const fitLines = (lines: string[]): string[] =>
    approximateTokenCount(lines.join('\n')) <= sectionTokens
      ? lines
      : takeWithinBudget(lines, sectionTokens, line => line);

  const outline = wrapAsData('outline', fitLines(outlineLines).join('\n'));
  const earlier = wrapAsData(
    'earlier',
    fitLines([...earlierSummaries].reverse())
      .reverse()
      .join('\n'),
  );
  const notes = formatSourcePassages(passages, freeTokens - approximateTokenCount(outline + earlier));
  return [brief, outline, earlier, notes].join('\n\n');
}
