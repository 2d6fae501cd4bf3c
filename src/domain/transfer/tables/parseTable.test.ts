import { parseValue } from '../../databases/values/parseValue';
import { decodeText } from '../decodeText';
import { cleanSpreadsheet } from './cleanSpreadsheet';
import { parseDelimitedText } from './parseDelimitedText';
import { parseTable } from './parseTable';

function parseText(text: string) {
  return parseTable(cleanSpreadsheet(parseDelimitedText(decodeText(new Uint8Array(Buffer.from(text))))), false);
}

function readValues(text: string) {
  const { rowTitles, columns } = parseText(text);
  const entries = columns.map(({ name, type, texts, notation }) => [
    name,
    texts.map(cell => parseValue(cell, type, notation)),
  ]);
  return { rowTitles, ...Object.fromEntries(entries) };
}

it.each([
  ['commas', 'Name,Cost,Due\nInk,8.5,2027-01-15\nPen,2.25,2027-02-03'],
  ['a byte order mark and CRLF', '\uFEFFName,Cost,Due\r\nInk,8.5,2027-01-15\r\nPen,2.25,2027-02-03\r\n'],
  ['tabs', 'Name\tCost\tDue\nInk\t8.5\tJan 15, 2027\nPen\t2.25\tFeb 3, 2027'],
  ['a title, semicolons and decimal commas', 'Costs\nName;Cost;Due\nInk;8,5;15.01.2027\nPen;2,25;03.02.2027'],
  ['a padded title and blank rows', 'Costs,,\n,,\nName,Cost,Due\n\nInk,8.5,1/15/2027\n,,\nPen,2.25,2/3/2027'],
  ['Excel’s sep line', 'sep=;\nName;Cost;Due\nInk;8.5;2027-01-15\nPen;2.25;2027-02-03'],
  ['trailing delimiters', 'Name,Cost,Due,\nInk,8.5,2027-01-15,\nPen,2.25,2027-02-03,'],
  ['a row of group names', 'Item,,When\nName,Cost,Due\nInk,8.5,2027-01-15\nPen,2.25,2027-02-03'],
  ['units and a total', 'Name,Cost,Due\n,EUR,\nInk,8.5,2027-01-15\nPen,2.25,2027-02-03\nTotal,10.75,'],
  ['a code fence', '```csv\nName,Cost,Due\nInk,8.5,2027-01-15\nPen,2.25,2027-02-03\n```\n'],
  ['a repeated header', 'Name,Cost,Due\nInk,8.5,2027-01-15\nName,Cost,Due\nPen,2.25,2027-02-03'],
])('reads a table with %s', (_name, text) => {
  expect(readValues(text)).toEqual({ rowTitles: ['Ink', 'Pen'], Cost: [8.5, 2.25], Due: ['2027-01-15', '2027-02-03'] });
});

it('splits two columns under a title at semicolons', () => {
  expect(readValues('Costs\nName;Cost\nInk;8\nPen;2')).toEqual({ rowTitles: ['Ink', 'Pen'], Cost: [8, 2] });
});

it('does not split a titled table at the decimal commas of two columns', () => {
  const text = 'Costs\nName;Cost;Tax;Stock\nInk;8,5;1,2;3\nPen;2,25;0,4;7\nNib;1,5;0,3;9';

  expect(readValues(text)).toMatchObject({ Cost: [8.5, 2.25, 1.5], Tax: [1.2, 0.4, 0.3] });
});

it('keeps the lines around the table', () => {
  expect(parseText('Costs\nName,Cost\nInk,8\nTotal,8').annotations).toEqual(['Costs', 'Total 8']);
});

it('reads serial numbers as days only in a column named as a date', () => {
  expect(readValues('Name,Date,Cost\nInk,45306,45306')).toMatchObject({ Date: ['2024-01-15'], Cost: [45306] });
});

it('takes titles from a text column when the first column has a type', () => {
  expect(readValues('Day,Payee\n2027-01-15,Acme')).toEqual({ rowTitles: ['Acme'], Day: ['2027-01-15'] });
});

it.each([
  ['is empty', '\n\n', 'empty'],
  ['has an unclosed quotation mark', 'Name,Note\nA,fine\nB,"open', 'Line 3'],
  ['has a row wider than its header', 'Name,Cost\nPen,2\nNib,3\nInk, blue,8', '“Ink blue 8” has 3 cells'],
  ['has too many columns', Array.from({ length: 201 }, (_, index) => index).join(), '200 columns'],
  ['has too many rows', 'a\n'.repeat(100_002), '100,000 rows'],
])('names the cause when a file %s', (_name, text, message) => {
  expect(() => parseText(text)).toThrow(message);
});
