import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { usePlatform } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import type { Shortcut } from '../../navigation/commands/commandTypes';
import { AppText } from '../common';

const keyLabels: Record<string, string> = { ArrowUp: '↑', ArrowDown: '↓', Enter: 'Enter', Escape: 'Esc' };

export function ShortcutKeys({ shortcut: { key, modifiers } }: { shortcut: Shortcut }): ReactElement {
  const styles = useStyles();
  const { modifierLabel } = usePlatform().keyboard;
  const modifierLabels = { none: [], command: [modifierLabel], commandShift: [modifierLabel, 'Shift'] }[modifiers];

  return (
    <View style={styles.row}>
      {[...modifierLabels, keyLabels[key] ?? key.toUpperCase()].map(label => (
        <View key={label} style={styles.key}>
          <AppText variant="label">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  key: {
    minWidth: 28,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
