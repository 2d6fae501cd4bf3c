import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatPlaybackTime } from '../../domain/media/playback';
import type { AudioPlayerController } from '../../hooks/media/useAudioPlayer';
import { AppText, Card, IconButton } from '../common';
import { SegmentOutput } from './SegmentOutput';
import { WaveformSlider } from './WaveformSlider';

interface AudioPlayerProps {
  player: AudioPlayerController;
  /** Non-negative levels over the whole recording, of any length and scale. Without them the bars are even. */
  waveform?: readonly number[];
  title?: string;
}

export function AudioPlayer({ player, waveform = [], title }: AudioPlayerProps): ReactElement {
  const { isPlaying, positionSec, durationSec, playback } = player;
  return (
    <Card style={styles.card}>
      {title ? (
        <AppText variant="label" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </AppText>
      ) : null}
      <View style={styles.controls}>
        <IconButton
          variant="filled"
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          onPress={isPlaying ? player.pause : player.play}
        />
        <WaveformSlider levels={waveform} positionSec={positionSec} durationSec={durationSec} onSeek={player.seekTo} />
        <AppText variant="caption" color="textSecondary" isNumeric>
          {formatPlaybackTime(isPlaying || positionSec > 0 ? positionSec : durationSec)}
        </AppText>
      </View>
      {playback && (
        <SegmentOutput key={playback.mediaId} playback={playback} isPlaying={isPlaying} onStop={player.pause} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
