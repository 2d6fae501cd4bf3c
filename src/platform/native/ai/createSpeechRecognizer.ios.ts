import { AppleTranscription, AppleUtils } from '@react-native-ai/apple';
import type { SpeechRecognizer } from '../../aiPlatform';
import type { FileStore } from '../../files';

/** Uses SpeechAnalyzer, which needs iOS 26 and runs only on the device. */
export function createSpeechRecognizer(files: FileStore): SpeechRecognizer {
  return {
    isAvailable: () => AppleTranscription.isAvailable(AppleUtils.getCurrentLocale()),
    async transcribeAudio({ path }) {
      const locale = AppleUtils.getCurrentLocale();
      // Downloads the locale's speech assets on first use.
      await AppleTranscription.prepare(locale);
      // The module takes a whole ArrayBuffer, and `readBytes` may return a view of a larger one.
      const { buffer } = new Uint8Array(await files.readBytes(path));
      const { segments } = await AppleTranscription.transcribe(buffer, locale);
      return segments.map(({ text, startSecond }) => ({ text: text.trim(), startSeconds: startSecond }));
    },
  };
}
