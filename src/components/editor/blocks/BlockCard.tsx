import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../../constants/theme';
import { Card, ListRow, type ListRowProps } from '../../common';

/** A block that shows as one row in a card, such as an event or a link. */
export function BlockCard(rowProps: ListRowProps): ReactElement {
  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: 2, paddingVertical: spacing.xs, borderRadius: radius.field },
});
