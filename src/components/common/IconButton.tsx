import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { radius, sizes, type ColorName } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress(): void;
  variant?: 'plain' | 'filled' | 'muted';
  color?: ColorName;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  size = 24,
  disabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, variant === 'filled' && { backgroundColor: colors.primary }]}
    >
      {variant === 'muted' ? (
        <View style={[styles.mutedCircle, { backgroundColor: colors.surfaceMuted }]}>
          <Icon name={icon} size={18} />
        </View>
      ) : (
        <Icon name={icon} size={size} color={variant === 'filled' ? 'onPrimary' : color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  mutedCircle: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
