import ExpoCheckbox from 'expo-checkbox';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sizes } from '../../constants/theme';
import { createThemedStyles, useColors } from '../../context/ThemeContext';
import { Touchable } from './Touchable';

interface CheckboxProps {
  /** The accessibility label. */
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  disabled?: boolean;
}

const BOX_SIZE = 22;

/** A 22-point box centred in a 44-point touch target. expo-checkbox alone is too small to tap and shows no press. */
export function Checkbox({ label, isChecked, onChange, disabled }: CheckboxProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <View aria-hidden style={[styles.box, isChecked ? styles.filled : styles.outline]}>
        {isChecked && <ExpoCheckbox value color={colors.controlFill} style={styles.mark} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    pointerEvents: 'none',
  },
  mark: { width: 17, height: 17 },
  filled: { backgroundColor: colors.controlFill },
  outline: { borderWidth: 1.5, borderColor: colors.textSecondary },
}));
