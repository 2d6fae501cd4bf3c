import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { AppText, Icon, Touchable } from '../common';

interface AddItemRowProps {
  label: string;
  /** Dims the row when a limit is reached. It stays pressable, so that it can explain the limit. */
  isDimmed?: boolean;
  onPress(): void;
}

/** Aligns a divider with the title of a row whose icon has no tile. */
export const PLAIN_ICON_INSET = 48;

/** The last row of a `ListGroup`, which adds an item to it. */
export function AddItemRow({ label, isDimmed, onPress }: AddItemRowProps): ReactElement {
  const color = isDimmed ? 'textSecondary' : 'primary';
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Icon name="plus" color={color} />
      <AppText variant="rowTitle" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: 14 },
  label: { flex: 1 },
});
