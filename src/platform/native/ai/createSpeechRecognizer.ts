import { rejectAsUnsupported } from '../../../agent/AiError';
import type { SpeechRecognizer } from '../../aiPlatform';
import type { FileStore } from '../../files';

// On iOS, Metro resolves createSpeechRecognizer.ios.ts instead.

export function createSpeechRecognizer(_files: FileStore): SpeechRecognizer {
  return { isAvailable: () => false, transcribeAudio: rejectAsUnsupported };
}
