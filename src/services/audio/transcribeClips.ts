import type { AiClient } from '../../agent/AiClient';
import type { TimeRange } from '../../domain/audio/timeRanges';
import { splitIntoSentences, transcriptLinesSchema, type TranscriptLine } from '../../domain/audio/transcriptLines';
import { UserFacingError } from '../../domain/errors';
import type { LocalFile } from '../../platform/files';
import { readAiSettings } from '../ai/aiSettingsStore';
import { findAiClient } from '../ai/getAiClient';
import type { JobContext } from '../jobs/JobDefinition';
import type { Workspace } from '../workspace/Workspace';

export type Transcriber = Pick<AiClient, 'transcribeAudio' | 'maxAudioBytes'>;

export interface AudioClip extends TimeRange {
  /** Called only for a clip that has no checkpoint. */
  getFile(): Promise<LocalFile>;
}

export const SPEECH_DENIED_MESSAGE = 'Speech recognition is off for Sheaf. Allow it in Settings, then retry.';
export const NO_TRANSCRIBER_MESSAGE =
  'This device has no speech recognition, and no AI provider that can transcribe is set up. Add one, such as OpenAI or Gemini, then retry.';

/** Returns the user's provider if it can transcribe, and otherwise the recogniser that never leaves the device. */
export async function getTranscriber(workspace: Workspace): Promise<Transcriber> {
  const { permissions, speechRecognizer } = workspace.platform;
  const { sourceId } = await readAiSettings(workspace);
  const provider = sourceId === 'onDevice' ? null : await findAiClient(workspace);
  if (provider?.capabilities.transcription) return provider;

  if (!speechRecognizer.isAvailable()) throw new UserFacingError(NO_TRANSCRIBER_MESSAGE);
  // A request needs a visible activity on Android, even for a permission that is already granted.
  const isAllowed =
    (await permissions.check('speechRecognition')) === 'granted' ||
    (await permissions.request('speechRecognition')) === 'granted';
  if (!isAllowed) throw new UserFacingError(SPEECH_DENIED_MESSAGE);
  return { transcribeAudio: speechRecognizer.transcribeAudio, maxAudioBytes: Infinity };
}

/** Transcribes `clips` in order with a checkpoint for each, moving the job's progress from 0 to `progressShare`. */
export async function transcribeClips(
  { runStep, setProgress, signal }: JobContext,
  transcriber: Transcriber,
  clips: readonly AudioClip[],
  progressShare: number,
): Promise<TranscriptLine[]> {
  async function transcribeClip({ startSec, durationSec, getFile }: AudioClip): Promise<TranscriptLine[]> {
    const segments = await transcriber.transcribeAudio(await getFile(), signal);
    const passages = segments.map(({ text, startSeconds }) => ({ text, startSec: startSec + startSeconds }));
    return splitIntoSentences(passages, startSec + durationSec);
  }

  const lines: TranscriptLine[] = [];
  for (const [index, clip] of clips.entries()) {
    setProgress((progressShare * index) / clips.length);
    const key = `transcribe:${clip.startSec}:${clip.durationSec}`;
    const label = clips.length === 1 ? 'Transcribing' : `Transcribing part ${index + 1} of ${clips.length}`;
    lines.push(...(await runStep(key, label, transcriptLinesSchema, () => transcribeClip(clip))));
  }
  setProgress(progressShare);
  return lines;
}
