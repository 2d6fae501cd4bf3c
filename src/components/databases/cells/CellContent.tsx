import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import type { CellValue, PropertyDefinition } from '../../../domain/databases/databaseTypes';
import { getOptionTone, listSelectedOptions } from '../../../domain/databases/options';
import { hasOptions } from '../../../domain/databases/properties';
import { formatCellLabel } from '../../../domain/databases/values/formatCell';
import { AppText, Badge } from '../../common';

export interface CellContentProps {
  property: PropertyDefinition;
  value: CellValue;
  today: string;
  /** Shows the whole value on several lines instead of cutting it at one. */
  wraps?: boolean;
}

const MAX_SINGLE_LINE_OPTION_COUNT = 2;
const MAX_WRAPPED_LINE_COUNT = 6;

/** A value as text, or as badges for a select or multi-select. */
export function CellContent({ property, value, today, wraps }: CellContentProps): ReactElement {
  if (!hasOptions(property.type)) {
    return (
      <AppText
        variant="secondary"
        color={property.type === 'url' ? 'primary' : 'text'}
        isNumeric={property.type === 'number'}
        numberOfLines={wraps ? MAX_WRAPPED_LINE_COUNT : 1}
        style={styles.shrink}
      >
        {formatCellLabel(value, property, today)}
      </AppText>
    );
  }

  const options = listSelectedOptions(value, property.options);
  const shownOptions = wraps ? options : options.slice(0, MAX_SINGLE_LINE_OPTION_COUNT);
  return (
    <View style={[styles.badges, wraps && styles.wrapping]}>
      {shownOptions.map(option => (
        <View key={option.id} style={styles.shrink}>
          <Badge label={option.name} tone={getOptionTone(option)} />
        </View>
      ))}
      {options.length > shownOptions.length && (
        <Badge label={`+${options.length - shownOptions.length}`} tone="neutral" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  badges: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  wrapping: { flexWrap: 'wrap' },
});
