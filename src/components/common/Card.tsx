import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, shadows, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

interface CardProps extends ViewProps {
  /** False for content that runs to the edges, such as rows. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isPadded && styles.padded, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
