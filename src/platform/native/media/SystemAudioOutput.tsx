import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import type { AudioOutputProps } from '../../players';

/** The system player streams from the file, so a two-hour recording is never decoded into memory. */
export function SystemAudioOutput(props: AudioOutputProps): ReactElement {
  const { ref, uri, isPlaying, rate, onLoad, onProgress, onEnd, onInterrupt, onError } = props;
  const videoRef = useRef<VideoRef>(null);
  useImperativeHandle(ref, () => ({ seek: positionSec => videoRef.current?.seek(positionSec) }), []);

  return (
    <Video
      ref={videoRef}
      source={{ uri }}
      paused={!isPlaying}
      rate={rate}
      playInBackground
      playWhenInactive
      ignoreSilentSwitch="ignore"
      onLoad={({ duration }) => onLoad(duration)}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onEnd={onEnd}
      onAudioBecomingNoisy={onInterrupt}
      onAudioFocusChanged={({ hasAudioFocus }) => {
        if (!hasAudioFocus) onInterrupt();
      }}
      onError={onError}
      style={styles.hidden}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 0, height: 0 },
});
