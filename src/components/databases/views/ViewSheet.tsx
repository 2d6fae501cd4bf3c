import { xor } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { DatabaseSchema, PropertyDefinition, ViewFilter } from '../../../domain/databases/databaseTypes';
import { findProperty, TITLE_PROPERTY } from '../../../domain/databases/properties';
import { buildDefaultFilter } from '../../../domain/databases/views/filterOperators';
import {
  findGroupProperty,
  getViewName,
  listGroupableProperties,
  listVisibleProperties,
} from '../../../domain/databases/views/viewSettings';
import type { DatabaseView } from '../../../domain/records/recordTypes';
import { useViewDraft } from '../../../hooks/databases/useViewDraft';
import { openScreen } from '../../../navigation/navigator';
import { Button, ButtonRow, Icon, ListGroup, ListRow, Sheet, Toggle, useSheet } from '../../common';
import { PLAIN_ICON_INSET } from '../AddItemRow';
import { FilterEditor } from './FilterEditor';
import { FilterList } from './FilterList';
import { PropertyChoices } from './PropertyChoices';
import { SortList } from './SortList';

export type ViewPanel =
  { name: 'overview' | 'newFilter' | 'newSort' | 'group' | 'visibility' } | { name: 'filter'; filterIndex: number };

interface ViewSheetProps {
  schema: DatabaseSchema;
  view: DatabaseView;
  today: string;
  initialPanel: ViewPanel;
  onOpenViewMenu(): void;
  onClose(): void;
}

