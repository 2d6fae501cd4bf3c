import type { ReactElement } from 'react';
import { formatByteCount } from '../../domain/media/fileSizes';
import { useAudioPlayer } from '../../hooks/media/useAudioPlayer';
import { useMediaRecord } from '../../hooks/media/useMediaFile';
import { useMediaRecording } from '../../hooks/media/useMediaRecording';
import { TranscriptLink } from '../audio/TranscriptLink';
import { AudioPlayer } from './AudioPlayer';
import type { MediaViewProps } from './mediaPresentations';

/** When the file is the first segment of a recording, the block plays the whole recording. */
export function AudioBlock({ mediaId }: MediaViewProps): ReactElement {
  const media = useMediaRecord(mediaId);
  const recording = useMediaRecording(mediaId);
  const player = useAudioPlayer(recording?.segments ?? [{ mediaId, startSec: 0, durationSec: 0 }]);
  const title = media && !recording ? `${media.fileName} · ${formatByteCount(media.bytes)}` : undefined;
  return (
    <AudioPlayer
      player={player}
      waveform={recording?.waveform}
      title={title}
      footer={<TranscriptLink mediaId={mediaId} />}
    />
  );
}
