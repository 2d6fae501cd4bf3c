import { range } from 'es-toolkit';
import { buildActionItemFields } from '../../src/domain/audio/actionItems';
import { buildTranscriptFields } from '../../src/domain/audio/transcriptLines';
import { addDays } from '../../src/domain/dates/addDays';
import { formatCalendarDay } from '../../src/domain/dates/formatDates';
import { createRecord } from '../../src/domain/records/recordChanges';
import type { NewRecordFields } from '../../src/domain/records/recordDefaults';
import { createId } from '../../src/domain/records/recordIds';
import { connectProvider, enableOnDeviceAi } from '../e2e/aiFixtures';
import { expect, test, waitForMicrophoneInput } from '../e2e/audioSteps';
import type { Device } from '../e2e/Device';
import { captureReadStates, captureScreenAtAllWidths, captureWhenShown } from './captureScreen';
import { LONG_TITLE, RIGHT_TO_LEFT_TITLE } from './captureTitles';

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
  await captureReadStates(device, 'audio/voice-notes', () => device.openScreen('VoiceNote'));
  await captureWhenShown(device, 'No voice notes yet', 'audio/voice-notes-empty');
  await device.pressButton('Start recording');
  await captureWhenShown(device, 'Microphone access is off', 'audio/microphone-denied');
  await device.setSwitch('Deny permissions', false);
  await device.setSwitch('Speech recognizer', false);

  await device.openDestination('Home');
  await device.pressButton('Record a voice note');
  await waitForMicrophoneInput(device);
  await device.pressButton('Back');
  await captureWhenShown(device, /^Recording$/, 'audio/home-recording');
  await device.pressButton('Recording');
  await device.pressButton('Pause');
  await captureWhenShown(device, 'Paused', 'audio/recorder-paused');
  await device.pressButton('Resume');
  await device.setSwitch('Phone call', true);
  await captureWhenShown(device, 'A call or another app', 'audio/recorder-interrupted');
  await device.pressButton('Discard recording');
  await captureWhenShown(device, 'Discard this recording?', 'audio/recorder-discard');
  await device.pressButton('Keep it');
  await device.pressButton('Stop');
  await captureWhenShown(device, 'Transcription failed', 'audio/voice-note-failed');

  await device.setSwitch('Speech recognizer', true);
  await device.pressButton('Retry');
  await captureWhenShown(device, 'AI can remove filler words', 'audio/voice-note-no-ai');
  await enableOnDeviceAi(device);
  await device.pressButton('Tidy up');
  await expect(device.getText('Undo tidying')).toBeVisible();
  await captureScreenAtAllWidths(device, 'audio/voice-note');
  await device.openScreen('VoiceNote');
  await captureWhenShown(device, 'Past recordings', 'audio/voice-notes');
  await device.pressButton('The garnet cells');
  await device.pressButton('Save to a page');
  await captureWhenShown(device, 'New page', 'audio/voice-note-page-picker');
  await device.pressButton('New page');
  await device.pressButton('Saved to');
  await captureWhenShown(device, 'are on that page', 'audio/voice-note-saved');
});

test('recording near the limit', async ({ device }) => {
  await device.pressButton('Record a voice note');
  await waitForMicrophoneInput(device);
  await device.runDeviceAction('Record 110 minutes');
  await captureWhenShown(device, 'stops and saves at 2 hours', 'audio/recorder-near-limit');
});

test('recording a meeting', async ({ device }) => {
  await device.openScreen('Meetings');
  await captureWhenShown(device, 'No meetings yet', 'audio/meetings-empty');
  await device.pressButton('Start recording');
  await device.getField('Title').fill('Supplier call');
  await device.getField('Notes').fill('Ask about lead times for the separator.');
  await expect(device.page.getByRole('timer')).toHaveText(/[4-9]/);
  await captureScreenAtAllWidths(device, 'audio/recorder');
  await expect(device.page.getByRole('timer')).toHaveText(/:(1[1-9]|[2-5]\d)/);
  await device.runDeviceAction('Close audio chunk');
  await device.launch();
  await captureWhenShown(device, 'Sheaf closed while recording', 'audio/home-recovered');
  await device.pressButton(/^Open$/);
  await captureWhenShown(device, 'The transcript is ready', 'audio/meeting-no-ai');

  await enableOnDeviceAi(device);
  await device.setSwitch('Slow AI', true);
  await device.pressButton('Summarize');
  await captureWhenShown(device, 'Finding action items', 'audio/meeting-working');
  await device.setSwitch('Slow AI', false);
  await device.pressButton(/^Play from/);
  await device.pressButton('Speed');
  await captureWhenShown(device, '1.25×', 'audio/meeting-playing');
  await device.pressButton('Add as todos');
  await captureWhenShown(device, '3 todos added', 'audio/meeting-added');
  await device.pressButton('Open page');
  await captureWhenShown(device, '(Priya)', 'audio/meeting-page');
});

