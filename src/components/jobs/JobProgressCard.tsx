import type { ReactElement, ReactNode } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { isJobActive } from '../../domain/jobs/jobStatus';
import type { Job } from '../../domain/records/recordTypes';
import { useObservable } from '../../hooks/core/useObservable';
import { useRunOperation } from '../../hooks/core/useRunOperation';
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
  const workspace = useWorkspace();
  const runOperation = useRunOperation();
  const runner = getJobRunner(workspace);
  const isStalled =
    useObservable(runner.isStalled, state => state) && isJobActive(job) && job.deviceId === workspace.deviceId;

  return (
    <Card>
      <JobStatusView job={job} detail={detail} />
      {isStalled && (
        <Banner
          tone="rose"
          message="Progress can’t be saved. Check that this device has free space."
          action={{ label: 'Retry', onPress: () => runOperation(() => runner.changeJobs()) }}
        />
      )}
      {children}
      {hasActions && <JobActions job={job} />}
    </Card>
  );
}
