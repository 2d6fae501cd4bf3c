import type { ReactElement } from 'react';
import { EmptyState, ListGroup, ListRow, QueryBoundary, Screen } from '../../components/common';
import { JobProgressCard } from '../../components/jobs/JobProgressCard';
import { JobStepsCard } from '../../components/jobs/JobStepsCard';
import { jobTypes } from '../../constants/jobTypes';
import { formatRelativeTime } from '../../domain/dates/formatDates';
import { isJobActive } from '../../domain/jobs/jobStatus';
import type { Job } from '../../domain/records/recordTypes';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useIsJobStalled, useJob } from '../../hooks/jobs/useJobs';
import { goBack } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import { removeJob } from '../../services/jobs/jobCommands';

function JobDetails({ job }: { job: Job }): ReactElement {
  const runOperation = useRunOperation();
  const isStalled = useIsJobStalled(job);
  return (
    <>
      <JobProgressCard job={job} detail={formatRelativeTime(job.updatedAt)} />
      <JobStepsCard job={job} />
      {job.status === 'waiting' && (
        <EmptyState title="Set for tonight" message="It runs while its device is plugged in and on Wi-Fi." />
      )}
      {job.status === 'running' && !isStalled && (
        <EmptyState title="On it" message="You can leave this screen. Every finished step is saved." />
      )}
      {!isJobActive(job) && (
        <ListGroup footnote="Pages that this job wrote stay in your notebook.">
          <ListRow
            isDestructive
            icon="trash-can-outline"
            title="Remove from jobs"
            onPress={() => runOperation(workspace => removeJob(workspace, job.id).then(goBack))}
          />
        </ListGroup>
      )}
    </>
  );
}

export function JobScreen({ route }: RouteProps<'Job'>): ReactElement {
  const jobQuery = useJob(route.params.jobId);
  const job = jobQuery.data;

  return (
    <Screen title={job?.title ?? 'Job'} subtitle={job ? jobTypes[job.type].label : undefined}>
      <QueryBoundary query={jobQuery}>
        {loadedJob =>
          loadedJob ? (
            <JobDetails job={loadedJob} />
          ) : (
            <EmptyState
              icon="progress-close"
              tone="neutral"
              title="This job was removed"
              message="Pages that it wrote are still in your notebook."
              action={{ label: 'Go back', onPress: goBack }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
