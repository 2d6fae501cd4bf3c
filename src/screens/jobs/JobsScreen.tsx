import { useState, type ReactElement } from 'react';
import { CardList, EmptyState, QueryBoundary, Screen, SegmentedControl } from '../../components/common';
import { JobRow } from '../../components/jobs/JobRow';
import { isJobActive } from '../../domain/jobs/jobStatus';
import type { Job } from '../../domain/records/recordTypes';
import { useJobs } from '../../hooks/jobs/useJobs';
import { openScreen } from '../../navigation/navigator';

const tabs = [
  { value: 'all', label: 'All' },
  { value: 'active', label: 'Running' },
  { value: 'failed', label: 'Failed' },
] as const;

type TabName = (typeof tabs)[number]['value'];

const tabFilters: Record<TabName, { includesJob(job: Job): boolean; emptyTitle: string }> = {
  all: { includesJob: () => true, emptyTitle: 'No jobs yet' },
  active: { includesJob: isJobActive, emptyTitle: 'Nothing is running' },
  failed: { includesJob: job => job.status === 'failed', emptyTitle: 'Nothing has failed' },
};

export function JobsScreen(): ReactElement {
  const jobsQuery = useJobs();
  const [tabName, setTabName] = useState<TabName>('all');
  const { includesJob, emptyTitle } = tabFilters[tabName];

  return (
    <Screen title="Jobs" isScrollable={false}>
      <SegmentedControl<TabName> options={tabs} value={tabName} onChange={setTabName} />
      <QueryBoundary query={jobsQuery}>
        {jobs =>
          jobs.some(includesJob) ? (
            <CardList items={jobs.filter(includesJob)} getKey={job => job.id} renderRow={job => <JobRow job={job} />} />
          ) : (
            <EmptyState
              title={emptyTitle}
              message="Start a summary, some research or a writing run, and follow its progress here."
              action={{ label: 'Summarize a page', onPress: () => openScreen('Summarizer') }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
