import { buildOptionChanges } from '../../domain/databases/databaseChanges';
import type { DatabaseSchema, PropertyDefinition, SelectOption } from '../../domain/databases/databaseTypes';
import {
  buildMissingOptions,
  deriveOptionId,
  MAX_OPTION_COUNT,
  OPTION_LIMIT_MESSAGE,
} from '../../domain/databases/options';
import { assertNameAvailable, findProperty, hasOptions } from '../../domain/databases/properties';
import { formatStoredValue } from '../../domain/databases/values/convertValue';
import { parseOptionNames } from '../../domain/databases/values/parseValue';
import { UserFacingError } from '../../domain/errors';
import { deleteRecord, updateRecord, upsertRecord } from '../../domain/records/recordChanges';
import { createId } from '../../domain/records/recordIds';
import { listCellsWithoutOptions } from '../../storage/databases/rowRepository';
import { listProperties } from '../../storage/databases/schemaRepository';
import { commitUndoable, type UndoOperation } from '../workspace/commitUndoable';
import type { Workspace } from '../workspace/Workspace';
import type { PropertyReference } from './properties';

/** Adds an option after the others and returns its id. */
export async function createOption(
  { database, store }: Workspace,
  { databaseId, propertyId }: PropertyReference,
  name: string,
): Promise<string> {
  const options = findProperty(await listProperties(database, databaseId), propertyId)?.options ?? [];
  assertNameAvailable(name, options);
  if (options.length >= MAX_OPTION_COUNT) throw new UserFacingError(OPTION_LIMIT_MESSAGE);
  const optionId = createId();
  const newOptions = buildMissingOptions(options, [name], () => optionId);
  await store.commitAction('option.create', buildOptionChanges(databaseId, propertyId, newOptions));
  return optionId;
}

export async function updateOption(
  { store }: Workspace,
  property: PropertyDefinition,
  optionId: string,
  fields: Partial<Pick<SelectOption, 'name' | 'color'>>,
): Promise<void> {
  if (fields.name !== undefined) assertNameAvailable(fields.name, property.options, optionId);
  await store.commitAction('option.update', [updateRecord('propertyOption', optionId, fields)]);
}

/** Cells and filters keep the option's id and ignore it, so undoing restores them. */
export function deleteOption(workspace: Workspace, optionId: string): Promise<UndoOperation> {
  return commitUndoable(workspace, 'option.delete', [deleteRecord('propertyOption', optionId)]);
}

/**
 * Creates the options named by cells that an offline device wrote before their property became a select. The ids are
 * derived and the records are upserted, so every device agrees and a deleted option stays deleted.
 */
export async function createOptionsForLateCells(
  { database, store }: Workspace,
  { databaseId, properties }: DatabaseSchema,
): Promise<void> {
  for (const property of properties.filter(({ type }) => hasOptions(type))) {
    const propertyId = property.id;
    const cells = await listCellsWithoutOptions(database, propertyId);
    const names = cells.flatMap(cell => parseOptionNames(formatStoredValue(cell, property), property.type));
    const changes = buildMissingOptions(property.options, names, name => deriveOptionId(propertyId, name)).map(
      ({ id, ...fields }) => upsertRecord('propertyOption', id, { ...fields, databaseId, propertyId }),
    );
    if (changes.length > 0) await store.commitAction('option.create', changes);
  }
}
