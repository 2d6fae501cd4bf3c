import type { ReactElement } from 'react';
import type { PropertyDefinition, ViewSort } from '../../../domain/databases/databaseTypes';
import { TITLE_PROPERTY } from '../../../domain/databases/properties';
import {
  aggregateLabels,
  computeTotal,
  findAggregateOperation,
  formatTotal,
  listAggregateOperations,
} from '../../../domain/databases/views/columnTotals';
import { listResultRows, type ViewResult } from '../../../domain/databases/views/viewResult';
import { sortDirectionLabels } from '../../../domain/databases/views/viewSettings';
import type { DatabaseView } from '../../../domain/records/recordTypes';
import { useUpdateView } from '../../../hooks/databases/useUpdateView';
import { openScreen } from '../../../navigation/navigator';
import { MenuSheet, type MenuItem } from '../../common';

interface ColumnMenuProps {
  view: DatabaseView;
  property: PropertyDefinition;
  onClose(): void;
}

export function ColumnMenuSheet({
  view,
  property,
  onOpenTotalMenu,
  onClose,
}: ColumnMenuProps & { onOpenTotalMenu(): void }): ReactElement {
  const updateView = useUpdateView(view.id);
  const propertyId = property.id;
  const isGroupProperty = view.groupBy === propertyId;

  function setSort(dir: ViewSort['dir']): void {
    updateView({ sorts: [{ propertyId, dir }, ...view.sorts.filter(sort => sort.propertyId !== propertyId)] });
  }

  const commonItems: MenuItem[] = [
    { title: `Sort: ${sortDirectionLabels[property.type].asc}`, icon: 'arrow-up', onPress: () => setSort('asc') },
    { title: `Sort: ${sortDirectionLabels[property.type].desc}`, icon: 'arrow-down', onPress: () => setSort('desc') },
    { title: 'Show a total', icon: 'sigma', onPress: onOpenTotalMenu },
  ];
  const propertyItems: MenuItem[] = [
    {
      title: isGroupProperty ? 'Stop grouping' : 'Group by this',
      icon: 'format-list-group',
      onPress: () => updateView({ groupBy: isGroupProperty ? null : propertyId }),
    },
    {
      title: 'Hide in this view',
      icon: 'eye-off-outline',
      onPress: () => updateView({ hiddenPropertyIds: [...view.hiddenPropertyIds, propertyId] }),
    },
    {
      title: 'Edit property',
      icon: 'pencil-outline',
      onPress: () => openScreen('DatabaseProperty', { databaseId: view.databaseId, propertyId }),
    },
  ];
  const items = property === TITLE_PROPERTY ? commonItems : [...commonItems, ...propertyItems];
  return <MenuSheet title={property.name} items={items} onClose={onClose} />;
}

/** Shows each total of a column, and chooses the one in the table's footer. */
export function TotalMenuSheet({
  view,
  property,
  result,
  onClose,
}: ColumnMenuProps & { result: ViewResult }): ReactElement {
  const updateView = useUpdateView(view.id);
  const selectedOperation = findAggregateOperation(view.aggregates, property);
  const otherAggregates = view.aggregates.filter(({ propertyId }) => propertyId !== property.id);
  const total = computeTotal(listResultRows(result), property.id);

  const items: MenuItem[] = [
    { title: 'None', isChecked: !selectedOperation, onPress: () => updateView({ aggregates: otherAggregates }) },
    ...listAggregateOperations(property.type).map(operation => ({
      title: aggregateLabels[operation],
      value: formatTotal(total, operation),
      isChecked: operation === selectedOperation,
      onPress: () => updateView({ aggregates: [...otherAggregates, { propertyId: property.id, operation }] }),
    })),
  ];
  return (
    <MenuSheet
      title={`Total of ${property.name}`}
      items={items}
      footnote="Totals cover the rows in this view and skip empty cells."
      onClose={onClose}
    />
  );
}
