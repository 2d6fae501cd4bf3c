import type { SpeechRecognizer } from '../platform/aiPlatform';
import type { AiClient } from './AiClient';
import { rejectAsUnsupported } from './AiError';

/** The limit of Apple's model. Model files use the same, which keeps their memory use within a phone's. */
export const ON_DEVICE_CONTEXT_TOKENS = 4096;
export const ON_DEVICE_OUTPUT_TOKENS = 1024;

/** A recogniser holds the whole file in memory. */
const MAX_AUDIO_BYTES = 25_000_000;

export function createOnDeviceClient(generateText: AiClient['generateText'], recognizer: SpeechRecognizer): AiClient {
  const canTranscribe = recognizer.isAvailable();
  return {
    capabilities: { embeddings: false, transcription: canTranscribe, webSearch: false },
    contextTokens: ON_DEVICE_CONTEXT_TOKENS,
    maxOutputTokens: ON_DEVICE_OUTPUT_TOKENS,
    embeddingModelId: null,
    maxAudioBytes: MAX_AUDIO_BYTES,
    generateText,
    embedTexts: rejectAsUnsupported,
    transcribeAudio: canTranscribe ? recognizer.transcribeAudio : rejectAsUnsupported,
    searchWeb: rejectAsUnsupported,
  };
}
