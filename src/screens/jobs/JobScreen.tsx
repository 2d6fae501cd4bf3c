import type { ReactElement } from 'react';
import { Button, EmptyState, ListGroup, ListRow, QueryBoundary, Screen } from '../../components/common';
import { JobProgressCard } from '../../components/jobs/JobProgressCard';
import { JobStepsCard } from '../../components/jobs/JobStepsCard';
import { jobTypes } from '../../constants/jobTypes';
import { formatRelativeTime } from '../../domain/dates/formatDates';
import { isJobActive } from '../../domain/jobs/jobStatus';
import type { Job } from '../../domain/records/recordTypes';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useJob } from '../../hooks/jobs/useJobs';
import { goBack } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import { removeJob, setJobOvernight } from '../../services/jobs/jobCommands';

function JobDetails({ job }: { job: Job }): ReactElement {
  const runOperation = useRunOperation();
  return (
    <>
      <JobProgressCard job={job} />
      {job.status === 'waiting' && (
        <Button
          icon="play"
          label="Run now"
          onPress={() => runOperation(workspace => setJobOvernight(workspace, job.id, false))}
        />
      )}
      <JobStepsCard job={job} />
      {job.status === 'running' && (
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
    <Screen
      title={job ? jobTypes[job.type].label : 'Job'}
      subtitle={job?.createdAt ? formatRelativeTime(job.createdAt) : undefined}
    >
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
