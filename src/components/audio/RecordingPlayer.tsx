import type { ReactElement } from 'react';
import type { AudioPlayerController } from '../../hooks/media/useAudioPlayer';
import { useMediaRecording } from '../../hooks/media/useMediaRecording';
import { AudioPlayer } from '../media/AudioPlayer';

export function RecordingPlayer({ player, mediaId }: { player: AudioPlayerController; mediaId: string }): ReactElement {
  return <AudioPlayer player={player} waveform={useMediaRecording(mediaId)?.waveform} />;
}
