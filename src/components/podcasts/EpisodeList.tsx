import { useState, type ReactElement } from 'react';
import { formatDuration } from '../../domain/audio/timeRanges';
import { formatRelativeTime } from '../../domain/dates/formatDates';
import type { Episode } from '../../domain/podcasts/podcastTypes';
import { Badge, CardList, EmptyState, ListRow, SearchField } from '../common';

interface EpisodeListProps {
  episodes: readonly Episode[];
  onSelect(episode: Episode): void;
}

const DIVIDER_INSET = 14;

function describeEpisode({ publishedAt, durationSec }: Episode): string {
  return [publishedAt && formatRelativeTime(publishedAt), durationSec && formatDuration(durationSec)]
    .filter(Boolean)
    .join(' · ');
}

export function EpisodeList({ episodes, onSelect }: EpisodeListProps): ReactElement {
  const [query, setQuery] = useState('');
  const matchingEpisodes = episodes.filter(({ title }) => title.toLowerCase().includes(query.trim().toLowerCase()));

  return (
    <>
      <SearchField placeholder="Search episodes" value={query} onChangeText={setQuery} />
      <CardList
        items={matchingEpisodes}
        getKey={episode => episode.audioUrl}
        dividerInset={DIVIDER_INSET}
        renderRow={episode => (
          <ListRow
            title={episode.title}
            subtitle={describeEpisode(episode)}
            trailing={episode.transcripts.length > 0 && <Badge tone="green" label="Transcript" />}
            onPress={() => onSelect(episode)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            tone="neutral"
            title="No episodes match"
            message="Try another word from the title."
          />
        }
      />
    </>
  );
}
