import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet, EmptyState, QueryBoundary, Screen } from '../../components/common';
import { EpisodeList } from '../../components/podcasts/EpisodeList';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { Episode } from '../../domain/podcasts/podcastTypes';
import { formatCount } from '../../domain/text/formatCount';
import { getHostName } from '../../domain/text/getHostName';
import { useRecentShows } from '../../hooks/audio/useRecentShows';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { goBack, openScreen } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import { fetchPodcastFeed } from '../../services/podcasts/podcastAddresses';
import { startEpisodeSummary } from '../../services/podcasts/startPodcastSummary';

const EMPTY_FEED_TEXTS = {
  title: 'No episodes in this feed',
  message: 'None of its entries has audio. It may be a news or blog feed.',
};
const NOT_A_FEED_TEXTS = {
  title: 'This isn’t a podcast feed',
  message: 'Look for “RSS” on the show’s website. Links to Apple Podcasts and Spotify aren’t feeds.',
};

function describeWork({ transcripts }: Episode): string {
  return transcripts.length > 0
    ? 'Sheaf will read the published transcript, and download the audio only if that can’t be read.'
    : 'This episode has no published transcript, so Sheaf will download and transcribe its audio. That’s best done on Wi-Fi.';
}

export function PodcastEpisodesScreen({ route }: RouteProps<'PodcastEpisodes'>): ReactElement {
  const { feedUrl } = route.params;
  const workspace = useWorkspace();
  const runOperation = useRunOperation();
  const { rememberShow } = useRecentShows();
  const [selectedEpisode, setSelectedEpisode] = useState<Episode | null>(null);
  const feedQuery = useQuery({
    queryKey: ['podcastFeed', feedUrl],
    queryFn: ({ signal }) => fetchPodcastFeed(workspace, feedUrl, signal),
  });
  const feed = feedQuery.data;

  function summarizeEpisode(episode: Episode): void {
    rememberShow({ title: episode.showTitle, feedUrl });
    runOperation(async () => openScreen('Job', { jobId: await startEpisodeSummary(workspace, episode) }));
  }

  return (
    <Screen
      titleStyle="inline"
      title={feed?.title ?? 'Episodes'}
      subtitle={feed ? formatCount(feed.episodes.length, 'episode') : getHostName(feedUrl)}
      isScrollable={false}
    >
      <QueryBoundary query={feedQuery}>
        {() =>
          feed?.episodes.length ? (
            <EpisodeList episodes={feed.episodes} onSelect={setSelectedEpisode} />
          ) : (
            <EmptyState
              {...(feed ? EMPTY_FEED_TEXTS : NOT_A_FEED_TEXTS)}
              icon="podcast"
              tone="amber"
              action={{ label: 'Try another address', onPress: goBack }}
            />
          )
        }
      </QueryBoundary>
      {selectedEpisode && (
        <ConfirmSheet
          title={selectedEpisode.title}
          message={describeWork(selectedEpisode)}
          confirmLabel="Summarize"
          onConfirm={() => summarizeEpisode(selectedEpisode)}
          onClose={() => setSelectedEpisode(null)}
        />
      )}
    </Screen>
  );
}
