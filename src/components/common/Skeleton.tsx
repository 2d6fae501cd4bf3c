import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { radius, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { Card } from './Card';

export function Skeleton({ width = '100%', height = 14 }: { width?: DimensionValue; height?: number }): ReactElement {
  return <View style={[useStyles().shape, { width, height }]} />;
}

/** The loading state of a `ListGroup`. */
export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Card isPadded={false} accessible role="progressbar" aria-label="Loading">
      {range(rowCount).map(index => (
        <View key={index} style={styles.row}>
          <Skeleton width={32} height={32} />
          <Skeleton width={index % 2 === 0 ? '60%' : '42%'} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  shape: { borderRadius: radius.tile, backgroundColor: colors.surfaceMuted },
  row: { minHeight: sizes.row, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: 14 },
}));
