import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { formatPlaybackTime } from '../../domain/media/playback';
import type { AudioPlayerController } from '../../hooks/media/useAudioPlayer';
import { AppText, Card, IconButton, Touchable } from '../common';
import { SegmentOutput } from './SegmentOutput';
import { WaveformSlider } from './WaveformSlider';

interface AudioPlayerProps {
  player: AudioPlayerController;
  /** Non-negative levels over the whole recording, of any length and scale. Without them the bars are even. */
  waveform?: readonly number[];
  title?: string;
  footer?: ReactNode;
}

/** Shows the duration until playback starts, and then the position above the speed, which a tap changes. */
function PlaybackClock({ player }: { player: AudioPlayerController }): ReactElement | null {
  const { positionSec, durationSec, playback } = player;
  const clock = (
    <AppText variant="caption" color="textSecondary" isNumeric>
      {formatPlaybackTime(playback ? positionSec : durationSec)}
    </AppText>
  );
  if (!playback) return durationSec > 0 ? clock : null;

  return (
    <Touchable aria-label={`Speed ${playback.rate}×`} onPress={player.cycleRate} style={styles.rateButton}>
      {clock}
      <AppText variant="label" color="primary" isNumeric>
        {playback.rate}×
      </AppText>
    </Touchable>
  );
}

export function AudioPlayer({ player, waveform = [], title, footer }: AudioPlayerProps): ReactElement {
  const { isPlaying, positionSec, durationSec, playback } = player;
  return (
    <Card isPadded={false}>
      <View style={styles.content}>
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
          <WaveformSlider
            levels={waveform}
            positionSec={positionSec}
            durationSec={durationSec}
            onSeek={player.seekTo}
          />
          <PlaybackClock player={player} />
        </View>
        {playback && (
          <SegmentOutput key={playback.mediaId} playback={playback} isPlaying={isPlaying} onStop={player.pause} />
        )}
      </View>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: 14, gap: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rateButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
