import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { fonts, radius, spacing } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { describeCycle, focusPhaseLabels, SESSIONS_PER_CYCLE, type FocusTimer } from '../../domain/surfaces/focusTimer';
import { useFocusClock } from '../../hooks/surfaces/useFocusTimer';
import { AccountMascot, AppText, Badge } from '../common';

const DIAL_SIZE = 264;
const STROKE_WIDTH = 12;
const CENTER = DIAL_SIZE / 2;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

export function FocusDial({ timer }: { timer: FocusTimer }): ReactElement {
  const colors = useColors();
  const { clockText, remainingFraction } = useFocusClock(timer);
  const tone = timer.phase === 'focus' ? 'primary' : 'green';
  const ring = { cx: CENTER, cy: CENTER, r: RING_RADIUS, strokeWidth: STROKE_WIDTH };

  return (
    <View style={styles.container}>
      <View style={styles.dial}>
        <Svg aria-hidden width={DIAL_SIZE} height={DIAL_SIZE} style={StyleSheet.absoluteFill}>
          <Circle {...ring} fill={colors.surface} stroke={colors.border} />
          <Circle
            {...ring}
            fill="none"
            stroke={colors[tone]}
            strokeLinecap="round"
            strokeDasharray={[RING_LENGTH * remainingFraction, RING_LENGTH]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        </Svg>
        <AccountMascot size={56} />
        <AppText role="timer" isNumeric allowFontScaling={false} style={styles.clock}>
          {clockText}
        </AppText>
        <View>
          {timer.pausedRemainingMs === null ? (
            <Badge label={focusPhaseLabels[timer.phase]} tone={tone} />
          ) : (
            <Badge label="Paused" tone="amber" />
          )}
        </View>
      </View>
      <View style={styles.cycle}>
        {range(SESSIONS_PER_CYCLE).map(index => (
          <View
            key={index}
            style={[styles.dot, { backgroundColor: index < timer.sessionCount ? colors.primary : colors.border }]}
          />
        ))}
        <AppText variant="label" color="textSecondary">
          {describeCycle(timer)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.lg,
  },
  clock: { fontFamily: fonts.semibold, fontSize: 54, lineHeight: 68, letterSpacing: -1 },
  cycle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.round },
});
