import { buildRow, getCellValue } from '../../src/domain/databases/buildRow';
import { buildColumnDraft } from '../../src/domain/databases/columns/columnDrafts';
import { planDatabase } from '../../src/domain/databases/columns/planDatabase';
import type { CellValue, PropertyDefinition, PropertyType, ViewKind } from '../../src/domain/databases/databaseTypes';
import { buildMissingOptions } from '../../src/domain/databases/options';
import { formatCellText } from '../../src/domain/databases/values/formatCell';
import { createRecord } from '../../src/domain/records/recordChanges';
import { deriveId } from '../../src/domain/records/recordIds';
import type { Workspace } from '../../src/services/workspace/Workspace';
import { listRows } from '../../src/storage/databases/rowRepository';
import { readSchema } from '../../src/storage/databases/schemaRepository';

/** Returns a property whose id is its type, and whose option ids are their names. */
export function buildProperty(type: PropertyType, optionNames = ['Todo', 'Doing', 'Done']): PropertyDefinition {
  const options = type === 'select' || type === 'multiSelect' ? buildMissingOptions([], optionNames, name => name) : [];
  return { id: type, name: type, type, order: 0, options };
}

/** Returns a row at position `order` with `values`, which are keyed by property id. */
export function buildTestRow(
  order: number,
  values: Record<string, CellValue>,
  properties: readonly PropertyDefinition[],
) {
  const storedValues = Object.fromEntries(
    Object.entries(values).map(([id, value]) => [id, { value, valueType: null }]),
  );
  return buildRow({ id: `row-${order}`, title: `Row ${order}`, order, storedValues }, properties);
}

/** Returns one row for each of `values`. */
export function buildColumnRows(property: PropertyDefinition, values: readonly CellValue[]) {
  return values.map((value, index) => buildTestRow(index, { [property.id]: value }, [property]));
}

function getPropertyByName(properties: readonly PropertyDefinition[], name: string) {
  const property = properties.find(candidate => candidate.name === name);
  if (!property) throw new Error(`No property is named "${name}"`);
  return property;
}

/** Returns the changes that create a database. Each of `rows` is a title followed by the text of each cell. */
export function buildDatabase(types: Record<string, PropertyType>, rows: string[][], title = 'Reading list') {
  const page = createRecord('page', { title, isDatabase: true });
  const columns = Object.entries(types).map(([name, type], index) =>
    buildColumnDraft({ name, texts: rows.map(row => row[index + 1] ?? '') }, type),
  );
  const plan = planDatabase(page.id, columns);
  const rowPages = rows.map((row, order) => createRecord('page', { parentId: page.id, title: row[0], order }));
  const cells = rowPages.flatMap((rowPage, rowIndex) => plan.buildRowChanges(rowIndex, rowPage.id));
  return {
    databaseId: page.id,
    rowIds: rowPages.map(rowPage => rowPage.id),
    changes: [page, ...plan.schemaChanges, ...rowPages, ...cells],
    getProperty: (name: string) => getPropertyByName(plan.properties, name),
    getViewId: (kind: ViewKind) => deriveId('view', page.id, kind),
  };
}

export async function addDatabase(workspace: Workspace, ...definition: Parameters<typeof buildDatabase>) {
  const database = buildDatabase(...definition);
  await workspace.store.commitAction('database.create', database.changes);
  return database;
}

/** Returns the text of the named property in each row. */
export async function readColumnTexts({ database }: Workspace, databaseId: string, name: string) {
  const schema = await readSchema(database, databaseId);
  const property = getPropertyByName(schema.properties, name);
  return (await listRows(database, schema)).map(row => formatCellText(getCellValue(row, property.id), property));
}
