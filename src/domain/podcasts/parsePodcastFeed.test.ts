import { buildRssFeed } from '../../../test/support/podcastHost';
import { parsePodcastFeed } from './parsePodcastFeed';
import { parsePodcastAddress } from './podcastUrls';

const ENCLOSURE = '<enclosure url="https://show.example/1.mp3?a=1&amp;b=2" type="audio/mpeg"/>';

async function parseEpisodes(...items: string[]) {
  return (await parsePodcastFeed(buildRssFeed(items)))?.episodes;
}

it('reads an RSS episode', async () => {
  const episodes = await parseEpisodes(`<title><![CDATA[Cells & <anodes>]]></title>${ENCLOSURE}
    <link>https://show.example/1</link><pubDate>Fri, 08 Jan 2027 10:00:00 +0100</pubDate>
    <itunes:duration>1:01:16</itunes:duration>`);

  expect(episodes).toEqual([
    {
      title: 'Cells & <anodes>',
      showTitle: 'Battery Hour',
      audioUrl: 'https://show.example/1.mp3?a=1&b=2',
      audioMime: 'audio/mpeg',
      pageUrl: 'https://show.example/1',
      publishedAt: '2027-01-08T09:00:00.000Z',
      durationSec: 3676,
      transcripts: [],
    },
  ]);
});

it('reads an Atom enclosure', async () => {
  const feed = await parsePodcastFeed(
    '<feed><entry><link rel="enclosure" href="https://show.example/1.m4a"/></entry></feed>',
  );

  expect(feed?.episodes).toMatchObject([{ audioUrl: 'https://show.example/1.m4a', pageUrl: null }]);
});

it('leaves out items without audio on the web', async () => {
  expect(await parseEpisodes('<title>Text only</title>', '<enclosure url="file:///1.mp3"/>')).toEqual([]);
});

it('prefers a timed transcript and leaves out translations', async () => {
  const episodes = await parseEpisodes(`${ENCLOSURE}
    <podcast:transcript url="https://show.example/1.txt" type="text/plain" language="EN"/>
    <podcast:transcript url="https://show.example/es.vtt" type="text/vtt" language="es"/>
    <podcast:transcript url="https://show.example/1.json" type="application/json"/>`);

  expect(episodes?.[0]?.transcripts.map(({ mime }) => mime)).toEqual(['application/json', 'text/plain']);
});

it('returns null for a web page', async () => {
  expect(await parsePodcastFeed('<!doctype html><html><title>Show</title></html>')).toBeNull();
});

it.each([' show.example/rss?id=1 ', 'feed://show.example/rss?id=1'])('completes the address %j', input => {
  expect(parsePodcastAddress(input)).toBe('https://show.example/rss?id=1');
});

it.each(['', 'battery hour', 'ftp://show.example/rss'])('refuses the address %j', input => {
  expect(() => parsePodcastAddress(input)).toThrow('Enter the web address');
});
