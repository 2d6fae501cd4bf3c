import { z } from 'zod';

export const episodeSchema = z.object({
  title: z.string(),
  showTitle: z.string(),
  audioUrl: z.string(),
  /** Empty when the feed or the server declares none. */
  audioMime: z.string(),
  pageUrl: z.string().nullable(),
  publishedAt: z.string().nullable(),
  durationSec: z.number().nullable(),
  /** Published transcripts, the most precise format first. */
  transcripts: z.array(z.object({ url: z.string(), mime: z.string() })),
});

export type Episode = z.infer<typeof episodeSchema>;

export interface PodcastFeed {
  title: string;
  episodes: Episode[];
}

export const podcastSourceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('file'), mediaId: z.string() }),
  z.object({ type: z.literal('episode'), episode: episodeSchema }),
]);

export type PodcastSource = z.infer<typeof podcastSourceSchema>;

export const podcastSummarySchema = z.object({ summary: z.string(), keyPoints: z.array(z.string()) });

export const proposedChaptersSchema = z.object({
  chapters: z.array(z.object({ title: z.string(), lineNumber: z.number() })),
});
