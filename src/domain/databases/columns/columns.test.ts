import { range } from 'es-toolkit';
import { buildColumnDraft, getColumnsError, proposeColumns } from './columnDrafts';
import { inferColumnType } from './inferColumnType';
import { planDatabase } from './planDatabase';
import { readKeyValueColumns } from './readKeyValueColumns';

describe('readKeyValueColumns', () => {
  it('matches a key in any case or spacing, bold or bulleted', () => {
    const pageTexts = ['due date: a', 'DUE  DATE :b', '**Due date:** c', '- **DueDate**: d', '• due_date:: **e**'];

    expect(readKeyValueColumns(pageTexts)).toEqual([{ name: 'Due date', texts: ['a', 'b', 'c', 'd', 'e'] }]);
  });

  it('leaves the cell of a page without the key empty', () => {
    expect(readKeyValueColumns(['Owner: Ana', 'Nothing here'])[0].texts).toEqual(['Ana', '']);
  });

  it.each(['https://example.com', 'Meet at 10:30 sharp', 'There is only one reason for this: cost', 'Agenda:'])(
    'ignores %j',
    line => {
      expect(readKeyValueColumns([line])).toEqual([]);
    },
  );

  it('takes the address of a Markdown link', () => {
    expect(readKeyValueColumns(['Source: [paper](https://example.com/a)'])[0].texts).toEqual(['https://example.com/a']);
  });
});

describe('inferColumnType', () => {
  it.each([
    [['1', '2', '3', '4', 'many'], 'number'],
    [['1', '2', '3', 'many'], 'text'],
    [['1', '1', '1', 'many'], 'text'],
    [['1', '2', '3', ''], 'text'],
    [['2027-03-04', '5 March 2027', '03/04/2027'], 'date'],
    [['https://a.example', 'www.b.example'], 'url'],
    [['Yes', 'no', 'TRUE'], 'checkbox'],
    [['Todo', 'todo', 'Done'], 'select'],
    [['Ana', 'Ben', 'Cy'], 'text'],
    [['007', '008', '009'], 'text'],
    [['', ''], 'text'],
  ])('proposes for sub-pages with %j the type %s', (texts, expected) => {
    expect(inferColumnType(texts, 'subPages')).toBe(expected);
  });

  it.each([
    [['1', '', '', ''], 'number'],
    [['red, blue', 'blue', 'red, green'], 'multiSelect'],
    [['Doe, Jane', 'Doe, Jane', 'Roe, Sam'], 'select'],
  ])('proposes for a file with %j the type %s', (texts, expected) => {
    expect(inferColumnType(texts, 'file')).toBe(expected);
  });
});

describe('column drafts', () => {
  const ambiguousColumn = buildColumnDraft({ name: 'Due', texts: ['03/04/2027', '', 'soon'] }, 'date');

  it('lists only the filled rows that do not fit', () => {
    expect(ambiguousColumn.invalidRowIndexes).toEqual([2]);
  });

  it('makes blank and repeated names unique', () => {
    const columns = ['Cost', 'cost', ' '].map(name => ({ name, texts: [] }));

    expect(proposeColumns(columns, 'file').map(column => column.name)).toEqual(['Cost', 'cost 2', 'Property']);
  });

  it('refuses two properties with one name', () => {
    const columns = ['Cost', 'cost '].map(name => buildColumnDraft({ name, texts: [] }, 'text'));

    expect(getColumnsError(columns)).toBe('Two properties are named “Cost”.');
  });

  it('refuses a select beyond the option limit', () => {
    const column = buildColumnDraft({ name: 'Code', texts: range(501).map(String) }, 'select');

    expect(getColumnsError([column])).toContain('up to 500 options');
  });

  it('refuses to plan a column with an unanswered question', () => {
    expect(() => planDatabase('database', [ambiguousColumn])).toThrow('What does “03/04/2027” mean?');
  });

  it('reads cells with the answer', () => {
    const plan = planDatabase('database', [{ ...ambiguousColumn, notation: 'dayFirst' }]);

    expect(plan.buildRowChanges(0, 'row')[0].fields.value).toBe('2027-04-03');
  });

  it('creates no property for a column that is left out', () => {
    expect(planDatabase('database', [{ ...ambiguousColumn, isIncluded: false }]).properties).toEqual([]);
  });
});
