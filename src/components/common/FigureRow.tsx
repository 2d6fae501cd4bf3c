import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../constants/theme';
import { AppText } from './AppText';

export interface Figure {
  label: string;
  value: number | string;
  color?: ColorName;
}

/** Labelled figures side by side at equal widths. */
export function FigureRow({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, color }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="sheetTitle" color={color} isCentered isNumeric>
            {value.toLocaleString('en-US')}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  figure: { flex: 1 },
});
