import { useEffect, useRef, useState, type ReactElement } from 'react';
import { usePlatform } from '../../context/ServicesContext';
import type { SegmentPlayback } from '../../hooks/media/useAudioPlayer';
import { useMediaFile } from '../../hooks/media/useMediaFile';
import { useTransferProgress } from '../../hooks/media/useUploads';
import type { AudioOutputHandle } from '../../platform/players';
import { Banner, ProgressBar } from '../common';
import { describeDownloadError } from './describeDownloadError';
import { UnsupportedMediaPlaceholder } from './MediaPlaceholder';

interface SegmentOutputProps {
  playback: SegmentPlayback;
  isPlaying: boolean;
  onStop(): void;
}

/** Downloads and plays one audio file. It is visible only during the download and after a failure. */
export function SegmentOutput({ playback, isPlaying, onStop }: SegmentOutputProps): ReactElement | null {
  const { mediaId, nextMediaId, rate, seekTarget } = playback;
  const { AudioOutput } = usePlatform();
  const fileQuery = useMediaFile(mediaId);
  // The next segment is prefetched, so that playback does not wait for a download at each boundary.
  useMediaFile(nextMediaId ?? mediaId);
  const fraction = useTransferProgress(mediaId);
  const outputRef = useRef<AudioOutputHandle>(null);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useEffect(() => {
    if (status === 'loaded') outputRef.current?.seek(seekTarget.offsetSec);
  }, [status, seekTarget]);

  if (status === 'failed') return <UnsupportedMediaPlaceholder mediaId={mediaId} />;
  if (fileQuery.isError) {
    return (
      <Banner
        {...describeDownloadError(fileQuery.error)}
        action={{ label: 'Retry', onPress: () => void fileQuery.refetch() }}
      />
    );
  }
  if (!fileQuery.data)
    return fraction === undefined ? null : <ProgressBar fraction={fraction} label="Download progress" />;

  return (
    <AudioOutput
      ref={outputRef}
      uri={fileQuery.data.uri}
      isPlaying={isPlaying && status === 'loaded'}
      rate={rate}
      onLoad={durationSec => {
        setStatus('loaded');
        playback.onLoad(durationSec);
      }}
      onProgress={offsetSec => {
        if (isPlaying) playback.onProgress(offsetSec);
      }}
      onEnd={playback.onEnd}
      onInterrupt={onStop}
      onError={() => {
        setStatus('failed');
        onStop();
      }}
    />
  );
}
