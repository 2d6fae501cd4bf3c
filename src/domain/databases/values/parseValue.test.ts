import fc from 'fast-check';
import { detectNotation } from './detectNotation';
import { parseValue } from './parseValue';
import { formatTypedValue, MAX_CELL_TEXT_LENGTH, parseTypedValue } from './typedValues';

describe('numbers', () => {
  it.each([
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['$12', 12],
    ['12%', 12],
    ['(5.2)', -5.2],
    ['  42 ', 42],
    ['0', 0],
    ['0,125', 0.125],
    ['.5', 0.5],
    ['1 234 567,89', 1234567.89],
    ['1\u00A0234', 1234],
    ['1\u2009234', 1234],
    ['1\u202F234,5\u00A0€', 1234.5],
    ["1'234.50", 1234.5],
    ['12,34,567', 1234567],
    ['\u22127', -7],
    ['-$3.50', -3.5],
    ['$-3.50', -3.5],
    ['($1,200.00)', -1200],
    ['$ (8.00)', -8],
    ['+3', 3],
    ['USD 1,200.00', 1200],
    ['12.50 EUR', 12.5],
    ['R$ 9,90', 9.9],
    ['12,5 %', 12.5],
    ['１２３', 123],
    ['١٢٫٥', 12.5],
    ['1.5E+10', 1.5e10],
  ])('reads %j as %d', (text, expected) => {
    expect(parseValue(text, 'number')).toBe(expected);
  });

  it.each([
    '007',
    '12 apples',
    '1,23,4',
    '1.2.3',
    '12 34',
    '1 234,567.8',
    '10²',
    '1/2',
    '3-4',
    '(5',
    '--5',
    '12E3',
    '0x10',
    'Infinity',
    '1e+999',
    '$',
    '.',
    '5k',
    'ISO 9001',
    '+1 555 123 456',
    '12345678901234567890',
  ])('does not read %j', text => {
    expect(parseValue(text, 'number', '.')).toBeNull();
  });

  it('does not guess an ambiguous number', () => {
    expect(parseValue('1,234', 'number')).toBeNull();
  });
});

describe('other types', () => {
  it.each([
    ['Yes', true],
    ['no', false],
    [' TRUE ', true],
    ['False', false],
    ['maybe', null],
  ])('reads checkbox text %j as %j', (text, expected) => {
    expect(parseValue(text, 'checkbox')).toBe(expected);
  });

  it.each(['notes.md', 'javascript:alert(1)', 'see https://example.com'])('does not read %j as a URL', text => {
    expect(parseValue(text, 'url')).toBeNull();
  });

  it('splits a multi-select into distinct names', () => {
    expect(parseValue('Red, green;RED , ', 'multiSelect')).toEqual(['Red', 'green']);
  });
});

describe('detectNotation', () => {
  it.each([
    [['1,234', '2.5'], 'number', '.'],
    [['1,234', '2,5'], 'number', ','],
    [['03/04/2027', '25/04/2027'], 'date', 'dayFirst'],
    [['03/04/2027', '04/25/2027'], 'date', 'monthFirst'],
  ] as const)('lets the other values of %j decide', (texts, type, notation) => {
    expect(detectNotation(texts, type)).toEqual({ notation });
  });

  it('asks when no other value decides', () => {
    expect(detectNotation(['1,234', '12'], 'number').question).toEqual({
      prompt: 'What does “1,234” mean?',
      choices: [
        { notation: '.', label: '1234 (the comma separates thousands)' },
        { notation: ',', label: '1.234 (the comma marks decimals)' },
      ],
    });
  });

  it('asks when the other values disagree', () => {
    expect(detectNotation(['03/04/2027', '25/04/2027', '04/25/2027'], 'date').question).toBeDefined();
  });

  it('does not ask when both notations give the same value', () => {
    expect(detectNotation(['04/04/2027'], 'date').question).toBeUndefined();
  });
});

describe('typed values', () => {
  it.each([
    ['.', 1234],
    [',', 1.234],
  ] as const)('reads 1,234 with the device separator %j as %d', (separator, value) => {
    expect(parseTypedValue('1,234', 'number', separator)).toEqual({ value });
  });

  it('explains text that is not a number', () => {
    expect(parseTypedValue('12 apples', 'number', ',')).toEqual({ errorMessage: 'Enter a number, such as 12,5.' });
  });

  it('completes a bare domain', () => {
    expect(parseTypedValue('example.com/a', 'url', '.')).toEqual({ value: 'https://example.com/a' });
  });

  it('refuses text beyond the cell limit', () => {
    expect(parseTypedValue('x'.repeat(MAX_CELL_TEXT_LENGTH + 1), 'text', '.').errorMessage).toContain('100,000');
  });

  it('reads back every number that it shows', () => {
    const numbers = fc.double({ min: -1e14, max: 1e14, noNaN: true }).map(value => value + 0);
    fc.assert(
      fc.property(numbers, fc.constantFrom('.' as const, ',' as const), (value, separator) => {
        expect(parseTypedValue(formatTypedValue(value, separator), 'number', separator)).toEqual({ value });
      }),
      { seed: 1 },
    );
  });
});
