import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '../../constants/icons';
import { radius, shadows, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface FloatingButtonProps {
  /** The accessibility label. */
  label: string;
  onPress(): void;
  icon?: IconName;
}

/** The bottom padding that lets a list scroll clear of the floating button and the home indicator. */
export const FLOATING_BUTTON_CLEARANCE = 124;

export function FloatingButton({ label, onPress, icon = 'plus' }: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom: insets.bottom + spacing.lg }]}
    >
      <Icon name={icon} size={26} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
