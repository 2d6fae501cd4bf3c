import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { Card, Skeleton } from '../common';

const LINE_WIDTHS = ['100%', '96%', '100%', '62%', '100%', '92%', '100%', '48%'] as const;

export function PdfPageSkeleton(): ReactElement {
  return (
    <Card accessible role="progressbar" aria-label="Opening the PDF" style={styles.page}>
      <Skeleton width="55%" height={24} />
      {LINE_WIDTHS.map((width, index) => (
        <Skeleton key={index} width={width} height={10} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, width: '100%', maxWidth: sizes.textColumn, alignSelf: 'center', padding: spacing.xxl },
});
