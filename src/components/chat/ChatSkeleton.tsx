import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { Skeleton } from '../common';

export function ChatSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.exchange}>
      <View style={styles.question}>
        <Skeleton width="65%" height={sizes.touchTarget} />
      </View>
      <Skeleton />
      <Skeleton width="90%" />
      <Skeleton width="55%" />
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: spacing.md },
  question: { alignItems: 'flex-end', marginVertical: spacing.sm },
});
