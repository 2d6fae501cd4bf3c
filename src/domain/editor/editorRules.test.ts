import { parseAddress, parseTag } from './editorFields';
import { setAllDay, setEndTime, setStartTime } from './scheduleEdits';
import { deleteColumn, deleteRow, insertColumnAfter, moveToNextCell } from './tableEdits';
import { toggleFormat } from './toggleFormat';
import { findSuggestion } from './typingRules';

describe('toggleFormat', () => {
  it('keeps spaces outside the delimiters', () => {
    expect(toggleFormat('a b c', { start: 1, end: 4 }, 'bold')).toEqual({ text: 'a **b** c', start: 4, end: 5 });
  });

  it('removes a format that the selection has', () => {
    expect(toggleFormat('**a**', { start: 0, end: 5 }, 'bold').text).toBe('a');
  });

  it('adds italic to bold text', () => {
    expect(toggleFormat('**a**', { start: 2, end: 3 }, 'italic').text).toBe('***a***');
  });

  it('steps out of a run and moves its trailing space outside', () => {
    expect(toggleFormat('**a **', { start: 4, end: 4 }, 'bold')).toEqual({ text: '**a** ', start: 6, end: 6 });
  });
});

describe('findSuggestion', () => {
  it('covers the rest of a link that the caret is in', () => {
    expect(findSuggestion('a [[Ideas]] b', 6)).toEqual({ kind: 'page', query: 'Id', start: 2, end: 11 });
  });

  it('finds a nested tag', () => {
    expect(findSuggestion('a #work/r', 9)).toMatchObject({ kind: 'tag', query: 'work/r' });
  });

  it.each(['`a [[b', 'https://example.org/[[b', 'C#', '#', '[[done]]'])('finds none at the end of "%s"', text => {
    expect(findSuggestion(text, text.length)).toBeNull();
  });
});

describe('table edits', () => {
  const table = { rows: [['a', 'b']], rowIndex: 0, columnIndex: 1 };

  it('adds a row after the last cell', () => {
    expect(moveToNextCell(table)).toEqual({
      rows: [
        ['a', 'b'],
        ['', ''],
      ],
      rowIndex: 1,
      columnIndex: 0,
    });
  });

  it('adds a column after the active one', () => {
    expect(insertColumnAfter({ ...table, columnIndex: 0 }).rows).toEqual([['a', '', 'b']]);
  });

  it('deletes the active column', () => {
    expect(deleteColumn(table).rows).toEqual([['a']]);
  });

  it('keeps the only row', () => {
    expect(deleteRow(table).rows).toEqual(table.rows);
  });
});

describe('schedule edits', () => {
  const trip = { text: 'Trip', isAllDay: true, start: '2027-03-01', end: '2027-03-03' };

  it('keeps the duration when the start moves', () => {
    expect(setStartTime(trip, new Date(2027, 2, 13)).end).toBe('2027-03-15');
  });

  it('never ends before the start', () => {
    expect(setEndTime(trip, new Date(2027, 1, 1))).toMatchObject({ start: '2027-02-01', end: '2027-02-01' });
  });

  it('keeps the days when all-day is switched off and on', () => {
    expect(setAllDay(setAllDay(trip, false), true)).toEqual(trip);
  });
});

it.each([
  ['#work / deep dive', 'work/deep-dive'],
  ['2027', null],
  ['a,b', null],
])('parses the tag "%s" as %s', (text, expected) => {
  expect(parseTag(text)).toBe(expected);
});

it('adds https to a bare address', () => {
  expect(parseAddress('example.org/a')).toBe('https://example.org/a');
});

it('refuses an address that cannot be opened', () => {
  expect(() => parseAddress('javascript:alert(1)')).toThrow('Enter a web address');
});
