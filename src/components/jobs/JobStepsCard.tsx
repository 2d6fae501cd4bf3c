import type { ReactElement } from 'react';
import type { Job } from '../../domain/records/recordTypes';
import { useCompletedSteps } from '../../hooks/jobs/useJobs';
import { StepsCard, type StepItem } from './StepsCard';

interface JobStepsCardProps {
  job: Job;
  isInitiallyExpanded?: boolean;
}

/** Lists a job's completed steps and its current one, live. */
export function JobStepsCard({
  job,
  isInitiallyExpanded = job.status !== 'done',
}: JobStepsCardProps): ReactElement | null {
  const { data: completedSteps = [] } = useCompletedSteps(job.id);
  const { status, stepLabel } = job;
  const steps: StepItem[] = completedSteps.map(({ id, label }) => ({ key: id, label, status: 'done' }));
  if (stepLabel !== null && stepLabel !== steps.at(-1)?.label) {
    steps.push({
      key: job.id,
      label: stepLabel,
      status: status === 'running' || status === 'failed' ? status : 'paused',
    });
  }
  return steps.length > 0 ? <StepsCard title="Steps" steps={steps} isInitiallyExpanded={isInitiallyExpanded} /> : null;
}
