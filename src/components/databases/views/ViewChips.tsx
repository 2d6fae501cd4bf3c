import type { ReactElement } from 'react';
import type { PropertyDefinition } from '../../../domain/databases/databaseTypes';
import { findProperty } from '../../../domain/databases/properties';
import { describeFilter } from '../../../domain/databases/views/filterOperators';
import { sortDirectionLabels } from '../../../domain/databases/views/viewSettings';
import type { DatabaseView } from '../../../domain/records/recordTypes';
import { Chip, ChipRow } from '../../common';
import type { ViewPanel } from './ViewSheet';

interface ViewChipsProps {
  view: DatabaseView;
  properties: readonly PropertyDefinition[];
  today: string;
  onOpenPanel(panel: ViewPanel): void;
}

/** The button that opens the view sheet, then a chip for each active filter and sort. */
export function ViewChips({ view, properties, today, onOpenPanel }: ViewChipsProps): ReactElement {
  const openOverview = (): void => onOpenPanel({ name: 'overview' });
  // The view sheet leaves out filters on deleted properties, so the indexes must too.
  const filters = view.filters.filter(filter => findProperty(properties, filter.propertyId));
  return (
    <ChipRow>
      <Chip label="View" accessibilityLabel="View settings" icon="tune-variant" onPress={openOverview} />
      {filters.map((filter, filterIndex) => {
        const property = findProperty(properties, filter.propertyId);
        const labels = property && describeFilter(filter, property, today);
        return (
          labels && (
            <Chip
              key={filterIndex}
              isSelected
              label={[property.name, ...labels].join(' ')}
              onPress={() => onOpenPanel({ name: 'filter', filterIndex })}
            />
          )
        );
      })}
      {view.sorts.map(({ propertyId, dir }) => {
        const property = findProperty(properties, propertyId);
        return (
          property && (
            <Chip
              key={propertyId}
              isSelected
              label={property.name}
              accessibilityLabel={`Sorted by ${property.name}, ${sortDirectionLabels[property.type][dir]}`}
              icon={dir === 'asc' ? 'arrow-up' : 'arrow-down'}
              onPress={openOverview}
            />
          )
        );
      })}
    </ChipRow>
  );
}
