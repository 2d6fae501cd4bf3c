import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { createThemedStyles } from '../../../context/ThemeContext';
import type { PropertyDefinition } from '../../../domain/databases/databaseTypes';
import type { TableLayout } from './tableColumns';

export interface TableGeometry extends TableLayout {
  scrollX: SharedValue<number>;
}

interface PinnedViewProps {
  scrollX: SharedValue<number>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Stays at the left edge while the table scrolls sideways. */
export function PinnedView({ scrollX, style, children }: PinnedViewProps): ReactElement {
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.value }] }));
  return <Animated.View style={[style, pinnedStyle]}>{children}</Animated.View>;
}

interface TableLineProps {
  geometry: TableGeometry;
  titleCell: ReactNode;
  renderCell(property: PropertyDefinition): ReactNode;
  trailing?: ReactNode;
}

/** The grid of one line of the table: the header, a row or the totals. */
export function TableLine({ geometry, titleCell, renderCell, trailing }: TableLineProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <PinnedView scrollX={geometry.scrollX} style={[styles.cell, styles.titleCell, { width: geometry.titleWidth }]}>
        {titleCell}
      </PinnedView>
      {geometry.columns.map(({ property, width }) => (
        <View key={property.id} style={[styles.cell, { width }]}>
          {renderCell(property)}
        </View>
      ))}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  line: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  cell: { flexDirection: 'row', alignItems: 'center' },
  titleCell: {
    zIndex: 1,
    paddingLeft: 4,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
