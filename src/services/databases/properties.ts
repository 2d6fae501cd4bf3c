import { buildPropertyChanges } from '../../domain/databases/databaseChanges';
import type { PropertyType } from '../../domain/databases/databaseTypes';
import { buildMissingOptions, MAX_OPTION_COUNT, OPTION_LIMIT_MESSAGE } from '../../domain/databases/options';
import { planTypeChange, type TypeChangePlan } from '../../domain/databases/planTypeChange';
import { assertNameAvailable, findProperty } from '../../domain/databases/properties';
import type { Notation } from '../../domain/databases/values/parseValue';
import { removeMissingProperties } from '../../domain/databases/views/repairView';
import { UserFacingError } from '../../domain/errors';
import { ORDER_STEP } from '../../domain/records/orderKeys';
import { deleteRecord, updateRecord } from '../../domain/records/recordChanges';
import { createId } from '../../domain/records/recordIds';
import { listPropertyCells } from '../../storage/databases/rowRepository';
import { listProperties, readSchema } from '../../storage/databases/schemaRepository';
import { commitUndoable, type UndoOperation } from '../workspace/commitUndoable';
import type { Workspace } from '../workspace/Workspace';

export interface PropertyReference {
  databaseId: string;
  propertyId: string;
}

export interface NewProperty {
  name: string;
  type: PropertyType;
  optionNames?: readonly string[];
}

export interface TypeChange extends PropertyReference {
  type: PropertyType;
  chosenNotation?: Notation;
}

/** Adds a property after the others and returns its id. */
export async function createProperty(
  { database, store }: Workspace,
  databaseId: string,
  { name, type, optionNames = [] }: NewProperty,
): Promise<string> {
  const properties = await listProperties(database, databaseId);
  assertNameAvailable(name, properties);
  const order = (properties.at(-1)?.order ?? 0) + ORDER_STEP;
  const property = { id: createId(), name, type, order, options: buildMissingOptions([], optionNames) };
  await store.commitAction('property.create', buildPropertyChanges(databaseId, property));
  return property.id;
}

export async function renameProperty(
  { database, store }: Workspace,
  { databaseId, propertyId }: PropertyReference,
  name: string,
): Promise<void> {
  assertNameAvailable(name, await listProperties(database, databaseId), propertyId);
  await store.commitAction('property.rename', [updateRecord('property', propertyId, { name })]);
}

/** Deletes the property and removes it from every view. Its cells stay stored, so undoing restores them. */
export async function deleteProperty(
  workspace: Workspace,
  { databaseId, propertyId }: PropertyReference,
): Promise<UndoOperation> {
  const { properties, views } = await readSchema(workspace.database, databaseId);
  const remainingProperties = properties.filter(({ id }) => id !== propertyId);
  return commitUndoable(workspace, 'property.delete', [
    deleteRecord('property', propertyId),
    ...views.map(view => updateRecord('view', view.id, removeMissingProperties(view, remainingProperties))),
  ]);
}

export async function previewTypeChange(
  { database }: Workspace,
  { databaseId, propertyId, type, chosenNotation }: TypeChange,
): Promise<TypeChangePlan> {
  const schema = await readSchema(database, databaseId);
  const property = findProperty(schema.properties, propertyId);
  if (!property) throw new UserFacingError('This property was deleted.');
  const cells = await listPropertyCells(database, databaseId, propertyId);
  return planTypeChange({ schema, property, cells, type, chosenNotation });
}

export async function changePropertyType(workspace: Workspace, typeChange: TypeChange): Promise<UndoOperation> {
  const plan = await previewTypeChange(workspace, typeChange);
  if (plan.question && !typeChange.chosenNotation) throw new UserFacingError(plan.question.prompt);
  if (plan.optionCount > MAX_OPTION_COUNT) throw new UserFacingError(OPTION_LIMIT_MESSAGE);
  return commitUndoable(workspace, 'property.changeType', plan.buildChanges());
}
