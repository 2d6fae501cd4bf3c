import { UserFacingError } from '../../errors';
import { formatCount } from '../../text/formatCount';
import { truncateToLine } from '../../text/truncateToLine';
import { MAX_FIELD_LENGTH } from '../importLimits';
import type { ParsedCard, ParsedDeck } from '../importTypes';
import { parseDelimitedText, parseRows } from '../tables/parseDelimitedText';

const HEADER_LINE = '#(separator|html|tags|columns|notetype|deck|if matches|(?:guid|notetype|deck|tags) column):(.*)';
const HEADER_PATTERN = new RegExp(HEADER_LINE, 'gi');
/** Captures the few lines, such as a title, that may precede the headers. */
const HEADER_SECTION_PATTERN = new RegExp(`^((?:.*\\n){0,5}?)(?:${HEADER_LINE}(?:\\n[\\t ,;]*(?=\\n))*\\n?)+`, 'i');
const METADATA_COLUMNS = ['guid', 'notetype', 'deck', 'tags'];

const HTML_PATTERN = /<br ?\/?>|<\/(?:div|p|b|i|u|span|li|strong|em)>|<img |&nbsp;/i;
const MEDIA_PATTERN = /<img |\[sound:/i;
const INPUT_PATTERN = /<input /i;
const CLOZE_PATTERN = /\{\{c\d+::([^]*?)(?:::([^{}]*))?\}\}(?!\})/g;
/** Further columns follow the back after a blank line. */
const COLUMN_NAME_PATTERN =
  /^(?:front|back|question|answer|term|definition|word|meaning|translation|prompt)s?(?:$|\n\n|<br><br>)/i;
const ROW_EXCERPT_LENGTH = 40;

const delimitersByName = new Map(
  Object.entries({ tab: '\t', comma: ',', semicolon: ';', space: ' ', pipe: '|', colon: ':' }),
);

export function hasAnkiHeaders(text: string): boolean {
  return HEADER_SECTION_PATTERN.test(text);
}

function readAnkiRows(text: string): { headers: Map<string, string>; rows: string[][] } {
  const headers = new Map<string, string>();
  const [section = '', leadingLines = ''] = HEADER_SECTION_PATTERN.exec(text) ?? [];
  for (const [, name = '', value = ''] of section.matchAll(HEADER_PATTERN)) {
    // A spreadsheet pads the line with delimiters when it saves the file.
    headers.set(name.toLowerCase(), value.replace(/(.)[\t,; ]+$/, '$1').trim());
  }
  // The headers become blank lines, so that an error names the right line.
  const body = leadingLines + section.slice(leadingLines.length).replace(/./g, '') + text.slice(section.length);
  const separator = headers.get('separator')?.toLowerCase() || undefined;
  const delimiter = separator && (delimitersByName.get(separator) ?? separator);
  // A spreadsheet saves with its own delimiter, whatever the header says.
  return { headers, rows: parseRows(body, delimiter && body.includes(delimiter) ? delimiter : undefined) };
}

function readPlainRows(text: string): ReturnType<typeof readAnkiRows> {
  const { annotations, rows } = parseDelimitedText(text);
  return { headers: new Map(), rows: [...annotations.map(line => [line]), ...rows] };
}

/** The first filled field is the front and the others are the back. A cloze note hides all its gaps on one card. */
function buildSides(fields: readonly string[], lineBreak: string): Omit<ParsedCard, 'deckName'> {
  const [text = '', ...otherFields] = fields.filter(Boolean);
  const front = text.replace(CLOZE_PATTERN, (_gap, _answer, hint: string = '…') => `[${hint}]`);
  const answers = front === text ? otherFields : [text.replace(CLOZE_PATTERN, '$1'), ...otherFields];
  return { front, back: answers.join(lineBreak.repeat(2)) };
}

function describeRejectedRows(rows: readonly string[][], problem: string): string[] {
  const excerpt = truncateToLine(rows[0]?.join(' ') ?? '', ROW_EXCERPT_LENGTH);
  return rows.length === 0 ? [] : [`Left out ${formatCount(rows.length, 'row')} ${problem}, such as “${excerpt}”.`];
}

function describeAffectedCards(cards: readonly ParsedCard[], pattern: RegExp, sentence: string): string[] {
  const cardCount = cards.filter(({ front, back }) => pattern.test(front + back)).length;
  return cardCount === 0 ? [] : [`${sentence} This affects ${formatCount(cardCount, 'card')}.`];
}

/** Parses an Anki text export, or delimited text with a card in each row. */
export function parseDeck(text: string, defaultDeckName: string): ParsedDeck {
  const { headers, rows } = hasAnkiHeaders(text) ? readAnkiRows(text) : readPlainRows(text);
  const getColumnIndex = (name: string): number => Number(headers.get(`${name} column`)) - 1;
  const metadataIndexes = METADATA_COLUMNS.map(getColumnIndex);
  const isHtml = headers.has('html') ? headers.get('html')?.toLowerCase() === 'true' : HTML_PATTERN.test(text);

  const cards: ParsedCard[] = [];
  const incompleteRows: string[][] = [];
  const oversizedRows: string[][] = [];
  for (const row of rows) {
    const fields = row.filter((_field, index) => !metadataIndexes.includes(index));
    const { front, back } = buildSides(fields, isHtml ? '<br>' : '\n');
    const deckName = row[getColumnIndex('deck')] || headers.get('deck') || defaultDeckName;
    // Anki allows an empty back, but before the first card such a row is a title.
    if (front === '' || (back === '' && (fields.length === 1 || cards.length === 0))) incompleteRows.push(row);
    else if (front.length + back.length + deckName.length > MAX_FIELD_LENGTH) oversizedRows.push(row);
    else cards.push({ front, back, deckName: deckName.replaceAll('::', ' / ') });
  }

  const [firstCard] = cards;
  if (!firstCard) throw new UserFacingError('This file has no cards. Each row needs a front and a back.');
  const omissions = [
    ...describeRejectedRows(incompleteRows, 'without a front and a back'),
    ...describeRejectedRows(oversizedRows, `of more than ${formatCount(MAX_FIELD_LENGTH, 'character')}`),
    ...describeAffectedCards(cards, MEDIA_PATTERN, 'A text export has only the names of pictures and sounds.'),
    ...describeAffectedCards(
      cards,
      INPUT_PATTERN,
      'Type-in boxes become blanks, without the answers that Anki’s scripts fill in.',
    ),
  ];
  if (rows.some(row => row[getColumnIndex('tags')])) omissions.push('Cards in Sheaf have a deck, but no tags.');

  const hasColumnNames = COLUMN_NAME_PATTERN.test(firstCard.front) && COLUMN_NAME_PATTERN.test(firstCard.back);
  return { cards, isHtml, omissions, hasHeaderRow: headers.size > 0 ? null : hasColumnNames };
}

export function listDeckCards({ cards, hasHeaderRow }: ParsedDeck): ParsedCard[] {
  return hasHeaderRow ? cards.slice(1) : cards;
}
