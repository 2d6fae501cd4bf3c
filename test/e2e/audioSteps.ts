import { encodeWav } from '../../dev/preview/audio/encodeWav';
import { buildRssFeed, startPodcastHost, type PodcastHost } from '../support/podcastHost';
import { test as aiTest, expect } from './aiFixtures';
import type { Device } from './Device';

export const test = aiTest.extend<{ podcastHost: PodcastHost }>({
  podcastHost: async ({}, provide) => {
    const podcastHost = await startPodcastHost();
    await provide(podcastHost);
    podcastHost.stop();
  },
});

/** Waits until the timer has run for a second and the meter shows the beep of Chromium's fake microphone. */
export async function waitForMicrophoneInput({ page }: Device) {
  await expect(page.getByRole('timer')).toHaveText(/[1-9]/);
  await expect(page.getByRole('meter')).toHaveAttribute('aria-valuenow', /^[1-9]/);
}

export function generateToneWav(durationSec: number) {
  const sampleRate = 8000;
  const samples = Float32Array.from({ length: durationSec * sampleRate }, (_, index) => Math.sin(index / 3) / 2);
  return Buffer.from(encodeWav(samples, sampleRate));
}

/** Publishes a feed whose first episode, "Why sodium is cheap", has a transcript. Returns the feed's address. */
export function publishShow(host: PodcastHost, otherTitles: string[]) {
  const cues = [
    `00:00.000 --> 12:30.000\n<v Ana>Sodium comes from soda ash. ${'It costs a fraction of what lithium does. '.repeat(9)}`,
    '12:30.000 --> 13:00.000\n<v Ben>Hard carbon anodes limit the energy density. Grid storage will adopt them first. Cars will follow later.',
  ];
  const transcriptUrl = host.publishFile('/0.vtt', 'text/vtt', ['WEBVTT', ...cues].join('\n\n'));
  const items = ['Why sodium is cheap', ...otherTitles].map(
    (title, index) => `<title>${title}</title><enclosure url="${host.url}/${index}.mp3" type="audio/mpeg"/>
      <pubDate>${new Date(2026, 11, 18 - 7 * index).toUTCString()}</pubDate>
      <itunes:duration>${780 + 1100 * index}</itunes:duration>
      ${index === 0 ? `<podcast:transcript url="${transcriptUrl}" type="text/vtt"/>` : ''}`,
  );
  return host.publishFile('/feed.xml', 'application/rss+xml', buildRssFeed(items));
}

export async function submitPodcastAddress(device: Device, address: string) {
  await device.getField('Feed or audio address').fill(address);
  await device.pressButton('Continue');
}

export { expect };
