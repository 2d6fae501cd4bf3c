import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoPlayerProps } from '../../players';

export function SystemVideoPlayer({ uri, startsPlaying, onLoad, onError }: VideoPlayerProps): ReactElement {
  return (
    <Video
      source={{ uri }}
      controls
      paused={!startsPlaying}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onLoad={({ naturalSize }) => onLoad(naturalSize)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
