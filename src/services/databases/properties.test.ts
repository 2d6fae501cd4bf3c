import { addDatabase, readColumnTexts } from '../../../test/support/databases';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import type { PropertyType } from '../../domain/databases/databaseTypes';
import { readSchema } from '../../storage/databases/schemaRepository';
import { moveRecord } from './moveRecord';
import { createOption, deleteOption, updateOption } from './options';
import { changePropertyType, createProperty, deleteProperty, previewTypeChange } from './properties';
import { setCellValue } from './rows';
import { updateView } from './views';

async function openColumn(type: PropertyType, texts: string[]) {
  const workspace = await openTestWorkspace();
  const database = await addDatabase(
    workspace,
    { Value: type },
    texts.map(text => ['Row', text]),
  );
  const { databaseId } = database;
  const property = database.getProperty('Value');
  return {
    ...database,
    workspace,
    property,
    reference: { databaseId, propertyId: property.id },
    readTexts: () => readColumnTexts(workspace, databaseId, 'Value'),
    readCurrentSchema: () => readSchema(workspace.database, databaseId),
  };
}

describe('changing a type', () => {
  it.each<[PropertyType, PropertyType, string[], string[]]>([
    ['text', 'number', ['1,234', '2.5', '12 apples'], ['1234', '2.5', '']],
    ['text', 'date', ['Mar 4, 2027', 'Feb 30'], ['2027-03-04', '']],
    ['text', 'select', ['Todo', 'todo'], ['Todo', 'Todo']],
    ['text', 'multiSelect', ['a, b'], ['a, b']],
    ['select', 'text', ['Todo'], ['Todo']],
    ['select', 'multiSelect', ['Doe, Jane'], ['Doe, Jane']],
    ['multiSelect', 'select', ['a, b', 'b'], ['a', 'b']],
    ['number', 'text', ['1234.5'], ['1234.5']],
    ['checkbox', 'number', ['Yes', 'No'], ['1', '0']],
    ['date', 'url', ['2027-03-04'], ['']],
  ])('from %s to %s keeps the values that convert', async (oldType, type, texts, expected) => {
    const { workspace, reference, readTexts } = await openColumn(oldType, texts);

    await changePropertyType(workspace, { ...reference, type });

    expect(await readTexts()).toEqual(expected);
  });

  it('first counts the kept, shortened and emptied values', async () => {
    const { workspace, reference } = await openColumn('text', ['1', '$2', 'three', '']);

    const plan = await previewTypeChange(workspace, { ...reference, type: 'number' });

    expect(plan).toMatchObject({ keptCount: 1, shortenedTexts: ['$2'], emptiedTexts: ['three'] });
  });

  it('counts a multi-select with several options as shortened', async () => {
    const { workspace, reference } = await openColumn('multiSelect', ['a, b', 'b']);

    expect((await previewTypeChange(workspace, { ...reference, type: 'select' })).shortenedTexts).toEqual(['a, b']);
  });

  it('is refused until an ambiguous value is explained', async () => {
    const { workspace, reference } = await openColumn('text', ['03/04/2027']);

    await expect(changePropertyType(workspace, { ...reference, type: 'date' })).rejects.toThrow('03/04/2027');
  });

  it('can be undone', async () => {
    const { workspace, reference, readTexts } = await openColumn('text', ['1,234.5', '$2', 'three']);
    const undoChange = await changePropertyType(workspace, { ...reference, type: 'number' });

    await undoChange();

    expect(await readTexts()).toEqual(['1,234.5', '$2', 'three']);
  });

  it('keeps an edit that was made before the undo', async () => {
    const { workspace, reference, property, rowIds, readTexts } = await openColumn('text', ['three']);
    const undoChange = await changePropertyType(workspace, { ...reference, type: 'number' });
    await setCellValue(workspace, rowIds[0], { ...property, type: 'number' }, 4);

    await undoChange();

    expect(await readTexts()).toEqual(['4']);
  });

  it('converts an equality filter and removes one that no longer applies', async () => {
    const { workspace, reference, property, getViewId, readCurrentSchema } = await openColumn('select', ['Todo']);
    const filter = { propertyId: property.id, value: property.options[0].id };
    await updateView(workspace, getViewId('table'), {
      filters: [
        { ...filter, op: 'is' },
        { ...filter, op: 'isNot' },
      ],
    });

    await changePropertyType(workspace, { ...reference, type: 'text' });

    expect((await readCurrentSchema()).views[0].filters).toEqual([{ ...filter, op: 'equals', value: 'Todo' }]);
  });

  it('ungroups a board whose property is no longer a select', async () => {
    const { workspace, reference, property, getViewId, readCurrentSchema } = await openColumn('select', ['Todo']);
    await updateView(workspace, getViewId('board'), { groupBy: property.id });

    await changePropertyType(workspace, { ...reference, type: 'text' });

    expect((await readCurrentSchema()).views[1].groupBy).toBeNull();
  });
});

describe('properties', () => {
  it('refuses a name that is taken', async () => {
    const { workspace, databaseId } = await openColumn('text', []);

    await expect(createProperty(workspace, databaseId, { name: 'value', type: 'date' })).rejects.toThrow(
      'already exists',
    );
  });

  it('removes a deleted property from the sorts', async () => {
    const { workspace, reference, property, getViewId, readCurrentSchema } = await openColumn('text', []);
    await updateView(workspace, getViewId('table'), { sorts: [{ propertyId: property.id, dir: 'asc' }] });

    await deleteProperty(workspace, reference);

    expect((await readCurrentSchema()).views[0].sorts).toEqual([]);
  });

  it('restores the cells when a deletion is undone', async () => {
    const { workspace, reference, readTexts } = await openColumn('text', ['kept']);
    const undoDeletion = await deleteProperty(workspace, reference);

    await undoDeletion();

    expect(await readTexts()).toEqual(['kept']);
  });
});

describe('options', () => {
  it('shows a new name in every row', async () => {
    const { workspace, property, readTexts } = await openColumn('select', ['Todo', 'Todo']);

    await updateOption(workspace, property, property.options[0].id, { name: 'Next' });

    expect(await readTexts()).toEqual(['Next', 'Next']);
  });

  it('drops a deleted option from cells', async () => {
    const { workspace, property, readTexts } = await openColumn('multiSelect', ['a, b', 'a']);

    await deleteOption(workspace, property.options[0].id);

    expect(await readTexts()).toEqual(['b', '']);
  });

  it('reorders options', async () => {
    const { workspace, property, readTexts } = await openColumn('multiSelect', ['a, b, c']);

    await moveRecord(workspace, 'propertyOption', property.options, property.options[0].id, 1);

    expect(await readTexts()).toEqual(['b, a, c']);
  });

  it('refuses a name that differs only in case', async () => {
    const { workspace, reference } = await openColumn('select', ['Todo']);

    await expect(createOption(workspace, reference, 'TODO')).rejects.toThrow('“Todo” already exists');
  });
});
