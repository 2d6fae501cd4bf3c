import { Mutex } from 'async-mutex';
import { TurboModuleRegistry, type TurboModule } from 'react-native';
import type { TranscriptSegment } from '../../../agent/AiClient';
import { runWithAbortListener } from '../../../domain/async/abortSignals';
import { UserFacingError } from '../../../domain/errors';
import type { SpeechRecognizer } from '../../aiPlatform';

interface SpeechModule extends TurboModule {
  isAvailable(): boolean;
  transcribeFile(path: string): Promise<TranscriptSegment[]>;
  /** Rejects the pending `transcribeFile` call. */
  cancelTranscription(): void;
}

const messagesByErrorCode: Record<string, string> = {
  language_unavailable: 'This device is downloading speech recognition for your language. Retry in a few minutes.',
  language_unsupported: 'This device can’t recognise speech in your language. Choose a provider in AI settings.',
  recognition_failed:
    'Speech recognition on this device stopped. Check that dictation is on in the device’s settings, then retry.',
};

/** The module runs one recognition at a time, and several jobs can run at once. */
const mutex = new Mutex();

function getModule(): SpeechModule {
  return TurboModuleRegistry.getEnforcing<SpeechModule>('SheafSpeech');
}

function transcribeFile(path: string): Promise<TranscriptSegment[]> {
  return getModule()
    .transcribeFile(path)
    .catch((error: Error & { code: string }) => {
      const message = messagesByErrorCode[error.code];
      throw message ? new UserFacingError(message) : error;
    });
}

/** Android's SpeechRecognizer or Apple's SFSpeechRecognizer, each restricted to the device. */
export const systemSpeechRecognizer: SpeechRecognizer = {
  isAvailable: () => getModule().isAvailable(),
  transcribeAudio: ({ path }, signal) =>
    mutex.runExclusive(() =>
      runWithAbortListener(
        signal,
        () => getModule().cancelTranscription(),
        () => transcribeFile(path),
      ),
    ),
};
