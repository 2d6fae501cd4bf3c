import { clamp } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { radius, sizes } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatPlaybackTime, resampleWaveform } from '../../domain/media/playback';

interface WaveformSliderProps {
  levels: readonly number[];
  positionSec: number;
  durationSec: number;
  onSeek(positionSec: number): void;
}

const BAR_WIDTH = 3;
const BAR_PITCH = 5.5;
const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 34;
const ACCESSIBILITY_STEP_SEC = 10;

export function WaveformSlider({ levels, positionSec, durationSec, onSeek }: WaveformSliderProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [draggedFraction, setDraggedFraction] = useState<number | null>(null);
  const bars = useMemo(() => resampleWaveform(levels, Math.floor(width / BAR_PITCH)), [levels, width]);
  const playedFraction = draggedFraction ?? (durationSec > 0 ? positionSec / durationSec : 0);

  const getFraction = (x: number): number => clamp(x / width, 0, 1);
  const seekToPoint = ({ x }: { x: number }): void => onSeek(getFraction(x) * durationSec);
  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onUpdate: ({ x }) => setDraggedFraction(getFraction(x)),
    onDeactivate: seekToPoint,
    onFinalize: () => setDraggedFraction(null),
  });
  const tapGesture = useTapGesture({ runOnJS: true, onActivate: seekToPoint });
  const gesture = useCompetingGestures(dragGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS gives `role="slider"` no adjustable trait.
        accessibilityRole="adjustable"
        aria-label="Playback position"
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationSec)}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={`${formatPlaybackTime(positionSec)} of ${formatPlaybackTime(durationSec)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(positionSec + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_SEC)
        }
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.track}
      >
        {bars.map((level, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              index < playedFraction * bars.length && styles.playedBar,
              { height: MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) },
            ]}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flex: 1,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
  },
  bar: { width: BAR_WIDTH, borderRadius: radius.round, backgroundColor: colors.textSecondary, opacity: 0.35 },
  playedBar: { backgroundColor: colors.primary, opacity: 1 },
}));