test('past meetings', async ({ device }) => {
  await enableOnDeviceAi(device);
  const today = formatCalendarDay(Date.now());
  for (const title of [LONG_TITLE, RIGHT_TO_LEFT_TITLE]) await addMeeting(device, title, buildTranscriptFields([]));
  const sentences = [
    'The garnet cells failed after 40 cycles, all along the grain boundaries.',
    'Priya, can you repeat the run at 5 MPa by Friday?',
    LONG_TITLE,
    RIGHT_TO_LEFT_TITLE,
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

  await captureReadStates(device, 'audio/meetings', () => device.openScreen('Meetings'));
  await expect(device.getText('Past recordings')).toBeVisible();
  await captureScreenAtAllWidths(device, 'audio/meetings');
  await captureReadStates(device, 'audio/meeting', () => device.pressButton('Lab meeting'));
  await device.getField('Book the microscope').click();
  await expect(device.getText('3 selected')).toBeVisible();
  await captureScreenAtAllWidths(device, 'audio/meeting');
  await device.pressButton('Meeting actions');
  await captureWhenShown(device, 'Summarize again', 'audio/meeting-menu');
  await device.pressButton('Close');
  await device.pressButton('Share');
  await captureWhenShown(device, 'Full transcript', 'audio/meeting-share');
  await device.pressButton('Close');
  await device.getText(/^Transcript$/).click();
  await captureWhenShown(device, 'grain boundaries', 'audio/meeting-transcript');
  await device.pressButton('Edit line 2');
  await captureWhenShown(device, 'What was said', 'audio/meeting-edit-line');
  await device.pressButton('Close');
  await device.getText('Priya, can you').click();
  await captureWhenShown(device, 'isn’t uploaded yet', 'audio/meeting-audio-missing');
  await device.pressButton('Back');
  await device.pressButton('固态电池周会');
  await captureWhenShown(device, 'No speech was heard', 'audio/meeting-silent');
  await device.openScreen('Recording', await addMeeting(device, RIGHT_TO_LEFT_TITLE, {}));
  await captureWhenShown(device, 'No transcript yet', 'audio/meeting-untranscribed');
  await device.openScreen('Recording', { recordingId: createId() });
  await captureWhenShown(device, 'no recording here', 'audio/recording-missing');
});

test('recording failures', async ({ device, aiStub }) => {
  await device.openScreen('Meetings');
  await device.pressButton('Start recording');
  await device.getField('Notes').fill('Ask about lead times for the separator.');
  await waitForMicrophoneInput(device);
  await device.setSwitch('Disk full', true);
  await device.pressButton('Stop');
  await captureWhenShown(device, 'Save again', 'audio/recorder-unsaved');
  await device.pressButton('Back');
  await captureWhenShown(device, 'Not saved yet', 'audio/meetings-unsaved');
  await device.pressButton('Not saved yet');
  await device.setSwitch('Disk full', false);
  await device.setSwitch('Deny permissions', true);
  await device.pressButton('Save again');
  await captureWhenShown(device, 'Speech recognition is off', 'audio/speech-denied');
  await device.pressButton('Open settings');

  await connectProvider(device, aiStub, 'openai');
  await device.setSwitch('Airplane mode', true);
  await device.openScreen('Meetings');
  await captureWhenShown(device, 'Audio is sent to OpenAI', 'audio/meetings-offline');
  await device.pressButton(/^Meeting, /);
  await device.pressButton('Retry');
  await captureWhenShown(device, /can’t be reached|offline|connection/, 'audio/meeting-offline');

  await device.pressButton('Back');
  await device.setSwitch('Phone call', true);
  await device.pressButton('Start recording');
  await captureWhenShown(device, 'microphone isn’t available', 'audio/microphone-busy');
});

test('voice note failures', async ({ device, aiStub }) => {
  await connectProvider(device, aiStub, 'openai');
  await device.openScreen('VoiceNote');
  await device.pressButton('Start recording');
  await waitForMicrophoneInput(device);
  await device.pressButton('Stop');
  await device.getField('Transcript').fill(RIGHT_TO_LEFT_TITLE);
  await device.setSwitch('Airplane mode', true);
  await device.pressButton('Tidy up');
  await captureWhenShown(device, 'can’t be reached', 'audio/voice-note-tidy-failed');

  await device.setSwitch('Disk full', true);
  await device.getField('Notes').fill(LONG_TITLE);
  await device.pressButton('Save to Inbox');
  await captureWhenShown(device, 'free space', 'audio/voice-note-unsaved');
  await device.setSwitch('Disk full', false);
  await device.pressButton('Save to Inbox');
  await device.pressButton(/^Open$/);
  await captureWhenShown(device, LONG_TITLE, 'audio/voice-note-in-inbox');
});
