import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Card, ListSkeleton, SectionHeader, Skeleton } from '../common';

export function HomeSkeleton(): ReactElement {
  return (
    <>
      <View>
        <SectionHeader title="Recent" />
        <View style={styles.cards}>
          {range(3).map(index => (
            <Card key={index} style={styles.card}>
              <Skeleton width={32} height={32} />
              <Skeleton />
              <Skeleton width="60%" />
            </Card>
          ))}
        </View>
      </View>
      <View>
        <SectionHeader title="Today" />
        <ListSkeleton rowCount={3} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: 10, paddingBottom: spacing.xs },
  card: { flex: 1, height: 132, gap: spacing.md, padding: 14 },
});
