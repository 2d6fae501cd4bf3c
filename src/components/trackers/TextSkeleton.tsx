import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Skeleton } from '../common';

const PARAGRAPH_COUNT = 4;

/** The loading state of a news feed or a transcript. */
export function TextSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.paragraphs}>
      {range(PARAGRAPH_COUNT).map(index => (
        <View key={index} style={styles.lines}>
          <Skeleton />
          <Skeleton width={index % 2 === 0 ? '78%' : '62%'} />
          <Skeleton width="34%" height={10} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.xl, paddingTop: spacing.sm },
  lines: { gap: spacing.sm },
});
