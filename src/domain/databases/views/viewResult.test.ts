import fc from 'fast-check';
import { buildColumnRows, buildProperty, buildTestRow } from '../../../../test/support/databases';
import { buildRecord } from '../../../../test/support/records';
import type { CellValue, DatabaseRow, PropertyType, ViewSettings } from '../databaseTypes';
import { computeTotal, formatTotal } from './columnTotals';
import { sortRows } from './sortRows';
import { buildBoardColumns, buildTableItems, isGroupHeader } from './viewLayouts';
import { buildViewQuery, computeViewResult, updateViewResult } from './viewResult';

const number = buildProperty('number');
const select = buildProperty('select');
const properties = [number, select, buildProperty('text')];

function buildQuery(settings: ViewSettings) {
  return buildViewQuery(
    buildRecord('view', { databaseId: 'database', kind: 'table', ...settings }),
    properties,
    '2027-01-09',
  );
}

describe('sortRows', () => {
  it.each<[PropertyType, 'asc' | 'desc', CellValue[], CellValue[]]>([
    ['number', 'asc', [10, null, 9, -2.5], [-2.5, 9, 10, null]],
    ['number', 'desc', [9, null, 10], [10, 9, null]],
    ['select', 'asc', ['Done', null, 'Doing', 'Todo'], ['Todo', 'Doing', 'Done', null]],
    ['multiSelect', 'asc', [['Done'], ['Todo', 'Done'], ['Todo']], [['Todo'], ['Todo', 'Done'], ['Done']]],
    ['text', 'asc', ['Zeta', 'item 10', 'Item 2', 'élan'], ['élan', 'Item 2', 'item 10', 'Zeta']],
    ['date', 'desc', [null, '2026-12-31', '2027-01-01'], ['2027-01-01', '2026-12-31', null]],
    ['checkbox', 'desc', [null, true], [true, false]],
  ])('sorts %s %s', (type, dir, values, expected) => {
    const rows = sortRows(buildColumnRows(buildProperty(type), values), [{ propertyId: type, dir }]);

    expect(rows.map(row => row.values[type])).toEqual(expected);
  });

  it('keeps tied rows in page order when descending', () => {
    const rows = sortRows(buildColumnRows(number, [1, 2, 1, 2]), [{ propertyId: 'number', dir: 'desc' }]);

    expect(rows.map(row => row.order)).toEqual([1, 3, 0, 2]);
  });

  it('breaks ties with the next sort, also among empty cells', () => {
    const rows = sortRows(buildColumnRows(number, [null, 1, null, 1]), [
      { propertyId: 'number', dir: 'asc' },
      { propertyId: 'title', dir: 'desc' },
    ]);

    expect(rows.map(row => row.order)).toEqual([3, 1, 2, 0]);
  });
});

describe('layouts', () => {
  const { groups } = computeViewResult(
    buildColumnRows(select, ['Done', null, 'Todo']),
    buildQuery({ groupBy: 'select' }),
  );

  it('gives a board a column for each option and one for no value', () => {
    const columns = buildBoardColumns(groups, select).map(
      ({ option, rows }) => `${option?.name ?? 'none'}: ${rows.length}`,
    );

    expect(columns).toEqual(['Todo: 1', 'Doing: 0', 'Done: 1', 'none: 1']);
  });

  it('hides the rows of a collapsed group', () => {
    const items = buildTableItems(groups, true, [groups[0].key]);

    expect(items.map(item => (isGroupHeader(item) ? item.value : item.title))).toEqual([
      'Todo',
      'Done',
      'Row 0',
      null,
      'Row 1',
    ]);
  });
});

describe('totals', () => {
  it.each([
    ['count', '2'],
    ['sum', '0.3'],
    ['average', '0.15'],
  ] as const)('skips empty cells in the %s', (operation, expected) => {
    const total = computeTotal(buildColumnRows(number, [0.1, null, 0.2]), 'number');

    expect(formatTotal(total, operation)).toBe(Number(expected).toLocaleString());
  });

  it('stays exact after a huge value is removed', () => {
    const query = buildQuery({ aggregates: [{ propertyId: 'number', operation: 'sum' }] });
    const rows = buildColumnRows(number, [1e20, 3]);

    const result = updateViewResult(computeViewResult(rows, query), { previousRow: rows[0] }, query);

    expect(result.totals.number.sum).toBe(3);
  });
});

it('updates a result to what a full computation gives, for any sequence of row changes', () => {
  const propertyIds = fc.constantFrom('number', 'select', 'text');
  const settings = fc.record({
    filters: fc.subarray([
      { propertyId: 'number', op: 'gt', value: 0 },
      { propertyId: 'select', op: 'isNot', value: 'Done' },
    ]),
    sorts: fc.array(fc.record({ propertyId: propertyIds, dir: fc.constantFrom('asc' as const, 'desc' as const) }), {
      maxLength: 3,
    }),
    groupBy: fc.option(propertyIds),
  });
  const cells = fc.record({
    number: fc.option(fc.integer({ min: -1, max: 3 })),
    select: fc.constantFrom('Todo', 'Doing', 'Done', null),
    text: fc.constantFrom('a', 'A', 'b', null),
  });
  const edits = fc.array(fc.tuple(fc.nat(11), fc.option(cells)), { minLength: 25 });

  fc.assert(
    fc.property(settings, edits, (viewSettings, rowEdits) => {
      const query = buildQuery({ ...viewSettings, aggregates: [{ propertyId: 'number', operation: 'sum' }] });
      const rowsByOrder: (DatabaseRow | undefined)[] = [];
      let result = computeViewResult([], query);
      for (const [order, values] of rowEdits) {
        const nextRow = values ? buildTestRow(order, values, properties) : undefined;
        result = updateViewResult(result, { previousRow: rowsByOrder[order], nextRow }, query);
        rowsByOrder[order] = nextRow;
      }

      expect(result).toEqual(
        computeViewResult(
          rowsByOrder.filter(row => row !== undefined),
          query,
        ),
      );
    }),
    { seed: 1 },
  );
});
