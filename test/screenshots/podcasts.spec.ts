import { enableOnDeviceAi } from '../e2e/aiFixtures';
import { expect, publishShow, submitPodcastAddress, test } from '../e2e/audioSteps';
import { chooseFiles } from '../e2e/documentSteps';
import { buildRssFeed } from '../support/podcastHost';
import { captureReadStates, captureScreenAtAllWidths, captureWhenShown } from './captureScreen';
import { LONG_TITLE, RIGHT_TO_LEFT_TITLE } from './captureTitles';

test('podcast sources', async ({ device, podcastHost }) => {
  await device.openScreen('Podcast');
  await captureWhenShown(device, 'This tool needs AI', 'podcasts/no-ai');
  await enableOnDeviceAi(device);
  await expect(device.getText('No summaries yet')).toBeVisible();
  await captureScreenAtAllWidths(device, 'podcasts/empty');
  await submitPodcastAddress(device, 'battery hour');
  await captureWhenShown(device, 'Enter the web address', 'podcasts/invalid-address');
  await device.setSwitch('Airplane mode', true);
  await submitPodcastAddress(device, `${podcastHost.url}/feed`);
  await captureWhenShown(device, 'reach', 'podcasts/offline');
  await device.setSwitch('Airplane mode', false);

  await submitPodcastAddress(device, podcastHost.publishFile('/about', 'text/html', '<html></html>'));
  await captureWhenShown(device, 'isn’t a podcast feed', 'podcasts/not-a-feed');
  await device.pressButton('Back');
  await submitPodcastAddress(device, `${podcastHost.url}/moved.xml`);
  await captureWhenShown(device, 'Nothing was found', 'podcasts/episodes-error');
  await device.pressButton('Back');
  await submitPodcastAddress(device, podcastHost.publishFile('/news', 'text/xml', buildRssFeed([])));
  await captureWhenShown(device, 'No episodes in this feed', 'podcasts/episodes-empty');
  await device.pressButton('Back');
  await device.page.route('**/slow.xml', () => {});
  await device.openScreen('PodcastEpisodes', { feedUrl: `${podcastHost.url}/slow.xml` });
  await captureWhenShown(device, /^Episodes$/, 'podcasts/episodes-loading');
  await device.pressButton('Back');
  await chooseFiles(device, 'Choose an audio file', {
    name: 'Talk.mp3',
    mimeType: 'audio/mpeg',
    buffer: Buffer.from('text'),
  });
  await captureWhenShown(device, 'can’t read this audio', 'podcasts/unreadable-file');
});

test('podcast summaries', async ({ device, podcastHost }) => {
  await enableOnDeviceAi(device);
  await captureReadStates(device, 'podcasts/summaries', () => device.openScreen('Podcast'));
  await submitPodcastAddress(device, publishShow(podcastHost, ['Recycling at scale', LONG_TITLE, RIGHT_TO_LEFT_TITLE]));
  await expect(device.getText('Recycling at scale')).toBeVisible();
  await captureScreenAtAllWidths(device, 'podcasts/episodes');
  await device.getField('Search episodes').fill('fusion');
  await captureWhenShown(device, 'No episodes match', 'podcasts/episodes-no-match');
  await device.getField('Search episodes').clear();
  await device.pressButton('Why sodium is cheap');
  await captureWhenShown(device, 'published transcript', 'podcasts/episodes-confirm');
  await device.setSwitch('Slow AI', true);
  await device.pressButton('Summarize');
  await captureWhenShown(device, 'Finding chapters', 'podcasts/working');
  await device.setSwitch('Slow AI', false);
  await device.pressButton('Open page');
  await captureWhenShown(device, 'Key points', 'podcasts/page');

  await device.openScreen('Podcast');
  await submitPodcastAddress(device, `${podcastHost.url}/Grid-storage.mp3`);
  await captureWhenShown(device, 'Nothing was found', 'podcasts/failed');
  await device.pressButton('Back');
  await expect(device.getText('Past summaries')).toBeVisible();
  await captureScreenAtAllWidths(device, 'podcasts/summaries');
});
