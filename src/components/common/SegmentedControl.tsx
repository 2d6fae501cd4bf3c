import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, shadows, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

const TRACK_PADDING = 3;

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="control" color={isSelected ? 'text' : 'textSecondary'} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flex: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radius.tile },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
}));
