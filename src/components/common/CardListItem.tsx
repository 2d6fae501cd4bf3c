import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { Divider } from './Divider';

interface CardListItemProps {
  index: number;
  itemCount: number;
  /** The divider's left inset, or null for no divider. */
  dividerInset?: number | null;
  children: ReactNode;
}

/** One slice of a card, so that the rows of a virtualized list look like a `ListGroup`. */
export function CardListItem({ index, itemCount, dividerInset, children }: CardListItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.item, index === 0 && styles.first, index === itemCount - 1 ? styles.last : styles.overlapping]}
    >
      {index > 0 && dividerInset !== null && <Divider inset={dividerInset} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  item: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // FlashList positions rows at fractional offsets, which would leave gaps between them.
  overlapping: { paddingBottom: 1, marginBottom: -1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
