import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { Preference } from '../../storage/preferences';
import { usePreference } from '../core/usePreference';

interface RecentShow {
  title: string;
  feedUrl: string;
}

const MAX_RECENT_SHOW_COUNT = 4;

const recentShowsPreference: Preference<RecentShow[]> = {
  key: 'recentPodcastShows',
  schema: z.array(z.object({ title: z.string(), feedUrl: z.string() })),
  defaultValue: [],
};

/** The feeds that the user last summarized an episode from on this device, newest first. */
export function useRecentShows(): { shows: RecentShow[]; rememberShow(show: RecentShow): void } {
  const { value: shows, setValue } = usePreference(recentShowsPreference);
  return {
    shows,
    rememberShow: show => setValue(uniqBy([show, ...shows], ({ feedUrl }) => feedUrl).slice(0, MAX_RECENT_SHOW_COUNT)),
  };
}
