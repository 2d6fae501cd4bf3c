import { range } from 'es-toolkit';
import { chapterDraftPrompt, chapterRevisionPrompt } from '../../src/agent/prompts/writingPrompts';
import { createId } from '../../src/domain/records/recordIds';
import { emptyBriefFields, type BriefFields } from '../../src/domain/writing/briefFields';
import type { WritingTask } from '../../src/domain/writing/writingTasks';
import type { Workspace } from '../../src/services/workspace/Workspace';
import { approveOutline, saveOutline } from '../../src/services/writing/outlineCommands';
import { createProject, readProject } from '../../src/services/writing/projectCommands';
import { startWritingTask } from '../../src/services/writing/projectRuns';
import { readProjectDetail } from '../../src/services/writing/readProjectDetail';
import { listChapterPages } from '../../src/storage/writing/projectRepository';
import type { RecordedCall } from '../fakes/ai/FakeAiClient';
import { enableFakeAi, waitForJob } from './ai';
import { openTestWorkspace } from './openTestWorkspace';
import { readBlockTexts } from './records';

export type ProjectOptions = Partial<BriefFields> & { chapterCount?: number; isApproved?: boolean };

/** Names the call and its chapter, such as "Draft 2". */
export function describeCall({ promptName, input }: RecordedCall) {
  const stepNames = { [chapterDraftPrompt.name]: 'Draft', [chapterRevisionPrompt.name]: 'Revision' };
  return `${stepNames[promptName] ?? 'Critique'} ${/chapter:\n(\d+)\./.exec(input)?.[1]}`;
}

/** Adds a quick project with the chapters "Title 1", "Title 2" and so on. */
export async function addProject(
  workspace: Workspace,
  { chapterCount = 2, isApproved = true, ...fields }: ProjectOptions = {},
) {
  const brief = { ...emptyBriefFields, title: 'Storage', brief: 'Energy storage', mode: 'quick' as const, ...fields };
  const projectId = await createProject(workspace, brief);
  const chapters = range(1, chapterCount + 1).map(number => ({
    id: createId(),
    title: `Title ${number}`,
    plan: `Reservoir plan ${number}`,
  }));
  if (chapterCount > 0) await saveOutline(workspace, projectId, chapters, []);
  if (chapterCount > 0 && isApproved) await approveOutline(workspace, projectId);
  return { projectId, chapters };
}

/** Saves the outline with `plan` for its first chapter. */
export async function editFirstPlan(workspace: Workspace, projectId: string, plan: string) {
  const { chapters } = await readProject(workspace, projectId);
  await saveOutline(
    workspace,
    projectId,
    chapters.map((chapter, index) => (index === 0 ? { ...chapter, plan } : chapter)),
    chapters,
  );
}

export async function readConflictingEdits(workspace: Workspace, projectId: string) {
  return (await readProjectDetail(workspace, projectId))?.conflictingEdits ?? [];
}

/** Opens a workspace with a project and a model that answers with `describeCall`. */
export async function openProject(options?: ProjectOptions) {
  const workspace = await openTestWorkspace();
  const ai = await enableFakeAi(workspace);
  ai.defaultResponder = describeCall;
  const { projectId, chapters } = await addProject(workspace, options);
  const runTask = async (task: WritingTask) =>
    waitForJob(workspace, await startWritingTask(workspace, projectId, task));
  return { workspace, ai, projectId, chapters, runTask };
}

/** Returns the text of each written chapter, with a line for each block. */
export async function readChapterTexts(workspace: Workspace, projectId: string) {
  const pages = await listChapterPages(workspace.database, await readProject(workspace, projectId));
  return Promise.all(pages.map(async ({ id }) => (await readBlockTexts(workspace, id)).join('\n')));
}

/** Closes `workspace` when a job starts the step with `stepLabel`, as a killed process would. */
export function closeAtStep(workspace: Workspace, stepLabel: string) {
  return new Promise<void>(resolve => {
    const unsubscribe = workspace.store.subscribe(({ records }) => {
      if (!records.some(change => change.entity === 'job' && change.record.stepLabel === stepLabel)) return;
      unsubscribe();
      resolve(workspace.close());
    });
  });
}
