import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import type { PropertyDefinition, ViewFilter } from '../../../domain/databases/databaseTypes';
import { findProperty } from '../../../domain/databases/properties';
import { describeFilter } from '../../../domain/databases/views/filterOperators';
import { Badge, Icon, IconButton, ListGroup, ListRow } from '../../common';
import { AddItemRow, PLAIN_ICON_INSET } from '../AddItemRow';
import { propertyTypeIcons } from '../databaseIcons';

interface FilterListProps {
  filters: readonly ViewFilter[];
  properties: readonly PropertyDefinition[];
  today: string;
  onChange(filters: ViewFilter[]): void;
  onEdit(filterIndex: number): void;
  onAdd(): void;
}

export function FilterList({ filters, properties, today, onChange, onEdit, onAdd }: FilterListProps): ReactElement {
  function renderFilter(filter: ViewFilter, index: number): ReactElement | null {
    const property = findProperty(properties, filter.propertyId);
    if (!property) return null;
    const [operatorLabel = 'Unfinished', valueLabel] = describeFilter(filter, property, today) ?? [];
    return (
      <ListRow
        key={index}
        title={property.name}
        leading={<Icon name={propertyTypeIcons[property.type]} />}
        trailing={
          <View style={styles.badges}>
            <Badge label={operatorLabel} tone="neutral" />
            {valueLabel !== undefined && (
              <View style={styles.value}>
                <Badge label={valueLabel} />
              </View>
            )}
          </View>
        }
        control={
          <IconButton
            icon="close"
            label={`Remove the filter on ${property.name}`}
            size={18}
            color="textSecondary"
            onPress={() => onChange(filters.filter(other => other !== filter))}
          />
        }
        onPress={() => onEdit(index)}
      />
    );
  }

  return (
    <ListGroup label="Show rows that match all" dividerInset={PLAIN_ICON_INSET}>
      {filters.map(renderFilter)}
      <AddItemRow label="Add filter" onPress={onAdd} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  badges: { maxWidth: '68%', flexDirection: 'row', gap: 6, marginRight: -spacing.md },
  value: { flexShrink: 1 },
});
