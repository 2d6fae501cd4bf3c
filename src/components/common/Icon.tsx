import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import type { IconName } from '../../constants/icons';
import type { ColorName } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'textSecondary' }: IconProps): ReactElement {
  return <MaterialDesignIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
