import { keyBy } from 'es-toolkit';
import { UserFacingError } from '../../domain/errors';
import { ORDER_STEP } from '../../domain/records/orderKeys';
import { deleteRecord, updateRecord, type RecordChange } from '../../domain/records/recordChanges';
import { createId } from '../../domain/records/recordIds';
import type { OutlineEdit } from '../../domain/records/recordTypes';
import { MAX_CHAPTER_COUNT, type OutlineChapter } from '../../domain/writing/outline';
import { applyOutlineEdit, buildEditCreations, buildEditDeletions } from '../../domain/writing/outlineEdits';
import { getStageForOutline, type Project } from '../../domain/writing/project';
import { listChapterPages, listOutlineEdits } from '../../storage/writing/projectRepository';
import { commitUndoable, type UndoOperation } from '../workspace/commitUndoable';
import type { Workspace } from '../workspace/Workspace';
import { readProject, updateProject } from './projectCommands';

export function getChapterPageOrder(chapters: readonly OutlineChapter[], chapterId: string): number {
  return ORDER_STEP * (chapters.findIndex(({ id }) => id === chapterId) + 1);
}

/**
 * Returns the changes that set the outline. Written chapters' pages follow its order and its changed titles.
 * `baseChapters` is the outline that the user saw.
 */
export async function buildOutlineChanges(
  { database }: Workspace,
  project: Project,
  chapters: OutlineChapter[],
  baseChapters: OutlineChapter[] = project.chapters,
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
  return [
    ...pageChanges,
    updateRecord('writingProject', project.id, { outline: chapters, stage: getStageForOutline(project, chapters) }),
    ...buildEditDeletions({ edits: await listOutlineEdits(database, project), baseChapters, chapters }),
  ];
}

/** Saves the `chapters` that the user made from `baseChapters`. A written chapter that they omit keeps its page. */
export async function saveOutline(
  workspace: Workspace,
  projectId: string,
  chapters: OutlineChapter[],
  baseChapters: OutlineChapter[],
): Promise<void> {
  const project = await readProject(workspace, projectId);
  const edits = await listOutlineEdits(workspace.database, project);
  await workspace.store.commitAction('writingProject.update', [
    ...(await buildOutlineChanges(workspace, project, chapters, baseChapters)),
    ...buildEditCreations(project.pageId, { edits, baseChapters, chapters }),
  ]);
}

export function approveOutline(workspace: Workspace, projectId: string): Promise<void> {
  return updateProject(workspace, projectId, { stage: 'drafting' });
}

/** Makes a chapter whose page was deleted unwritten again. The new id leaves that page as it is. */
export function resetChapter(workspace: Workspace, project: Project, chapterId: string): Promise<void> {
  const chapters = project.chapters.map(chapter =>
    chapter.id === chapterId ? { ...chapter, id: createId() } : chapter,
  );
  return saveOutline(workspace, project.id, chapters, project.chapters);
}

export async function restoreOutlineEdit(
  workspace: Workspace,
  projectId: string,
  edit: OutlineEdit,
): Promise<UndoOperation> {
  const project = await readProject(workspace, projectId);
  const chapters = applyOutlineEdit(project.chapters, edit);
  if (chapters.length > MAX_CHAPTER_COUNT) {
    throw new UserFacingError(`An outline holds up to ${MAX_CHAPTER_COUNT} chapters. Remove one first.`);
  }
  return commitUndoable(workspace, 'outlineEdit.restore', await buildOutlineChanges(workspace, project, chapters));
}

export function discardOutlineEdit(workspace: Workspace, { id }: OutlineEdit): Promise<UndoOperation> {
  return commitUndoable(workspace, 'outlineEdit.discard', [deleteRecord('outlineEdit', id)]);
}