/** Edits a view's filters, sorts, grouping and visible properties. Each change is saved at once. */
export function ViewSheet({
  schema,
  view: storedView,
  today,
  initialPanel,
  onOpenViewMenu,
  onClose,
}: ViewSheetProps): ReactElement {
  const { databaseId, properties } = schema;
  const sheet = useSheet(onClose);
  const { view, changeView } = useViewDraft(storedView, properties);
  const [panel, setPanel] = useState(initialPanel);
  const showOverview = (): void => setPanel({ name: 'overview' });
  const groupTitle = view.kind === 'calendar' ? 'Date property' : 'Group by';
  const groupProperty = findGroupProperty(view, properties);
  const propertiesWithTitle = [TITLE_PROPERTY, ...properties];

  function addFilter(property: PropertyDefinition): void {
    changeView({ filters: [...view.filters, buildDefaultFilter(property)] });
    setPanel({ name: 'filter', filterIndex: view.filters.length });
  }

  function changeFilter(filterIndex: number, fields: Partial<ViewFilter>): void {
    changeView(({ filters }) => ({
      filters: filters.map((filter, index) => (index === filterIndex ? { ...filter, ...fields } : filter)),
    }));
  }

  function removeFilter(filterIndex: number): void {
    changeView(({ filters }) => ({ filters: filters.filter((_, index) => index !== filterIndex) }));
  }

  function addSort(propertyId: string): void {
    changeView({ sorts: [...view.sorts, { propertyId, dir: 'asc' }] });
    showOverview();
  }

  function setGroupProperty(propertyId: string | null): void {
    changeView(view.kind === 'calendar' ? { datePropertyId: propertyId } : { groupBy: propertyId });
    showOverview();
  }

  const editPropertiesRow = (
    <ListRow
      title="Edit properties"
      leading={<Icon name="pencil-outline" />}
      onPress={() => sheet.close(() => openScreen('DatabaseProperties', { databaseId }))}
    />
  );

  function renderOverview(): ReactElement {
    return (
      <>
        <FilterList
          filters={view.filters}
          properties={properties}
          today={today}
          onChange={filters => changeView({ filters })}
          onEdit={filterIndex => setPanel({ name: 'filter', filterIndex })}
          onAdd={() => setPanel({ name: 'newFilter' })}
        />
        <SortList
          sorts={view.sorts}
          properties={properties}
          onChange={sorts => changeView({ sorts })}
          onAdd={() => setPanel({ name: 'newSort' })}
        />
        <ListGroup dividerInset={PLAIN_ICON_INSET}>
          <ListRow
            title={groupTitle}
            leading={<Icon name="format-list-group" />}
            value={groupProperty?.name ?? 'None'}
            onPress={() => setPanel({ name: 'group' })}
          />
          <ListRow
            title="Visible properties"
            leading={<Icon name="eye-outline" />}
            value={`${listVisibleProperties(view, properties).length} of ${properties.length}`}
            onPress={() => setPanel({ name: 'visibility' })}
          />
          <ListRow
            title="Rename, export or delete"
            leading={<Icon name="dots-horizontal" />}
            onPress={() => sheet.close(onOpenViewMenu)}
          />
        </ListGroup>
      </>
    );
  }

  function renderPanel(): [title: string, content: ReactNode] {
    switch (panel.name) {
      case 'overview':
        return [`${getViewName(view)} view`, renderOverview()];
      case 'newFilter':
        return [
          'Filter by',
          <PropertyChoices
            properties={propertiesWithTitle}
            getRowProps={property => ({ onPress: () => addFilter(property) })}
          />,
        ];
      case 'filter': {
        const filter = view.filters[panel.filterIndex];
        const property = findProperty(properties, filter?.propertyId ?? null);
        if (!filter || !property) return ['Filter', null];
        return [
          `Filter by ${property.name}`,
          <FilterEditor
            filter={filter}
            property={property}
            today={today}
            onChange={fields => changeFilter(panel.filterIndex, fields)}
          />,
        ];
      }
      case 'newSort':
        return [
          'Sort by',
          <PropertyChoices
            properties={propertiesWithTitle}
            getRowProps={({ id }) => ({
              disabled: view.sorts.some(sort => sort.propertyId === id),
              hasChevron: false,
              onPress: () => addSort(id),
            })}
          />,
        ];
      case 'group':
        return [
          groupTitle,
          <PropertyChoices
            properties={listGroupableProperties(view.kind, properties)}
            getRowProps={({ id }) => ({ isChecked: id === groupProperty?.id, onPress: () => setGroupProperty(id) })}
          >
            {view.kind === 'table' ? (
              <ListRow
                title="None"
                leading={<Icon name="cancel" />}
                isChecked={!groupProperty}
                onPress={() => setGroupProperty(null)}
              />
            ) : (
              editPropertiesRow
            )}
          </PropertyChoices>,
        ];
      case 'visibility':
        return [
          'Visible properties',
          <PropertyChoices
            properties={properties}
            getRowProps={({ id, name }) => ({
              control: (
                <Toggle
                  label={`Show ${name}`}
                  isOn={!view.hiddenPropertyIds.includes(id)}
                  onChange={() => changeView({ hiddenPropertyIds: xor(view.hiddenPropertyIds, [id]) })}
                />
              ),
            })}
          >
            {editPropertiesRow}
          </PropertyChoices>,
        ];
    }
  }

  function renderPanelButtons(): ReactNode {
    if (panel.name === 'overview') return null;
    if (panel.name === 'newFilter' || panel.name === 'newSort')
      return <Button label="Cancel" variant="secondary" onPress={showOverview} />;
    const closePanel = (): void => (panel === initialPanel ? sheet.close() : showOverview());
    const doneButton = <Button label="Done" onPress={closePanel} />;
    if (panel.name !== 'filter' || panel !== initialPanel) return doneButton;
    // Opened from a chip, the panel never shows the list in which filters are removed.
    return (
      <ButtonRow>
        <Button label="Remove" variant="secondary" onPress={() => sheet.close(() => removeFilter(panel.filterIndex))} />
        {doneButton}
      </ButtonRow>
    );
  }

  const [title, content] = renderPanel();
  return (
    <Sheet sheet={sheet} title={title} footer={renderPanelButtons()}>
      {content}
    </Sheet>
  );
}
