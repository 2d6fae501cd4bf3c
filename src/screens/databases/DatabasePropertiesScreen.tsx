import { useState, type ReactElement } from 'react';
import { EmptyState, QueryBoundary, Screen } from '../../components/common';
import { AddItemRow } from '../../components/databases/AddItemRow';
import { MoveButtons } from '../../components/databases/MoveButtons';
import { NewPropertySheet } from '../../components/databases/properties/NewPropertySheet';
import { PropertyChoices } from '../../components/databases/views/PropertyChoices';
import type { DatabaseSchema } from '../../domain/databases/databaseTypes';
import { propertyTypeLabels } from '../../domain/databases/properties';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useDatabaseSchema } from '../../hooks/databases/useDatabaseQueries';
import { openScreen } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import { moveRecord } from '../../services/databases/moveRecord';

export function DatabasePropertiesScreen({ route }: RouteProps<'DatabaseProperties'>): ReactElement {
  const { databaseId } = route.params;
  const runOperation = useRunOperation();
  const schemaQuery = useDatabaseSchema(databaseId);
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: 'Add property', onPress: () => setIsAdding(true) };

  function renderProperties({ properties }: DatabaseSchema): ReactElement {
    if (properties.length === 0) {
      return (
        <EmptyState
          icon="format-list-bulleted-type"
          title="No properties yet"
          message="Give every row a status, a date, a number or a link."
          action={addAction}
        />
      );
    }
    return (
      <PropertyChoices
        properties={properties}
        getRowProps={({ id, name, type }, index) => ({
          subtitle: propertyTypeLabels[type],
          control: (
            <MoveButtons
              itemName={name}
              index={index}
              itemCount={properties.length}
              onMove={targetIndex =>
                runOperation(workspace => moveRecord(workspace, 'property', properties, id, targetIndex))
              }
            />
          ),
          onPress: () => openScreen('DatabaseProperty', { databaseId, propertyId: id }),
        })}
      >
        <AddItemRow {...addAction} />
      </PropertyChoices>
    );
  }

  return (
    <Screen title="Properties" subtitle="Every view shows them in this order.">
      <QueryBoundary query={schemaQuery}>{renderProperties}</QueryBoundary>
      {isAdding && schemaQuery.data && (
        <NewPropertySheet schema={schemaQuery.data} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}
