import type { AiStub } from '../../dev/ai/stub/startAiStub';
import { connectProvider, enableOnDeviceAi } from './aiFixtures';
import { expect, generateToneWav, publishShow, submitPodcastAddress, test, waitForMicrophoneInput } from './audioSteps';

function listUploads({ requests }: AiStub) {
  return requests.filter(({ path }) => path === '/audio/transcriptions').map(({ body }) => body);
}

// The audio is real. The stub answers it with a fixture transcript, so no speech recognition is tested.
test('acceptance 11: a recorded meeting lists its tasks, and "Add as todos" creates todo blocks', async ({
  device,
  aiStub,
}) => {
  await connectProvider(device, aiStub, 'openai');
  await device.openDestination('Studio');
  await device.pressButton('Meeting');
  await device.pressButton('Start recording');
  await waitForMicrophoneInput(device);
  await device.pressButton('Stop');

  await expect(device.getText('Repeat the run at 5 MPa')).toBeVisible();
  await expect(device.getText('Tom · Due tomorrow')).toBeVisible();
  const [upload = ''] = listUploads(aiStub);
  // The preview uploads a single chunk as Opus, and concatenated chunks as WAV.
  expect(upload.split(/OpusHead|WAVEfmt/)[1]?.length).toBeGreaterThan(1000);

  await device.pressButton('Add as todos');
  await device.pressButton('Open page');
  await expect(device.getText('Repeat the run at 5 MPa (Priya)')).toBeVisible();
  await expect(device.page.getByRole('checkbox')).toHaveCount(3);
});

test('a meeting is recovered after a kill, and its transcript seeks the audio', async ({ device }) => {
  await device.openScreen('Meetings');
  await device.pressButton('Start recording');
  await device.getField('Title').fill('Lab meeting');
  await waitForMicrophoneInput(device);
  await device.runDeviceAction('Close audio chunk');

  await device.launch();
  await expect(device.getText('Sheaf closed while recording')).toBeVisible();
  await device.pressButton(/^Open$/);
  await device.getText(/^Transcript$/).click();
  await device.page.evaluate(() =>
    document.addEventListener(
      'seeking',
      ({ target }) => (document.body.dataset.seekSec ??= String((target as HTMLAudioElement).currentTime)),
      true,
    ),
  );
  await device.getText('Tom will send the draft outline').click();

  await expect.poll(async () => Number(await device.page.getAttribute('body', 'data-seek-sec'))).toBeGreaterThan(0.3);
});

test('a voice note continues on Home and through a call, and is saved to the Inbox', async ({ device }) => {
  await device.pressButton('Record a voice note');
  await waitForMicrophoneInput(device);
  await device.pressButton('Back');
  await device.setSwitch('Phone call', true);
  await expect(device.getText('Interrupted')).toBeVisible();
  await device.setSwitch('Phone call', false);
  await device.pressButton('Recording');
  await device.pressButton('Stop');

  await expect(device.getField('Transcript')).toHaveValue(/garnet cells/);
  await device.getField('Transcript').fill('Order zirconia pellets.');
  await device.pressButton('Save to Inbox');
  await device.pressButton(/^Open$/);

  await expect(device.getText('Order zirconia pellets.')).toBeVisible();
});

test('an episode picked from a feed becomes a page with timed chapters', async ({ device, podcastHost }) => {
  await enableOnDeviceAi(device);
  await device.openScreen('Podcast');
  await submitPodcastAddress(device, publishShow(podcastHost, ['Recycling']));
  await device.pressButton('Why sodium is cheap');
  await device.pressButton('Summarize');
  await device.pressButton('Open page');

  await expect(device.getText('12:30 Hard carbon anodes')).toBeVisible();
});

test('a long audio file reaches the provider in clips', async ({ device, aiStub }) => {
  await connectProvider(device, aiStub, 'openai');
  await device.openScreen('Podcast');
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.pressButton('Choose an audio file');
  await (await fileChooser).setFiles({ name: 'Lecture.wav', mimeType: 'audio/wav', buffer: generateToneWav(130) });

  await expect(device.getText('Transcribing part 2 of 2')).toBeVisible();
  await expect(device.getButton('Open page')).toBeVisible();
  expect(listUploads(aiStub).map(upload => upload.includes('WAVEfmt'))).toEqual([true, true]);
});
