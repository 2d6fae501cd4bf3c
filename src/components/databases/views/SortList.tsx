import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import type { PropertyDefinition, ViewSort } from '../../../domain/databases/databaseTypes';
import { findProperty } from '../../../domain/databases/properties';
import { MAX_SORT_COUNT, SORT_LIMIT_MESSAGE, sortDirectionLabels } from '../../../domain/databases/views/viewSettings';
import { showToast } from '../../../hooks/core/toasts';
import { Badge, Icon, IconButton, ListGroup, ListRow } from '../../common';
import { AddItemRow, PLAIN_ICON_INSET } from '../AddItemRow';
import { propertyTypeIcons } from '../databaseIcons';

interface SortListProps {
  sorts: readonly ViewSort[];
  properties: readonly PropertyDefinition[];
  onChange(sorts: ViewSort[]): void;
  onAdd(): void;
}

/** Below this width, in points at the default text size, the direction moves under the property's name. */
const MIN_SINGLE_LINE_WIDTH = 360;

export function SortList({ sorts, properties, onChange, onAdd }: SortListProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isSingleLine = width / fontScale >= MIN_SINGLE_LINE_WIDTH;
  const isAtLimit = sorts.length >= MAX_SORT_COUNT;

  function renderSort(sort: ViewSort, index: number): ReactElement | null {
    const property = findProperty(properties, sort.propertyId);
    if (!property) return null;
    const directionLabel = sortDirectionLabels[property.type][sort.dir];
    const otherSorts = sorts.filter(other => other !== sort);
    const insertSort = (newSort: ViewSort, newIndex: number): void =>
      onChange([...otherSorts.slice(0, newIndex), newSort, ...otherSorts.slice(newIndex)]);

    const controls = (
      <>
        {sorts.length > 1 && (
          <IconButton
            icon="arrow-up"
            label={`Move ${property.name} up`}
            size={18}
            color="textSecondary"
            disabled={index === 0}
            onPress={() => insertSort(sort, index - 1)}
          />
        )}
        <IconButton
          icon="close"
          label={`Remove the sort by ${property.name}`}
          size={18}
          color="textSecondary"
          onPress={() => onChange(otherSorts)}
        />
      </>
    );
    return (
      <ListRow
        key={property.id}
        title={property.name}
        leading={<Icon name={propertyTypeIcons[property.type]} />}
        subtitle={isSingleLine ? undefined : directionLabel}
        trailing={
          isSingleLine && (
            <View style={styles.direction}>
              <Badge label={directionLabel} />
            </View>
          )
        }
        control={controls}
        onPress={() => insertSort({ ...sort, dir: sort.dir === 'asc' ? 'desc' : 'asc' }, index)}
      />
    );
  }

  return (
    <ListGroup
      label={sorts.length > 0 ? `Sort · ${sorts.length} of ${MAX_SORT_COUNT}` : 'Sort'}
      dividerInset={PLAIN_ICON_INSET}
    >
      {sorts.map(renderSort)}
      <AddItemRow
        label="Add sort"
        isDimmed={isAtLimit}
        onPress={isAtLimit ? () => showToast(SORT_LIMIT_MESSAGE) : onAdd}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  direction: { maxWidth: '55%', marginRight: -spacing.md },
});
