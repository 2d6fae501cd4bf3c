import type { ReactElement } from 'react';
import { describeRecording } from '../../domain/audio/describeRecording';
import { recordingKinds } from '../../domain/audio/recordingDraft';
import type { Recording } from '../../domain/records/recordTypes';
import { useAudioPlayer } from '../../hooks/media/useAudioPlayer';
import { Screen, type ScreenProps } from '../common';
import { RecordingPlayer } from './RecordingPlayer';
import { StopNoticeBanner } from './StopNoticeBanner';
import { TranscriptionStatus } from './TranscriptionStatus';

interface VoiceNoteFrameProps extends Pick<ScreenProps, 'actions' | 'footer' | 'children'> {
  recording: Recording;
}

/** A screen that starts with the voice note's player and the state of its transcription. */
export function VoiceNoteFrame({ recording, children, ...screenProps }: VoiceNoteFrameProps): ReactElement {
  const player = useAudioPlayer(recording.segments);
  const title = recordingKinds.voiceNote.label;
  return (
    <Screen {...screenProps} titleStyle="inline" title={title} subtitle={describeRecording(recording)}>
      <StopNoticeBanner openRecordingId={recording.id} />
      {recording.mediaId !== null && <RecordingPlayer player={player} mediaId={recording.mediaId} />}
      <TranscriptionStatus recording={recording} title={title} />
      {children}
    </Screen>
  );
}
