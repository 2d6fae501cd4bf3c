import type { ReactElement } from 'react';
import type { Job } from '../../domain/records/recordTypes';
import { Card } from '../common';
import { JobActions } from './JobActions';
import { JobStatusView } from './JobStatusView';

interface JobProgressCardProps {
  job: Job;
  /** Replaces the job's title on the second line. */
  detail?: string;
  /** False when the screen has its own controls for the job. */
  hasActions?: boolean;
}

export function JobProgressCard({ job, detail, hasActions = true }: JobProgressCardProps): ReactElement {
  return (
    <Card>
      <JobStatusView job={job} detail={detail} />
      {hasActions && <JobActions job={job} />}
    </Card>
  );
}
