import type { ReactElement } from 'react';
import { usePlatform } from '../../context/ServicesContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { isJobActive } from '../../domain/jobs/jobStatus';
import type { Job } from '../../domain/records/recordTypes';
import { formatCount } from '../../domain/text/formatCount';
import { countWrittenChapters } from '../../domain/writing/project';
import { readWritingInput } from '../../domain/writing/writingTasks';
import { useObservable } from '../../hooks/core/useObservable';
import type { ProjectDetail } from '../../services/writing/readProjectDetail';
import { ListGroup, ListRow, type ListRowProps } from '../common';
import { JobProgressCard } from '../jobs/JobProgressCard';
import { OvernightAccessBanner } from './OvernightAccessBanner';

const taskLabels = {
  outline: 'From your brief and notes.',
  edit: 'Nothing changes until you accept it.',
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

function RunStatus({ detail, job }: { detail: ProjectDetail; job: Job }): ReactElement {
  const isOwnJob = job.deviceId === useWorkspace().deviceId;
  const isPluggedIn = useObservable(usePlatform().power, state => state.isPluggedIn);
  const waitingCondition = isOwnJob && isPluggedIn ? 'when you’re on Wi-Fi' : 'when you plug in';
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

function getNextStep({ project, proposal, suggestionCount }: ProjectDetail): ListRowProps | null {
  if (proposal) {
    const title = proposal.type === 'outline' ? 'A new outline is ready' : 'A new version of a chapter is ready';
    return { icon: 'creation-outline', title, subtitle: 'Nothing changes until you accept it.' };
  }
  if (project.stage === 'done') {
    return {
      icon: 'check',
      tone: 'green',
      title: 'Finished',
      subtitle: 'Open any chapter to keep editing.',
    };
  }
  if (project.stage !== 'editing') return null;
  return suggestionCount > 0
    ? { icon: 'spellcheck', title: 'The editing pass is ready', subtitle: 'Nothing changes until you accept it.' }
    : {
        icon: 'spellcheck',
        title: 'Next: the editing pass',
        subtitle: 'You accept or reject each change.',
      };
}

/** The project's run, or what it needs from the user next. */
export function ProjectStatus({ detail }: { detail: ProjectDetail }): ReactElement | null {
  const { job } = detail;
  if (job && (isJobActive(job) || job.status === 'failed')) return <RunStatus detail={detail} job={job} />;
  const nextStep = getNextStep(detail);
  return (
    nextStep && (
      <ListGroup>
        <ListRow tone="violet" {...nextStep} />
      </ListGroup>
    )
  );
}
