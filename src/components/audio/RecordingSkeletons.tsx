import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { Card, ListSkeleton, Skeleton } from '../common';

/** The loading state of a meeting's summary and action items. */
export function SummarySkeleton(): ReactElement {
  return (
    <>
      <View style={styles.paragraph}>
        <Skeleton />
        <Skeleton width="92%" />
        <Skeleton width="58%" />
      </View>
      <ListSkeleton rowCount={3} />
    </>
  );
}

export function RecordingSkeleton(): ReactElement {
  return (
    <>
      <Card style={styles.player}>
        <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} />
        <Skeleton width="75%" height={24} />
      </Card>
      <SummarySkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  paragraph: { gap: spacing.md, paddingVertical: spacing.md },
});
