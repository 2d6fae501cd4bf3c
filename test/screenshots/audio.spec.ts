import { range } from 'es-toolkit';
import { buildActionItemFields } from '../../src/domain/audio/actionItems';
import { buildTranscriptFields } from '../../src/domain/audio/transcriptLines';
import { addDays } from '../../src/domain/dates/addDays';
import { formatCalendarDay } from '../../src/domain/dates/formatDates';
import { createRecord } from '../../src/domain/records/recordChanges';
import type { NewRecordFields } from '../../src/domain/records/recordDefaults';
import { createId } from '../../src/domain/records/recordIds';
import { enableOnDeviceAi } from '../e2e/aiFixtures';
import { expect, publishShow, submitPodcastAddress, test, waitForMicrophoneInput } from '../e2e/audioSteps';
import type { Device } from '../e2e/Device';
import { buildRssFeed } from '../support/podcastHost';
import { captureScreen, captureScreenAtAllWidths } from './captureScreen';

const LONG_TITLES = [
  '固态电池周会 and a very long title that has to be cut somewhere on a phone',
  'اجتماع فريق الطاقة',
];

async function captureState(device: Device, text: string | RegExp, name: string, capture = captureScreen) {
  await expect(device.getText(text)).toBeVisible();
  await capture(device, `audio-${name}`);
}

async function addMeeting(device: Device, title: string, fields: Partial<NewRecordFields<'recording'>>) {
  const { pageId } = await device.addPage({ title, icon: 'account-voice' });
  const segment = { mediaId: createId(), startSec: 0, durationSec: 1452 };
  const recording = createRecord('recording', {
    pageId,
    mediaId: segment.mediaId,
    segments: [segment],
    durationSec: segment.durationSec,
    waveform: range(40).map(index => 15 + ((index * index * 37) % 85)),
    ...fields,
  });
  await device.commitChanges([recording]);
  return { recordingId: recording.id };
}

test('recorder and voice note', async ({ device }) => {
  await device.setSwitch('Deny permissions', true);
  await device.openScreen('VoiceNote');
  await captureState(device, 'No voice notes yet', 'voice-notes-empty');
  await device.pressButton('Start recording');
  await captureState(device, 'Microphone access is off', 'microphone-denied');
  await device.setSwitch('Deny permissions', false);
  await device.setSwitch('Speech recognizer', false);

  await device.openDestination('Home');
  await device.pressButton('Record a voice note');
  await waitForMicrophoneInput(device);
  await device.pressButton('Back');
  await captureState(device, /^Recording$/, 'home-recording');
  await device.pressButton('Recording');
  await device.setSwitch('Phone call', true);
  await captureState(device, 'A call or another app', 'recorder-interrupted');
  await device.pressButton('Discard recording');
  await captureState(device, 'Discard this recording?', 'recorder-discard');
  await device.pressButton('Keep it');
  await device.pressButton('Stop');
  await captureState(device, 'Transcription failed', 'voice-note-failed');

  await device.setSwitch('Speech recognizer', true);
  await device.pressButton('Retry');
  await captureState(device, 'AI can remove filler words', 'voice-note-no-ai');
  await enableOnDeviceAi(device);
  await device.pressButton('Tidy up');
  await captureState(device, 'Undo tidying', 'voice-note', captureScreenAtAllWidths);
  await device.openScreen('VoiceNote');
  await captureState(device, 'Past recordings', 'voice-notes');
  await device.pressButton('The garnet cells');
  await device.pressButton('Save to a page');
  await captureState(device, 'New page', 'voice-note-page-picker');
  await device.pressButton('New page');
  await device.pressButton('Saved to');
  await captureState(device, 'are on that page', 'voice-note-saved');
});

test('recording a meeting', async ({ device }) => {
  await device.openScreen('Meetings');
  await captureState(device, 'No meetings yet', 'meetings-empty');
  await device.pressButton('Start recording');
  await device.getField('Title').fill('Supplier call');
  await device.getField('Notes').fill('Ask about lead times for the separator.');
  await expect(device.page.getByRole('timer')).toHaveText(/[4-9]/);
  await captureScreenAtAllWidths(device, 'audio-recorder');
  await device.runDeviceAction('Close audio chunk');
  await device.launch();
  await captureState(device, 'Sheaf closed while recording', 'home-recovered');
  await device.pressButton(/^Open$/);
  await captureState(device, 'The transcript is ready', 'meeting-no-ai');

  await enableOnDeviceAi(device);
  await device.setSwitch('Slow AI', true);
  await device.pressButton('Summarize');
  await captureState(device, 'Finding action items', 'meeting-working');
  await device.setSwitch('Slow AI', false);
  await device.pressButton('Add as todos');
  await captureState(device, '3 todos added', 'meeting-added');
  await device.pressButton('Open page');
  await captureState(device, '(Priya)', 'meeting-page');
});

