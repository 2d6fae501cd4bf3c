import { escapeInline } from '../inline/parseInline';
import { CELL_SEPARATOR } from './filings';

interface Figure {
  /** The absolute value, after any scale word. */
  value: number;
  /** The value of one step in the last written digit. */
  precision: number;
  isPercent: boolean;
  hasScale: boolean;
  endIndex: number;
}

/** The figures of a source document. */
export interface FigureIndex {
  amounts: number[];
  percents: number[];
}

export const UNVERIFIED_MARK = ' ==(unverified)==';

/** A long filing holds so many numbers that one of them rounds to almost any figure with fewer digits. */
const MIN_ROUNDED_DIGIT_COUNT = 4;
const RELATIVE_TOLERANCE = 1e-12;
const PERCENT_PER_BASIS_POINT = 0.01;

const scalesByWord: Partial<Record<string, number>> = {
  thousand: 1e3,
  k: 1e3,
  million: 1e6,
  mn: 1e6,
  mm: 1e6,
  m: 1e6,
  billion: 1e9,
  bn: 1e9,
  b: 1e9,
  trillion: 1e12,
  tn: 1e12,
  t: 1e12,
};

/** Names that contain digits: forms, items, exhibits, quarters, fiscal years, and calendar days. */
const NAME_PATTERN =
  /\b(?:10-[KQ]|8-K|(?:items?|exhibit|note|section|rule) \d[\d.]*[A-C]?|(?:Q|H|FY)\d+|[1-4]Q\d*|(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\.? \d\d?)\b/gi;
/** The groups are a currency sign, the whole part, the fraction and the unit. */
const FIGURE_PATTERN =
  /([$€£¥])?(\d{1,3}(?:,\d{3})+(?!\d)|\d+|\B(?=\.\d))(?:\.(\d+))?(?:\)?[ -]?(%|(?:percent(?:age points?)?|per cent|basis points?|bps|thousand|million|billion|trillion|mn|mm|bn|tn|[kmbt])\b))?/gi;
const TABLE_SCALE_PATTERN = /\bin (thousand|million|billion)s\b|\((thousand|million|billion)s\b/gi;
const YEAR_PATTERN = /^(?:19|20)\d\d$/;

function findFigures(text: string): Figure[] {
  const maskedText = text.replace(NAME_PATTERN, name => ' '.repeat(name.length));
  return [...maskedText.matchAll(FIGURE_PATTERN)]
    .filter(([matchedText]) => !YEAR_PATTERN.test(matchedText))
    .map(match => {
      const [matchedText, , wholePart = '', fraction = '', unit = ''] = match;
      const scale = scalesByWord[unit.toLowerCase()];
      const multiplier = scale ?? (/^(basis|bps)/i.test(unit) ? PERCENT_PER_BASIS_POINT : 1);
      return {
        value: Number(`${wholePart.replace(/,/g, '')}.${fraction}`) * multiplier,
        precision: multiplier / 10 ** fraction.length,
        isPercent: unit !== '' && scale === undefined,
        hasScale: scale !== undefined,
        endIndex: match.index + matchedText.length,
      };
    });
}

/** A number in a table row also stands for its value at each scale that the document declares, such as "in millions". */
export function indexFigures(sourceText: string): FigureIndex {
  const tableScales = new Set(
    [...sourceText.matchAll(TABLE_SCALE_PATTERN)].map(
      match => scalesByWord[(match[1] ?? match[2] ?? '').toLowerCase()] ?? 1,
    ),
  );
  const index: FigureIndex = { amounts: [], percents: [] };
  for (const line of sourceText.split('\n')) {
    const lineScales = line.includes(CELL_SEPARATOR) ? [1, ...tableScales] : [1];
    for (const { value, isPercent, hasScale } of findFigures(line)) {
      if (isPercent) index.percents.push(value);
      else index.amounts.push(...(hasScale ? [value] : lineScales.map(scale => value * scale)));
    }
  }
  return index;
}

function isFigureInSource({ value, precision, isPercent }: Figure, index: FigureIndex): boolean {
  const digitCount = String(Math.round(value / precision)).length;
  const roundingError = digitCount >= MIN_ROUNDED_DIGIT_COUNT ? precision / 2 : 0;
  const tolerance = roundingError + value * RELATIVE_TOLERANCE;
  return (isPercent ? index.percents : index.amounts).some(sourceValue => Math.abs(sourceValue - value) <= tolerance);
}

/** Returns plain `text` as inline source, with a mark after each figure that `index` lacks. Signs are not compared. */
export function markUnverifiedFigures(text: string, index: FigureIndex): string {
  const cutIndexes = findFigures(text)
    .filter(figure => !isFigureInSource(figure, index))
    // The mark follows a suffix, as in "2.5x".
    .map(({ endIndex }) => endIndex + text.slice(endIndex).search(/[^a-z]|$/i));
  return [0, ...cutIndexes]
    .map((startIndex, partIndex) => escapeInline(text.slice(startIndex, cutIndexes[partIndex])))
    .join(UNVERIFIED_MARK);
}
