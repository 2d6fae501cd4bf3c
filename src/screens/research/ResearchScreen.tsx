import type { ReactElement } from 'react';
import { RequireAiSource } from '../../components/ai/SetUpAi';
import { ListGroup, Screen } from '../../components/common';
import { JobRow } from '../../components/jobs/JobRow';
import { ResearchForm } from '../../components/research/ResearchForm';
import { useJobs } from '../../hooks/jobs/useJobs';
import { openScreen } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';

const MAX_RECENT_JOBS = 10;

export function ResearchScreen({ route }: RouteProps<'Research'>): ReactElement {
  const { data: jobs = [] } = useJobs({ type: 'research', limit: MAX_RECENT_JOBS });

  return (
    <Screen title="Research" subtitle="Reads the web and writes a cited report.">
      <RequireAiSource message="It reads web pages and writes a report that cites them.">
        <ResearchForm initialQuestion={route.params?.question ?? ''} />
      </RequireAiSource>
      {jobs.length > 0 && (
        <ListGroup label="Recent">
          {jobs.map(job => (
            <JobRow key={job.id} job={job} onPress={() => openScreen('ResearchRun', { jobId: job.id })} />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
