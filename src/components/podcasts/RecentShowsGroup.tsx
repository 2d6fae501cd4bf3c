import type { ReactElement } from 'react';
import { useRecentShows } from '../../hooks/audio/useRecentShows';
import { openScreen } from '../../navigation/navigator';
import { ListGroup, ListRow } from '../common';

export function RecentShowsGroup(): ReactElement | null {
  const { shows } = useRecentShows();
  if (shows.length === 0) return null;
  return (
    <ListGroup label="Recent shows">
      {shows.map(({ title, feedUrl }) => (
        <ListRow
          key={feedUrl}
          icon="rss"
          tone="amber"
          title={title}
          onPress={() => openScreen('PodcastEpisodes', { feedUrl })}
        />
      ))}
    </ListGroup>
  );
}
