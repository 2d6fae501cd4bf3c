import axios from 'axios';
import { UserFacingError } from '../../domain/errors';
import { removeFileExtension } from '../../domain/media/fileNames';
import { getMediaKind, getMediaMime } from '../../domain/media/mediaTypes';
import { parsePodcastFeed } from '../../domain/podcasts/parsePodcastFeed';
import type { Episode, PodcastFeed } from '../../domain/podcasts/podcastTypes';
import { getHostName } from '../../domain/text/getHostName';
import type { Workspace } from '../workspace/Workspace';
import { fetchPodcastText } from './fetchPodcastText';

const HEAD_TIMEOUT_MS = 15_000;

export function getUrlFileName(url: string): string {
  return new URL(url).pathname.split('/').at(-1) ?? '';
}

async function fetchMime(url: string, signal: AbortSignal): Promise<string> {
  const response = await axios.head(url, { signal, timeout: HEAD_TIMEOUT_MS, validateStatus: null }).catch(() => {
    throw new UserFacingError('Can’t reach that address. Check its spelling and your connection.');
  });
  return String(response.headers['content-type'] ?? '').replace(/;.*/, '');
}

/** Returns the episode at `url` when its extension or its media type is audio, and otherwise null. */
export async function findAudioEpisode({ closeSignal }: Workspace, url: string): Promise<Episode | null> {
  const name = getUrlFileName(url);
  const audioMime = getMediaMime({ name, mime: '' }) || (await fetchMime(url, closeSignal));
  if (getMediaKind({ name, mime: audioMime }) !== 'audio') return null;

  const showTitle = getHostName(url);
  const title = removeFileExtension(name).replace(/(%20|[-_+])+/g, ' ') || showTitle;
  return {
    title,
    showTitle,
    audioUrl: url,
    audioMime,
    pageUrl: null,
    publishedAt: null,
    durationSec: null,
    transcripts: [],
  };
}

/** Returns null when the document at `url` is not a feed. */
export async function fetchPodcastFeed(
  workspace: Workspace,
  url: string,
  signal: AbortSignal,
): Promise<PodcastFeed | null> {
  return parsePodcastFeed(await fetchPodcastText(workspace, url, signal));
}
