import type { UseQueryResult } from '@tanstack/react-query';
import type { DatabaseRow, DatabaseSchema } from '../../domain/databases/databaseTypes';
import type { TypeChangePlan } from '../../domain/databases/planTypeChange';
import { proposeConversion, type Conversion } from '../../services/databases/convertPage';
import { previewTypeChange, type TypeChange } from '../../services/databases/properties';
import { listRows } from '../../storage/databases/rowRepository';
import { readSchema } from '../../storage/databases/schemaRepository';
import { useReplicaQuery } from '../core/useReplicaQuery';

export function useDatabaseSchema(databaseId: string): UseQueryResult<DatabaseSchema> {
  return useReplicaQuery({
    queryKey: ['databaseSchema', databaseId],
    read: ({ database }) => readSchema(database, databaseId),
    dependsOn: ['property', 'propertyOption', 'view'],
  });
}

/** `row` is undefined when the page is in the trash. */
export function useDatabaseRow(
  databaseId: string,
  rowId: string,
): UseQueryResult<{ schema: DatabaseSchema; row: DatabaseRow | undefined }> {
  return useReplicaQuery({
    queryKey: ['databaseRow', databaseId, rowId],
    async read({ database }) {
      const schema = await readSchema(database, databaseId);
      const [row] = await listRows(database, schema, [rowId]);
      return { schema, row };
    },
    dependsOn: ({ entity, record }) =>
      entity === 'rowValue'
        ? record.rowPageId === rowId
        : entity === 'property' || entity === 'propertyOption' || record.id === rowId,
  });
}

export function useTypeChangePlan(typeChange: TypeChange): UseQueryResult<TypeChangePlan> {
  return useReplicaQuery({
    queryKey: ['typeChangePlan', typeChange],
    read: workspace => previewTypeChange(workspace, typeChange),
    dependsOn: ['page', 'property', 'propertyOption', 'rowValue'],
    keepsPreviousData: true,
  });
}

/** Reads once for each `visitKey`, so that a sync never replaces the columns that the user is editing. */
export function useProposedConversion(pageId: string, visitKey: string): UseQueryResult<Conversion> {
  return useReplicaQuery({
    queryKey: ['proposedConversion', pageId, visitKey],
    read: workspace => proposeConversion(workspace, pageId),
    dependsOn: [],
  });
}
