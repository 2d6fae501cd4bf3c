import { AppleTranscription, AppleUtils } from '@react-native-ai/apple';
import type { TranscriptSegment } from '../../../agent/AiClient';
import type { SpeechRecognizer } from '../../aiPlatform';
import type { FileStore } from '../../files';
import { systemSpeechRecognizer } from '../audio/systemSpeechRecognizer';

function hasSpeechAnalyzer(): boolean {
  return AppleTranscription.isAvailable(AppleUtils.getCurrentLocale());
}

async function runSpeechAnalyzer(files: FileStore, path: string): Promise<TranscriptSegment[]> {
  const locale = AppleUtils.getCurrentLocale();
  // Downloads the locale's speech assets on first use.
  await AppleTranscription.prepare(locale);
  // The module takes a whole ArrayBuffer, and `readBytes` may return a view of a larger one.
  const { buffer } = new Uint8Array(await files.readBytes(path));
  const { segments } = await AppleTranscription.transcribe(buffer, locale);
  return segments.map(({ text, startSecond }) => ({ text: text.trim(), startSeconds: startSecond }));
}

/** Uses SpeechAnalyzer from iOS 26, and SFSpeechRecognizer before it. Both run only on the device. */
export function createSpeechRecognizer(files: FileStore): SpeechRecognizer {
  return {
    isAvailable: () => hasSpeechAnalyzer() || systemSpeechRecognizer.isAvailable(),
    transcribeAudio: (file, signal) =>
      hasSpeechAnalyzer() ? runSpeechAnalyzer(files, file.path) : systemSpeechRecognizer.transcribeAudio(file, signal),
  };
}
