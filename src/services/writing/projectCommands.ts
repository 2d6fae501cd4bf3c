import { UserFacingError } from '../../domain/errors';
import { createRecord, updateRecord } from '../../domain/records/recordChanges';
import type { RecordFields } from '../../domain/records/recordTypes';
import { parseWordCount, type BriefFields } from '../../domain/writing/briefFields';
import type { Project } from '../../domain/writing/project';
import { findProject } from '../../storage/writing/projectRepository';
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
