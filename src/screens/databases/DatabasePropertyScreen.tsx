import type { ReactElement } from 'react';
import { EmptyState, QueryBoundary, Screen } from '../../components/common';
import { PropertyEditor } from '../../components/databases/properties/PropertyEditor';
import { findProperty } from '../../domain/databases/properties';
import { useDatabaseSchema } from '../../hooks/databases/useDatabaseQueries';
import { goBack } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';

export function DatabasePropertyScreen({ route }: RouteProps<'DatabaseProperty'>): ReactElement {
  const { databaseId, propertyId } = route.params;
  const schemaQuery = useDatabaseSchema(databaseId);
  const property = findProperty(schemaQuery.data?.properties ?? [], propertyId);

  return (
    <Screen title={property?.name ?? 'Property'}>
      <QueryBoundary query={schemaQuery}>
        {() =>
          property ? (
            <PropertyEditor databaseId={databaseId} property={property} />
          ) : (
            <EmptyState
              icon="trash-can-outline"
              tone="neutral"
              title="This property was deleted"
              message="It is no longer part of the database."
              action={{ label: 'Go back', onPress: goBack }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
