import type { ReactElement } from 'react';
import { usePlatform } from '../../context/ServicesContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { isJobActive } from '../../domain/jobs/jobStatus';
import type { Job } from '../../domain/records/recordTypes';
import { formatCount } from '../../domain/text/formatCount';
import { countWrittenChapters, type WritingStage } from '../../domain/writing/project';
import { readWritingInput } from '../../domain/writing/writingTasks';
import { useObservable } from '../../hooks/core/useObservable';
import type { ProjectDetail } from '../../services/writing/readProjectDetail';
import { ListGroup, ListRow, type ListRowProps } from '../common';
import { JobProgressCard } from '../jobs/JobProgressCard';
import { OvernightAccessBanner } from './OvernightAccessBanner';

const ACCEPT_NOTE = 'Nothing changes until you accept it.';

const taskLabels = {
  outline: 'From your brief and notes.',
  edit: ACCEPT_NOTE,
  redo: 'Your text stays until you accept the new version.',
};

function describeRun({ project, chapters }: ProjectDetail, job: Job, waitingCondition: string): string {
  const taskType = readWritingInput(job)?.task.type ?? 'draft';
  if (job.status !== 'waiting') {
    const progress = `${countWrittenChapters(project)} of ${formatCount(chapters.length, 'chapter')} written`;
    return taskType === 'draft' ? progress : taskLabels[taskType];
  }
  if (taskType !== 'draft') return `The editing pass starts ${waitingCondition}.`;
  const nextIndex = chapters.findIndex(({ status }) => status === 'unwritten');
  return `${nextIndex > 0 ? `Continues from chapter ${nextIndex + 1}` : 'Starts'} ${waitingCondition}.`;
}

function describeCondition(isPluggedIn: boolean, isWifi: boolean): string {
  if (isPluggedIn) return 'when you’re on Wi-Fi';
  return isWifi ? 'when you plug in' : 'when you plug in on Wi-Fi';
}

function RunStatus({ detail, job }: { detail: ProjectDetail; job: Job }): ReactElement {
  const isOwnJob = job.deviceId === useWorkspace().deviceId;
  const isPluggedIn = useObservable(usePlatform().power, state => state.isPluggedIn);
  const isWifi = useObservable(usePlatform().network, state => state.isWifi);
  const waitingCondition = isOwnJob ? describeCondition(isPluggedIn, isWifi) : 'when it’s charging on Wi-Fi';
  return (
    <>
      <JobProgressCard
        job={job}
        detail={describeRun(detail, job, waitingCondition)}
        hasActions={job.status === 'failed'}
      />
      {isOwnJob && job.overnight && isJobActive(job) && <OvernightAccessBanner />}
    </>
  );
}

const nextSteps: Record<WritingStage, ListRowProps> = {
  brief: { icon: 'format-list-numbered', title: 'Next: the outline', subtitle: 'Have it planned, or write your own.' },
  outline: { icon: 'format-list-checks', title: 'Check the outline', subtitle: 'Edit or reorder it, then approve.' },
  drafting: { icon: 'feather', title: 'Next: the drafts', subtitle: 'Overnight waits for a charger and Wi-Fi.' },
  editing: { icon: 'spellcheck', title: 'Next: the editing pass', subtitle: 'You accept or reject each change.' },
  done: { icon: 'check', tone: 'green', title: 'Finished', subtitle: 'Open any chapter to keep editing.' },
};

function getNextStep({ project, proposal, suggestionCount }: ProjectDetail): ListRowProps {
  if (proposal) {
    const title = proposal.type === 'outline' ? 'A new outline is ready' : 'A new version of a chapter is ready';
    return { icon: 'creation-outline', title, subtitle: ACCEPT_NOTE };
  }
  if (project.stage === 'editing' && suggestionCount > 0) {
    return { icon: 'spellcheck', title: 'The editing pass is ready', subtitle: ACCEPT_NOTE };
  }
  return nextSteps[project.stage];
}

/** The project's run, or what it needs from the user next. */
export function ProjectStatus({ detail }: { detail: ProjectDetail }): ReactElement {
  const { job } = detail;
  if (job && (isJobActive(job) || job.status === 'failed')) return <RunStatus detail={detail} job={job} />;
  return (
    <ListGroup>
      <ListRow tone="violet" {...getNextStep(detail)} />
    </ListGroup>
  );
}
