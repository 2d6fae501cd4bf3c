import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../constants/theme';
import { Skeleton } from '../../common';

/** The loading state of a page's text, and with `hasHeader` also of its icon and title. */
export function PageSkeleton({ hasHeader }: { hasHeader?: boolean }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {hasHeader && (
        <View style={styles.header}>
          <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} />
          <Skeleton width="70%" height={30} />
        </View>
      )}
      <Skeleton />
      <Skeleton />
      <Skeleton width="60%" />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingVertical: 6 },
  header: { gap: spacing.md, marginBottom: spacing.xl },
});
