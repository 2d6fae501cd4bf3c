import { union } from 'es-toolkit';
import { z } from 'zod';
import { updateRecord, type RecordChange } from '../../domain/records/recordChanges';
import type { OutlineChapter } from '../../domain/writing/outline';
import { getStageForOutline, listUnwrittenChapters } from '../../domain/writing/project';
import { getChapterStepKey } from '../../domain/writing/writingTasks';
import { findRecord } from '../../storage/replica/recordQueries';
import type { JobContext } from '../jobs/JobDefinition';
import { buildMarkdownPage } from '../pages/markdownPages';
import type { Workspace } from '../workspace/Workspace';
import { ChapterWriter } from './ChapterWriter';
import { getChapterPageOrder } from './outlineCommands';
import { readProject } from './projectCommands';

async function buildChapterChanges(
  workspace: Workspace,
  projectId: string,
  chapter: OutlineChapter,
  markdown: string,
): Promise<RecordChange[]> {
  const project = await readProject(workspace, projectId);
  const chapterPageIds = union(project.chapterPageIds, [chapter.id]);
  const stage = getStageForOutline({ ...project, chapterPageIds }, project.chapters);
  const projectChange = updateRecord('writingProject', projectId, { chapterPageIds, stage });
  // Another device can have written the page, and the user can have edited it.
  if (await findRecord(workspace.database, 'page', chapter.id)) return [projectChange];

  const { title } = project.chapters.find(({ id }) => id === chapter.id) ?? chapter;
  const fields = { title, parentId: project.pageId, order: getChapterPageOrder(project.chapters, chapter.id) };
  const { changes } = await buildMarkdownPage(workspace, fields, markdown, { pageId: chapter.id });
  return [...changes, projectChange];
}

/** Writes and saves each unwritten chapter. Edits to the brief or the outline apply from the next chapter on. */
export async function draftChapters(context: JobContext, projectId: string): Promise<void> {
  const { workspace, runStep, setProgress } = context;
  const summariesById = new Map<string, string>();
  const savedIds = new Set<string>();

  for (;;) {
    const project = await readProject(workspace, projectId);
    const unwrittenChapters = listUnwrittenChapters(project);
    const chapter = unwrittenChapters.find(({ id }) => !savedIds.has(id));
    if (!chapter) return;

    setProgress(1 - unwrittenChapters.length / project.chapters.length);
    const writer = new ChapterWriter(context, project, chapter, summariesById);
    const markdown = await writer.writeChapter();
    await runStep(getChapterStepKey(chapter.id, 'save'), `Saving chapter ${writer.index + 1}`, z.null(), async step => {
      step.addChanges(await buildChapterChanges(workspace, projectId, chapter, markdown));
      return null;
    });
    savedIds.add(chapter.id);
  }
}
