import type { SpeechRecognizer } from '../../../src/platform/aiPlatform';
import { generateTranscript } from '../../ai/answers/generateTranscript';
import { getPreviewFileStore } from '../media/getPreviewFileStore';

export const previewSpeechRecognizer: SpeechRecognizer = {
  isAvailable: () => true,
  transcribeAudio: async ({ path }) => generateTranscript(await getPreviewFileStore().getByteCount(path)),
};
