import type { SpeechRecognizer } from '../../../src/platform/aiPlatform';
import { generateTranscript } from '../../ai/answers/generateTranscript';
import { addDeviceSwitch } from '../deviceControls';
import { getPreviewFileStore } from '../media/getPreviewFileStore';

/** Returns the fixture transcript without timestamps, as Android's recogniser does. It recognizes no speech. */
export const previewSpeechRecognizer: SpeechRecognizer = {
  isAvailable: addDeviceSwitch('Speech recognizer', true).getState,
  async transcribeAudio({ path }) {
    const segments = generateTranscript(await getPreviewFileStore().getByteCount(path));
    return [{ text: segments.map(({ text }) => text).join('\n'), startSeconds: 0 }];
  },
};