test('past meetings', async ({ device }) => {
  await enableOnDeviceAi(device);
  const today = formatCalendarDay(Date.now());
  for (const title of LONG_TITLES) await addMeeting(device, title, buildTranscriptFields([]));
  const sentences = [
    'The garnet cells failed after 40 cycles, all along the grain boundaries.',
    'Priya, can you repeat the run at 5 MPa by Friday?',
    ...LONG_TITLES,
  ];
  await addMeeting(device, 'Lab meeting', {
    summary:
      'The garnet cells failed after 40 cycles. The group will repeat the run at higher pressure before changing supplier.',
    ...buildTranscriptFields(sentences.map((text, index) => ({ text, startSec: index * 271 }))),
    ...buildActionItemFields([
      { task: 'Repeat the run at 5 MPa', owner: 'Priya', dueDate: addDays(today, 3), startSec: 271 },
      { task: 'Send the draft outline', owner: 'Tom', dueDate: addDays(today, 1), startSec: 662 },
      { task: 'Ask for a second quote', owner: null, dueDate: null, startSec: 1065 },
      { task: 'Book the microscope', owner: null, dueDate: null, startSec: 1330 },
    ]),
  });

  await device.openScreen('Meetings');
  await captureState(device, 'Past recordings', 'meetings', captureScreenAtAllWidths);
  await device.pressButton('Lab meeting');
  await device.getField('Book the microscope').click();
  await captureState(device, '3 selected', 'meeting', captureScreenAtAllWidths);
  await device.pressButton('Meeting actions');
  await captureState(device, 'Summarize again', 'meeting-menu');
  await device.pressButton('Close');
  await device.pressButton('Share');
  await captureState(device, 'Full transcript', 'meeting-share');
  await device.pressButton('Close');
  await device.getText(/^Transcript$/).click();
  await captureState(device, 'grain boundaries', 'meeting-transcript');
  await device.pressButton('Edit line 2');
  await captureState(device, 'What was said', 'meeting-edit-line');
  await device.pressButton('Close');
  await device.pressButton('Back');
  await device.pressButton('固态电池周会');
  await captureState(device, 'No speech was heard', 'meeting-silent');
});

test('podcasts', async ({ device, podcastHost }) => {
  await device.openScreen('Podcast');
  await captureState(device, 'This tool needs AI', 'podcast-no-ai');
  await enableOnDeviceAi(device);
  await captureState(device, 'No summaries yet', 'podcast-empty', captureScreenAtAllWidths);
  await device.setSwitch('Airplane mode', true);
  await submitPodcastAddress(device, 'battery hour');
  await captureState(device, 'Enter the web address', 'podcast-offline-invalid');
  await device.setSwitch('Airplane mode', false);

  await submitPodcastAddress(device, podcastHost.publishFile('/about', 'text/html', '<html></html>'));
  await captureState(device, 'isn’t a podcast feed', 'episodes-error');
  await device.pressButton('Back');
  await submitPodcastAddress(device, podcastHost.publishFile('/news', 'text/xml', buildRssFeed([])));
  await captureState(device, 'No episodes in this feed', 'episodes-empty');
  await device.pressButton('Back');
  await submitPodcastAddress(device, publishShow(podcastHost, ['Recycling at scale', ...LONG_TITLES]));
  await captureState(device, 'Recycling at scale', 'episodes');
  await device.pressButton('Why sodium is cheap');
  await captureState(device, 'published transcript', 'episodes-confirm');
  await device.pressButton('Summarize');
  await device.pressButton('Open page');
  await captureState(device, 'Key points', 'podcast-page');

  await device.openScreen('Podcast');
  await submitPodcastAddress(device, `${podcastHost.url}/removed-episode.mp3`);
  await expect(device.getText('error 404')).toBeVisible();
  await device.pressButton('Back');
  await captureState(device, 'Past summaries', 'podcast');
});
