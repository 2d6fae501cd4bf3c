import dayjs from 'dayjs';
import { compact, delay, sortBy, uniqBy } from 'es-toolkit';
import { DomHandler, DomUtils, Parser } from 'htmlparser2';
import { parseTimestamp } from '../audio/timeRanges';
import { collapseWhitespace } from '../text/collapseWhitespace';
import { transcriptMimes } from './parseTranscript';
import type { Episode, PodcastFeed } from './podcastTypes';
import { readWebUrl } from './podcastUrls';

type XmlElement = ReturnType<typeof DomUtils.getElementsByTagName>[number];
type XmlParent = Pick<XmlElement, 'children'>;

/** A long-running show's feed has several megabytes, so parsing yields to the interface after this many characters. */
const SLICE_LENGTH = 64_000;

async function parseXml(xml: string): Promise<XmlParent> {
  const handler = new DomHandler(null, { xmlMode: true });
  const parser = new Parser(handler, { xmlMode: true });
  for (let offset = 0; offset < xml.length; offset += SLICE_LENGTH) {
    parser.write(xml.slice(offset, offset + SLICE_LENGTH));
    await delay(0);
  }
  parser.end();
  return handler.root;
}

function listChildren(parent: XmlParent, ...tagNames: string[]): XmlElement[] {
  return tagNames.flatMap(tagName => DomUtils.getElementsByTagName(tagName, parent.children, false));
}

function readText(parent: XmlParent, ...tagNames: string[]): string {
  return collapseWhitespace(DomUtils.textContent(listChildren(parent, ...tagNames).slice(0, 1)));
}

function listTranscripts(item: XmlElement, feedLanguage: string): Episode['transcripts'] {
  const transcripts = listChildren(item, 'podcast:transcript').flatMap(({ attribs }) => {
    const { type: mime = '', language = feedLanguage } = attribs;
    const url = readWebUrl(attribs.url);
    const isTranslation = !language.toLowerCase().startsWith(feedLanguage.slice(0, 2));
    return url && transcriptMimes.includes(mime) && !isTranslation ? [{ url, mime }] : [];
  });
  return sortBy(transcripts, [({ mime }) => transcriptMimes.indexOf(mime)]);
}

function readEpisode(item: XmlElement, showTitle: string, feedLanguage: string): Episode | null {
  const links = listChildren(item, 'link').map(link => link.attribs);
  const enclosure = listChildren(item, 'enclosure')[0]?.attribs ?? links.find(({ rel }) => rel === 'enclosure');
  const audioUrl = readWebUrl(enclosure?.url ?? enclosure?.href);
  const audioMime = enclosure?.type ?? '';
  if (!audioUrl || audioMime.startsWith('image/')) return null;

  const publishedAt = dayjs(new Date(readText(item, 'pubDate', 'published', 'updated')));
  return {
    title: readText(item, 'title') || 'Untitled episode',
    showTitle,
    audioUrl,
    audioMime,
    pageUrl: readWebUrl(readText(item, 'link') || links.find(({ rel = 'alternate' }) => rel === 'alternate')?.href),
    publishedAt: publishedAt.isValid() ? publishedAt.toISOString() : null,
    durationSec: parseTimestamp(readText(item, 'itunes:duration')) || null,
    transcripts: listTranscripts(item, feedLanguage),
  };
}

/** Parses RSS or Atom, leaving out items without audio. Returns null when `xml` is not a feed. */
export async function parsePodcastFeed(xml: string): Promise<PodcastFeed | null> {
  const [root] = listChildren(await parseXml(xml), 'rss', 'feed', 'rdf:RDF');
  if (!root) return null;
  const [channel = root] = listChildren(root, 'channel');
  const title = readText(channel, 'title') || 'Untitled podcast';
  const language = readText(channel, 'language').toLowerCase();
  const episodes = listChildren(channel, 'item', 'entry').map(item => readEpisode(item, title, language));
  return { title, episodes: uniqBy(compact(episodes), episode => episode.audioUrl) };
}
