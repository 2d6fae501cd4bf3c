import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit';
import { UserFacingError } from '../../domain/errors';
import { canRetryJob, isJobActive } from '../../domain/jobs/jobStatus';
import { createId } from '../../domain/records/recordIds';
import type { Job } from '../../domain/records/recordTypes';
import { isOutlineApproved, type Project } from '../../domain/writing/project';
import { readWritingInput, type WritingTask } from '../../domain/writing/writingTasks';
import { listJobs } from '../../storage/jobs/jobRepository';
import { cancelJob, retryJob, setJobOvernight, startJob } from '../jobs/jobCommands';
import { trashPage } from '../pages/trash';
import type { UndoOperation } from '../workspace/commitUndoable';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import { readProject, updateProject } from './projectCommands';

const MAX_INSTRUCTION_LENGTH = 500;

/** Keeps a double tap from starting two jobs. */
const getStartMutex = defineWorkspaceService(() => new Mutex());

/** Returns the newest of `jobs` for `task` unless it has finished. Its checkpoints serve the next run of that task. */
export function findUnfinishedJob(jobs: readonly Job[], task: WritingTask): Job | null {
  const job = jobs.find(candidate => isEqual(readWritingInput(candidate)?.task, task));
  return job && (isJobActive(job) || canRetryJob(job)) ? job : null;
}

function assertTaskAllowed(project: Project, jobs: readonly Job[], task: WritingTask): void {
  if (jobs.some(isJobActive)) throw new UserFacingError('This project already has a run. Let it finish or cancel it.');
  if (task.type !== 'outline' && !isOutlineApproved(project)) throw new UserFacingError('Approve the outline first.');
  if (task.type === 'redo' && task.instruction.length > MAX_INSTRUCTION_LENGTH) {
    throw new UserFacingError(`Use up to ${MAX_INSTRUCTION_LENGTH} characters.`);
  }
}

/** Starts `task`, or resumes its cancelled or failed job, and returns the job's id. A project runs one job at a time. */
export function startWritingTask(
  workspace: Workspace,
  projectId: string,
  task: WritingTask,
  { overnight = false }: { overnight?: boolean } = {},
): Promise<string> {
  return getStartMutex(workspace).runExclusive(async () => {
    const project = await readProject(workspace, projectId);
    const { title, pageId } = project;
    const jobs = await listJobs(workspace.database, { type: 'writing', pageId });
    assertTaskAllowed(project, jobs, task);

    const stoppedJob = findUnfinishedJob(jobs, task);
    const jobId = stoppedJob?.id ?? createId();
    await updateProject(workspace, projectId, { jobId, overnight });
    if (stoppedJob) {
      await setJobOvernight(workspace, jobId, overnight);
      await retryJob(workspace, jobId);
    } else {
      await startJob(workspace, { id: jobId, type: 'writing', title, pageId, overnight, input: { projectId, task } });
    }
    return jobId;
  });
}

/** Stops the project's run, and moves its page with the chapters to the trash. */
export async function trashProject(workspace: Workspace, { jobId, pageId }: Project): Promise<UndoOperation> {
  if (jobId) await cancelJob(workspace, jobId);
  return trashPage(workspace, pageId);
}
