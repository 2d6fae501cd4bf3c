import { keyBy } from 'es-toolkit';
import { UserFacingError } from '../../domain/errors';
import { ORDER_STEP } from '../../domain/records/orderKeys';
import { createRecord, updateRecord, type RecordChange } from '../../domain/records/recordChanges';
import { createId } from '../../domain/records/recordIds';
import type { RecordFields } from '../../domain/records/recordTypes';
import { parseWordCount, type BriefFields } from '../../domain/writing/briefFields';
import type { OutlineChapter } from '../../domain/writing/outline';
import { getStageForOutline, type Project } from '../../domain/writing/project';
import { findProject, listChapterPages } from '../../storage/writing/projectRepository';
import { buildNewPage } from '../pages/createPage';
import type { Workspace } from '../workspace/Workspace';

export async function readProject({ database }: Workspace, projectId: string): Promise<Project> {
  const project = await findProject(database, projectId);
  if (!project) throw new UserFacingError('This project was deleted. Restore its page from the trash to continue.');
  return project;
}

export function updateProject(
  { store }: Workspace,
  projectId: string,
  fields: Partial<RecordFields<'writingProject'>>,
): Promise<void> {
  return store.commitAction('writingProject.update', [updateRecord('writingProject', projectId, fields)]);
}

/** Creates a project with its page, and returns the project's id. */
export async function createProject(
  workspace: Workspace,
  { title, wordCountText, ...fields }: BriefFields,
): Promise<string> {
  const page = await buildNewPage(workspace, { title, icon: 'feather' });
  const targetWordCount = parseWordCount(wordCountText);
  const project = createRecord('writingProject', { ...fields, targetWordCount, stage: 'brief', pageId: page.id });
  await workspace.store.commitAction('writingProject.create', [page, project]);
  return project.id;
}

export function saveBrief(
  { store }: Workspace,
  project: Project,
  { title, wordCountText, ...fields }: BriefFields,
): Promise<void> {
  return store.commitAction('writingProject.update', [
    updateRecord('page', project.pageId, { title }),
    updateRecord('writingProject', project.id, { ...fields, targetWordCount: parseWordCount(wordCountText) }),
  ]);
}

export function getChapterPageOrder(chapters: readonly OutlineChapter[], chapterId: string): number {
  return ORDER_STEP * (chapters.findIndex(({ id }) => id === chapterId) + 1);
}

/** Returns the changes that set the outline. Written chapters' pages follow its order and its changed titles. */
export async function buildOutlineChanges(
  { database }: Workspace,
  project: Project,
  chapters: OutlineChapter[],
): Promise<RecordChange[]> {
  const previousChapters = keyBy(project.chapters, ({ id }) => id);
  const pageIds = (await listChapterPages(database, { chapters })).map(({ id }) => id);
  const pageChanges = chapters
    .filter(({ id }) => pageIds.includes(id))
    .map(({ id, title }) =>
      updateRecord('page', id, {
        order: getChapterPageOrder(chapters, id),
        ...(title !== previousChapters[id]?.title && { title }),
      }),
    );
  const stage = getStageForOutline(project, chapters);
  return [...pageChanges, updateRecord('writingProject', project.id, { outline: chapters, stage })];
}

/** A written chapter that `chapters` omits keeps its page. */
export async function saveOutline(workspace: Workspace, projectId: string, chapters: OutlineChapter[]): Promise<void> {
  const changes = await buildOutlineChanges(workspace, await readProject(workspace, projectId), chapters);
  await workspace.store.commitAction('writingProject.update', changes);
}

export function approveOutline(workspace: Workspace, projectId: string): Promise<void> {
  return updateProject(workspace, projectId, { stage: 'drafting' });
}

/** Makes a chapter whose page was deleted unwritten again. The new id leaves that page as it is. */
export function resetChapter(workspace: Workspace, project: Project, chapterId: string): Promise<void> {
  const chapters = project.chapters.map(chapter =>
    chapter.id === chapterId ? { ...chapter, id: createId() } : chapter,
  );
  return saveOutline(workspace, project.id, chapters);
}
