import { formatFakeAudio } from '../../../test/fakes/audio/createFakeAudioPlatform';
import { enableFakeAi, waitForJob } from '../../../test/support/ai';
import { addCleanup } from '../../../test/support/cleanup';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { buildRssFeed, startPodcastHost, type PodcastHost } from '../../../test/support/podcastHost';
import { readBlockTexts } from '../../../test/support/records';
import { AiError } from '../../agent/AiError';
import { podcastChaptersPrompt, podcastSummaryPrompt } from '../../agent/prompts/audioPrompts';
import { listRootPages } from '../../storage/pages/pageTreeRepository';
import { retryJob } from '../jobs/jobCommands';
import { getPodcastDirectory } from './fetchPodcastText';
import { fetchPodcastFeed, findAudioEpisode } from './podcastAddresses';
import { startEpisodeSummary, startFileSummary } from './startPodcastSummary';

let workspace: TestWorkspace;
let host: PodcastHost;

beforeEach(async () => {
  host = await startPodcastHost();
  addCleanup(host.stop);
  workspace = await openTestWorkspace();
  workspace.platform.network.setState({ isConnected: true });
  const ai = await enableFakeAi(workspace);
  const chapters = [
    { title: 'Opening', lineNumber: 1 },
    { title: 'Invented', lineNumber: 99 },
  ];
  ai.respondTo(podcastChaptersPrompt, { chapters });
  ai.respondTo(podcastSummaryPrompt, { summary: 'About sodium.', keyPoints: ['It is cheap.'] });
});

/** Summarizes a five-minute episode whose feed names a transcript at /1.vtt. */
async function summarizeEpisode() {
  const audioUrl = host.publishFile('/1.mp3', 'audio/mpeg', formatFakeAudio(300));
  const item = `<title>Sodium</title><enclosure url="${audioUrl}" type="audio/mpeg"/>
    <podcast:transcript url="${host.url}/1.vtt" type="text/vtt"/>`;
  const feedUrl = host.publishFile('/feed', 'application/rss+xml', buildRssFeed([item]));
  const { episodes } = (await fetchPodcastFeed(workspace, feedUrl, workspace.closeSignal))!;
  const [jobId = ''] = await Promise.all(episodes.map(episode => startEpisodeSummary(workspace, episode)));
  return waitForJob(workspace, jobId);
}

it('writes the page from a published transcript without downloading the audio', async () => {
  host.publishFile('/1.vtt', 'text/vtt', 'WEBVTT\n\n01:05.000 --> 01:09.000\nSodium is cheap.');

  const job = await summarizeEpisode();

  expect(await readBlockTexts(workspace, job.resultPageId ?? '')).toEqual([
    'Sodium',
    'Summary',
    'About sodium.',
    'Key points',
    'It is cheap.',
    'Chapters',
    '**01:05** Opening',
    'Transcript',
    '**01:05** Sodium is cheap.',
  ]);
  expect(host.downloadedPaths).not.toContain('/1.mp3');
});

it('transcribes the audio in clips when the published transcript is missing', async () => {
  await summarizeEpisode();

  const clipNames = workspace.platform.aiClient.transcribedFiles.map(file => file.name);
  expect(clipNames).toEqual(['0-100.wav', '100-200.wav', '200-300.wav']);
});

it('deletes the downloaded audio once it is transcribed', async () => {
  expect((await summarizeEpisode()).status).toBe('done');
  expect(await workspace.platform.files.exists(getPodcastDirectory(workspace))).toBe(false);
});

it('neither downloads nor transcribes again when only the summary failed', async () => {
  const { aiClient } = workspace.platform;
  aiClient.respondTo(podcastSummaryPrompt, new AiError('timeout'), { summary: 'Done.', keyPoints: [] });
  const { id } = await summarizeEpisode();

  await retryJob(workspace, id);

  expect((await waitForJob(workspace, id)).status).toBe('done');
  expect(host.downloadedPaths).toEqual(['/feed', '/1.vtt', '/1.mp3']);
  expect(aiClient.transcribedFiles).toHaveLength(3);
});

it('fails before downloading the audio when nothing can transcribe', async () => {
  workspace.platform.aiClient.capabilities.transcription = false;

  expect((await summarizeEpisode()).status).toBe('failed');
  expect(host.downloadedPaths).not.toContain('/1.mp3');
});

it('recognizes an audio address without an extension by its media type', async () => {
  const audioUrl = host.publishFile('/listen', 'audio/mpeg', formatFakeAudio(60));

  expect(await findAudioEpisode(workspace, audioUrl)).toMatchObject({ audioUrl, audioMime: 'audio/mpeg' });
});

it('refuses a file that is not audio without creating a page', async () => {
  const file = await workspace.platform.pickers.selectFile('notes.mp3', 'audio/mpeg', 'plain text');

  await expect(startFileSummary(workspace, file)).rejects.toThrow('can’t read this audio');
  expect(await listRootPages(workspace.database)).toEqual([]);
});
