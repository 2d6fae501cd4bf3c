import { measureColumns, parseFilingText } from './filingText';

it('groups the rows between paragraphs into a table, with their empty cells', () => {
  expect(parseFilingText('Net Sales\n | 2027 | 2026\nTiles |  | 9\nSales fell.')).toEqual([
    { kind: 'subheading', text: 'Net Sales' },
    {
      kind: 'table',
      rows: [
        ['', '2027', '2026'],
        ['Tiles', '', '9'],
      ],
    },
    { kind: 'paragraph', text: 'Sales fell.' },
  ]);
});

it('starts another table where the number of cells changes', () => {
  expect(parseFilingText('a | 1\nb | 1 | 2').map(part => part.kind)).toEqual(['table', 'table']);
});

it('reads a bullet and its text as a paragraph', () => {
  expect(parseFilingText('• | Prices rose.')).toEqual([{ kind: 'paragraph', text: '• Prices rose.' }]);
});

it('treats a column of figures under a text header as numeric', () => {
  const rows = [
    ['', 'Change', 'Cause'],
    ['Tiles', '(4)%', 'Lower prices'],
    ['Kilns', '—', 'None'],
  ];

  expect(measureColumns(rows).map(column => column.isNumeric)).toEqual([false, true, false]);
});
