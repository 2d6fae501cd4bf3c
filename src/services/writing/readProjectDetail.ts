import { groupBy, keyBy, sumBy } from 'es-toolkit';
import { getBlockPlainText } from '../../domain/blocks/blockText';
import { getPageTitle } from '../../domain/pages/pageText';
import type { Job, OutlineEdit } from '../../domain/records/recordTypes';
import { countWords } from '../../domain/text/countWords';
import { readEditSuggestions } from '../../domain/writing/editSuggestions';
import type { OutlineChapter } from '../../domain/writing/outline';
import { listConflictingEdits } from '../../domain/writing/outlineEdits';
import { writingModes, type ChapterStep, type Project } from '../../domain/writing/project';
import { getChapterStepKey, type Proposal } from '../../domain/writing/writingTasks';
import { listCompletedSteps, listJobs } from '../../storage/jobs/jobRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import {
  findProject,
  listChapterBlocks,
  listChapterPages,
  listOutlineEdits,
  listProjectStepKeys,
} from '../../storage/writing/projectRepository';
import type { Workspace } from '../workspace/Workspace';
import { findUnfinishedJob } from './projectRuns';
import { findProposal } from './proposals';

export type ChapterDetail = OutlineChapter &
  (
    | { status: 'written'; wordCount: number; isRevised: boolean }
    | { status: 'unwritten'; remainingSteps: ChapterStep[]; savedDraft: string | null }
    | { status: 'deleted' }
  );

export interface ProjectDetail {
  project: Project;
  chapters: ChapterDetail[];
  /** The project's current job, in any status. */
  job: Job | null;
  proposal: Proposal | null;
  /** Typed chapters that a concurrent save of the outline overwrote. */
  conflictingEdits: OutlineEdit[];
  suggestionCount: number;
  wordCount: number;
  /** The AI calls that the unwritten chapters still take, when each fits the model's limits. */
  draftingCallCount: number;
}

async function readChapters({ database }: Workspace, project: Project, draftJob: Job | null): Promise<ChapterDetail[]> {
  const pagesById = keyBy(await listChapterPages(database, project), ({ id }) => id);
  const blocksByPageId = groupBy(await listChapterBlocks(database, project), ({ pageId }) => pageId);
  const stepKeys = await listProjectStepKeys(database, project);
  const completedSteps = draftJob ? await listCompletedSteps(database, draftJob.id) : [];

  async function readChapter(chapter: OutlineChapter): Promise<ChapterDetail> {
    if (project.chapterPageIds.includes(chapter.id)) {
      const page = pagesById[chapter.id];
      if (!page) return { ...chapter, status: 'deleted' };
      const wordCount = sumBy(blocksByPageId[page.id] ?? [], block => countWords(getBlockPlainText(block)));
      const isRevised = stepKeys.some(key => key.startsWith(getChapterStepKey(chapter.id, 'revision')));
      return { ...chapter, status: 'written', title: getPageTitle(page), wordCount, isRevised };
    }
    const findCheckpointId = (step: ChapterStep): string | undefined =>
      completedSteps.find(({ stepKey }) => stepKey.startsWith(getChapterStepKey(chapter.id, step)))?.id;
    const draftId = findCheckpointId('draft');
    const draft = draftId ? await findRecord(database, 'jobCheckpoint', draftId) : null;
    const remainingSteps = writingModes[project.mode].steps.filter(step => !findCheckpointId(step));
    return { ...chapter, status: 'unwritten', remainingSteps, savedDraft: draft && String(draft.output) };
  }
  return Promise.all(project.chapters.map(readChapter));
}

/** Returns null when the project was deleted. */
export async function readProjectDetail(workspace: Workspace, projectId: string): Promise<ProjectDetail | null> {
  // The jobs are read first, so that a finished job is never paired with the project as it was before that job.
  const writingJobs = await listJobs(workspace.database, { type: 'writing' });
  const project = await findProject(workspace.database, projectId);
  if (!project) return null;

  const jobs = writingJobs.filter(({ pageId }) => pageId === project.pageId);
  const job = jobs.find(({ id }) => id === project.jobId) ?? null;
  const chapters = await readChapters(workspace, project, findUnfinishedJob(jobs, { type: 'draft' }));
  return {
    project,
    chapters,
    job,
    proposal: await findProposal(workspace, job),
    conflictingEdits: listConflictingEdits(await listOutlineEdits(workspace.database, project), project.chapters),
    suggestionCount: readEditSuggestions(project).length,
    wordCount: sumBy(chapters, chapter => (chapter.status === 'written' ? chapter.wordCount : 0)),
    draftingCallCount: sumBy(chapters, chapter => (chapter.status === 'unwritten' ? chapter.remainingSteps.length : 0)),
  };
}
