import type { ReactElement } from 'react';
import type { Job } from '../../domain/records/recordTypes';
import { useCompletedSteps } from '../../hooks/jobs/useJobs';
import { StepsCard, type StepItem } from './StepsCard';

/** Lists a job's completed steps and its current one, live. */
export function JobStepsCard({ job, title = 'Steps' }: { job: Job; title?: string }): ReactElement | null {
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
  return steps.length > 0 ? <StepsCard title={title} steps={steps} isInitiallyExpanded={status !== 'done'} /> : null;
}
