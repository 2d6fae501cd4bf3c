import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RequireAiSource } from '../../components/ai/SetUpAi';
import { TranscriptionJobCard } from '../../components/audio/TranscriptionJobCard';
import { Banner, CardList, EmptyState, GroupLabel, QueryBoundary, Screen } from '../../components/common';
import { JobResultRow } from '../../components/jobs/JobRow';
import { PodcastSourceForm } from '../../components/podcasts/PodcastSourceForm';
import { RecentShowsGroup } from '../../components/podcasts/RecentShowsGroup';
import { spacing } from '../../constants/theme';
import { useIsConnected } from '../../hooks/core/useIsConnected';
import { useJobs } from '../../hooks/jobs/useJobs';

const TOOL_DESCRIPTION = 'Turn an episode into a page with its summary, key points and timed chapters.';

export function PodcastScreen(): ReactElement {
  const isConnected = useIsConnected();
  const jobsQuery = useJobs({ type: 'podcast' });
  const [latestJob] = jobsQuery.data ?? [];
  const unfinishedJob = latestJob?.status === 'done' ? undefined : latestJob;
  const earlierJobs = jobsQuery.data?.filter(job => job !== unfinishedJob) ?? [];

  const header = (
    <View style={styles.header}>
      {!isConnected && <Banner icon="cloud-off-outline" message="You’re offline. Feeds and links need a connection." />}
      <PodcastSourceForm />
      {unfinishedJob && (
        <View style={styles.job}>
          <GroupLabel>{unfinishedJob.title}</GroupLabel>
          <TranscriptionJobCard job={unfinishedJob} detail="The summary is saved as a page." />
        </View>
      )}
      <RecentShowsGroup />
      {(jobsQuery.isPending || earlierJobs.length > 0) && <GroupLabel>Past summaries</GroupLabel>}
    </View>
  );

  return (
    <Screen title="Podcast Summarizer" isScrollable={false}>
      <RequireAiSource message={TOOL_DESCRIPTION}>
        <CardList
          items={earlierJobs}
          getKey={job => job.id}
          renderRow={job => <JobResultRow job={job} />}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <QueryBoundary
              query={jobsQuery}
              emptyState={<EmptyState title="No summaries yet" message={TOOL_DESCRIPTION} />}
            >
              {() => null}
            </QueryBoundary>
          }
        />
      </RequireAiSource>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
  job: { gap: spacing.sm },
});
