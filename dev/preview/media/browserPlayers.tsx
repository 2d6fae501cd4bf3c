import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { AudioOutputProps, VideoPlayerProps } from '../../../src/platform/players';

export function BrowserAudioOutput({
  ref,
  uri,
  isPlaying,
  rate,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: AudioOutputProps): ReactElement {
  const audioRef = useRef<HTMLAudioElement>(null);
  useImperativeHandle(ref, () => ({
    seek(positionSec) {
      if (audioRef.current) audioRef.current.currentTime = positionSec;
    },
  }));

  useEffect(() => {
    // `play` rejects when a pause follows it at once, and for a bad file, which the error event reports.
    if (isPlaying) void Promise.allSettled([audioRef.current?.play()]);
    else audioRef.current?.pause();
  }, [isPlaying]);

  useEffect(() => {
    if (audioRef.current) audioRef.current.playbackRate = rate;
  }, [rate]);

  return (
    <audio
      ref={audioRef}
      src={uri}
      onLoadedMetadata={({ currentTarget: { duration } }) => onLoad(Number.isFinite(duration) ? duration : 0)}
      onTimeUpdate={event => onProgress(event.currentTarget.currentTime)}
      onEnded={onEnd}
      onError={onError}
    />
  );
}

export function BrowserVideoPlayer({ uri, startsPlaying, onLoad, onError }: VideoPlayerProps): ReactElement {
  return (
    <video
      src={uri}
      controls
      autoPlay={startsPlaying}
      onLoadedMetadata={({ currentTarget }) =>
        onLoad({ width: currentTarget.videoWidth, height: currentTarget.videoHeight })
      }
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
