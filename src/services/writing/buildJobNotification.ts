import { jobTypes } from '../../constants/jobTypes';
import type { Job } from '../../domain/records/recordTypes';
import { buildAppUrl, type AppLink } from '../../domain/surfaces/appLinks';
import { readWritingInput, type WritingTask } from '../../domain/writing/writingTasks';
import type { LocalNotification } from '../../platform/surfacesPlatform';

const completionMessages: Record<WritingTask['type'], string> = {
  outline: 'The outline is ready for you to review.',
  draft: 'All chapters are written.',
  edit: 'The editing pass is finished.',
  redo: 'A new version of the chapter is ready for you to review.',
};

function describeResult(job: Job): { message: string; link: AppLink } {
  const input = readWritingInput(job);
  if (input)
    return { message: completionMessages[input.task.type], link: { type: 'writing', projectId: input.projectId } };
  return job.resultPageId
    ? { message: 'Your report is ready.', link: { type: 'page', pageId: job.resultPageId } }
    : { message: 'No sources were found.', link: { type: 'jobs' } };
}

/** `job` is a writing or research job that is done or has failed. */
export function buildJobNotification(job: Job): LocalNotification {
  const { message, link } = describeResult(job);
  const body = job.status === 'failed' ? `${jobTypes[job.type].label} stopped. ${job.error}` : message;
  return { id: `job-${job.id}`, title: job.title, body, url: buildAppUrl(link) };
}
