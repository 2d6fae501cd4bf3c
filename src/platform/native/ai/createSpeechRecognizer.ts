import type { SpeechRecognizer } from '../../aiPlatform';
import type { FileStore } from '../../files';
import { systemSpeechRecognizer } from '../audio/systemSpeechRecognizer';

// On iOS, Metro resolves createSpeechRecognizer.ios.ts instead.

export function createSpeechRecognizer(_files: FileStore): SpeechRecognizer {
  return systemSpeechRecognizer;
}
