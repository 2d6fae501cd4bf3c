import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnfiledVoiceNotesCard } from '../../components/audio/UnfiledVoiceNotesCard';
import { DestinationScreen, QueryBoundary } from '../../components/common';
import { CaptureBar } from '../../components/home/CaptureBar';
import { HomeEmptyState } from '../../components/home/HomeEmptyState';
import { HomeGreeting } from '../../components/home/HomeGreeting';
import { HomeSkeleton } from '../../components/home/HomeSkeleton';
import { RecentPagesSection } from '../../components/home/RecentPagesSection';
import { TodaySection } from '../../components/home/TodaySection';
import { RunningJobsSection } from '../../components/jobs/RunningJobsSection';
import { SearchButton } from '../../components/search/SearchButton';
import { RunningTimerCard } from '../../components/surfaces/RunningTimerCard';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { spacing } from '../../constants/theme';
import { formatCalendarDay } from '../../domain/dates/formatDates';
import { useCurrentTime } from '../../hooks/core/useCurrentTime';
import { useLayout } from '../../hooks/core/useLayout';
import { useRecentPages } from '../../hooks/pages/usePageQueries';
import { useDayEvents } from '../../hooks/surfaces/useDayEvents';
import { useIsAwaitingFirstPull } from '../../hooks/sync/useSyncStatus';

export function HomeScreen(): ReactElement {
  const nowMs = useCurrentTime();
  const { hasFixedSidebar } = useLayout();
  const recentPagesQuery = useRecentPages();
  const isAwaitingFirstPull = useIsAwaitingFirstPull();
  const hasEvents = useDayEvents(formatCalendarDay(nowMs)).length > 0;
  const emptyState = (
    <>
      {hasEvents && <TodaySection nowMs={nowMs} />}
      <HomeEmptyState />
    </>
  );

  return (
    <DestinationScreen
      actions={
        !hasFixedSidebar && (
          <>
            <SyncIndicator />
            <SearchButton />
          </>
        )
      }
      footer={<CaptureBar />}
    >
      <View style={styles.sections}>
        <HomeGreeting nowMs={nowMs} hasMascot={Boolean(recentPagesQuery.data?.length)} />
        <SyncBanner />
        <RunningTimerCard />
        <UnfiledVoiceNotesCard />
        <QueryBoundary
          query={recentPagesQuery}
          loadingState={<HomeSkeleton />}
          emptyState={isAwaitingFirstPull ? <HomeSkeleton /> : emptyState}
        >
          {recentPages => (
            <>
              <RecentPagesSection pages={recentPages} nowMs={nowMs} />
              <TodaySection nowMs={nowMs} />
            </>
          )}
        </QueryBoundary>
        <RunningJobsSection />
      </View>
    </DestinationScreen>
  );
}

const styles = StyleSheet.create({
  sections: { flexGrow: 1, gap: spacing.sm },
});
