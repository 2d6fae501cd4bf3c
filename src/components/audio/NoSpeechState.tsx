import type { ReactElement } from 'react';
import { isTranscribed } from '../../domain/audio/transcriptLines';
import type { Recording } from '../../domain/records/recordTypes';
import { EmptyState } from '../common';

/** Explains an empty transcript. Renders nothing until transcription has ended. */
export function NoSpeechState({ recording }: { recording: Recording }): ReactElement | null {
  if (!isTranscribed(recording)) return null;
  return (
    <EmptyState
      icon="account-voice-off"
      tone="neutral"
      title="No speech was heard"
      message="The audio is saved. Next time, place this device closer to whoever is talking."
    />
  );
}
