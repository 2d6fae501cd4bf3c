import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { Skeleton } from '../common';
import { TABLE_ROW_HEIGHT } from './table/tableColumns';

const TAB_COUNT = 3;
const ROW_COUNT = 8;

export function DatabaseSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <View style={styles.line}>
        {range(TAB_COUNT).map(index => (
          <Skeleton key={index} width={68} height={18} />
        ))}
      </View>
      <View style={styles.line}>
        <Skeleton width={80} height={30} />
      </View>
      {range(ROW_COUNT).map(index => (
        <View key={index} style={styles.line}>
          <View style={styles.titleCell}>
            <Skeleton width={index % 2 === 0 ? '90%' : '65%'} />
          </View>
          <Skeleton width="20%" />
          <Skeleton width="20%" />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  line: {
    height: TABLE_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  titleCell: { width: '44%' },
}));
