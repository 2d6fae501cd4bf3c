import type { ReactElement, ReactNode } from 'react';
import type { Job } from '../../domain/records/recordTypes';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useIsJobStalled } from '../../hooks/jobs/useJobs';
import { getJobRunner } from '../../services/jobs/JobRunner';
import { Banner, Card } from '../common';
import { JobActions } from './JobActions';
import { JobStatusView } from './JobStatusView';

interface JobProgressCardProps {
  job: Job;
  /** Replaces the job's title on the second line. */
  detail?: string;
  /** False when the screen has its own controls for the job. */
  hasActions?: boolean;
  /** Shown above the job's own actions. */
  children?: ReactNode;
}

export function JobProgressCard({ job, detail, hasActions = true, children }: JobProgressCardProps): ReactElement {
  const runOperation = useRunOperation();
  const isStalled = useIsJobStalled(job);
  return (
    <Card>
      <JobStatusView job={job} detail={detail} />
      {isStalled && (
        <Banner
          tone="rose"
          message="Progress can’t be saved. Check that this device has free space."
          action={{ label: 'Retry', onPress: () => runOperation(workspace => getJobRunner(workspace).changeJobs()) }}
        />
      )}
      {children}
      {hasActions && <JobActions job={job} />}
    </Card>
  );
}
