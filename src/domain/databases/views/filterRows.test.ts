import { buildColumnRows, buildProperty, buildTestRow } from '../../../../test/support/databases';
import type { CellValue, PropertyType } from '../databaseTypes';
import { describeFilter } from './filterOperators';
import { filterRows, searchRows } from './filterRows';
import { prefillValues } from './prefillValues';

const TODAY = '2027-01-09';

const columns: Record<PropertyType, CellValue[]> = {
  text: ['Émile', 'émile zola', null],
  url: ['https://A.example', null],
  number: [0, 10, 11, null],
  date: ['2027-01-08', '2027-01-09', '2027-01-10', null],
  checkbox: [true, false, null],
  select: ['Todo', 'Done', null],
  multiSelect: [['Todo'], ['Todo', 'Done'], ['Doing'], null],
};

const operatorCases: [type: PropertyType, op: string, operand: CellValue, expected: CellValue[]][] = [
  ['text', 'contains', 'ÉMILE', ['Émile', 'émile zola']],
  ['text', 'equals', 'émile', ['Émile']],
  ['text', 'isEmpty', null, [null]],
  ['url', 'contains', 'a.ex', ['https://A.example']],
  ['number', 'eq', 0, [0]],
  ['number', 'neq', 10, [0, 11, null]],
  ['number', 'lt', 10, [0]],
  ['number', 'gt', 10, [11]],
  ['number', 'lte', 10, [0, 10]],
  ['number', 'gte', 0, [0, 10, 11]],
  ['date', 'before', TODAY, ['2027-01-08']],
  ['date', 'after', TODAY, ['2027-01-10']],
  ['date', 'on', TODAY, [TODAY]],
  ['date', 'within', 0, [TODAY]],
  ['checkbox', 'is', true, [true]],
  ['checkbox', 'is', false, [false, false]],
  ['select', 'is', 'Done', ['Done']],
  ['select', 'isNot', 'Done', ['Todo', null]],
  ['multiSelect', 'hasAny', ['Done', 'Doing'], [['Todo', 'Done'], ['Doing']]],
  ['multiSelect', 'hasAll', ['Todo', 'Done'], [['Todo', 'Done']]],
];

function filterColumn(type: PropertyType, op: string, value: CellValue, values = columns[type]) {
  const property = buildProperty(type);
  const rows = filterRows(buildColumnRows(property, values), [{ propertyId: type, op, value }], [property], TODAY);
  return rows.map(row => row.values[type]);
}

describe('filterRows', () => {
  it.each(operatorCases)('applies %s %s %j', (type, op, operand, expected) => {
    expect(filterColumn(type, op, operand)).toEqual(expected);
  });

  it.each<[PropertyType, string, CellValue]>([
    ['text', 'equals', ''],
    ['number', 'gt', null],
    ['number', 'contains', '1'],
    ['date', 'within', -1],
    ['select', 'is', 'deleted option'],
    ['multiSelect', 'hasAny', []],
  ])('ignores the unfinished filter %s %s %j', (type, op, operand) => {
    expect(filterColumn(type, op, operand)).toHaveLength(columns[type].length);
  });

  it('combines filters with AND', () => {
    const properties = [buildProperty('number'), buildProperty('checkbox')];
    const cells = [
      { number: 11, checkbox: false },
      { number: 11, checkbox: true },
      { number: 10, checkbox: true },
    ];
    const rows = cells.map((values, index) => buildTestRow(index, values, properties));
    const filters = [
      { propertyId: 'number', op: 'gt', value: 10 },
      { propertyId: 'checkbox', op: 'is', value: true },
    ];

    expect(filterRows(rows, filters, properties, TODAY)).toEqual([rows[1]]);
  });

  it('labels "within" as starting today', () => {
    const filter = { propertyId: 'date', op: 'within', value: 7 };

    expect(describeFilter(filter, buildProperty('date'), TODAY)).toEqual(['within', 'today + 7 days']);
  });
});

it('searches the words of titles and option names together', () => {
  const property = buildProperty('select');
  const rows = buildColumnRows(property, ['Done', 'Todo', 'Done']);

  expect(searchRows(rows, 'DONE 2', [property])).toEqual([rows[2]]);
});

describe('prefillValues', () => {
  it.each(operatorCases)('passes %s %s %j', (type, op, value, _expected) => {
    const values = prefillValues([{ propertyId: type, op, value }], [buildProperty(type)], TODAY);

    expect(filterColumn(type, op, value, [values[type] ?? null])).toHaveLength(1);
  });

  it.each([
    [11, { number: 10.5 }],
    [5, {}],
  ])('gives for > 10 and < %d the values %j', (upperBound, expected) => {
    const filters = [
      { propertyId: 'number', op: 'gt', value: 10 },
      { propertyId: 'number', op: 'lt', value: upperBound },
    ];

    expect(prefillValues(filters, [buildProperty('number')], TODAY)).toEqual(expected);
  });
});
