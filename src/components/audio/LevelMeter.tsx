import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { useRecordingSession } from '../../hooks/audio/useRecordingSession';
import { useObservable } from '../../hooks/core/useObservable';
import { RECENT_LEVEL_COUNT } from '../../services/audio/LevelHistory';

const METER_HEIGHT = 64;
const BAR_WIDTH = 4;

/** The microphone's level over the last four seconds, newest on the right. */
export function LevelMeter(): ReactElement {
  const colors = useColors();
  const { session, status } = useRecordingSession();
  const levels = useObservable(session.levels.state, state => state.recentLevels);
  const colorStyle =
    status === 'recording'
      ? { backgroundColor: colors.rose }
      : { backgroundColor: colors.textSecondary, opacity: 0.35 };

  return (
    <View
      role="meter"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.max(0, ...levels) * 100)}
      style={styles.meter}
    >
      {range(-RECENT_LEVEL_COUNT, 0).map(index => {
        const height = Math.max(BAR_WIDTH, (levels.at(index) ?? 0) * METER_HEIGHT);
        return <View key={index} style={[styles.bar, colorStyle, { height }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    width: '100%',
    maxWidth: 340,
    height: METER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, borderRadius: radius.round },
});
