import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Skeleton } from '../common';

/** The loading state of a `CardView`. */
export function CardSkeleton(): ReactElement {
  return (
    <Card accessible role="progressbar" aria-label="Loading" style={styles.card}>
      <Skeleton width="80%" height={22} />
      <Skeleton width="55%" height={22} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
