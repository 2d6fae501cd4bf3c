import { formatMagnitude } from './formatNumbers';
import type { Statement, StatementLine } from './marketTypes';

export const statementScales = ['millions', 'thousands', 'units'] as const;
export type StatementScale = (typeof statementScales)[number];

const divisors: Record<StatementScale, number> = { millions: 1e6, thousands: 1e3, units: 1 };
const MIN_LARGEST_SCALED_VALUE = 1000;

/** Returns the largest scale at which the largest amount of the latest period keeps four digits. */
export function chooseScale(statements: readonly Statement[]): StatementScale {
  const amounts = statements
    .flatMap(statement => statement.lines)
    .map(line => (line.unit === 'currency' ? Math.abs(line.values[0] ?? 0) : 0));
  const largestAmount = Math.max(0, ...amounts);
  return statementScales.find(scale => largestAmount / divisors[scale] >= MIN_LARGEST_SCALED_VALUE) ?? 'units';
}

export function describeScale(currency: string, scale: StatementScale, { lines }: Statement): string {
  if (scale === 'units') return `In ${currency}`;
  return `In ${scale} of ${currency}${lines.some(line => line.unit === 'perShare') ? ', except per share' : ''}`;
}

/** Puts a negative value in parentheses, and shows a dash for a value that was not reported. */
export function formatStatementValue(value: number | null, unit: StatementLine['unit'], scale: StatementScale): string {
  if (value === null) return '—';
  const scaledValue = unit === 'perShare' ? value : value / divisors[scale];
  const hasFraction = unit === 'perShare' || (value !== 0 && Math.abs(scaledValue) < 1);
  const magnitude = formatMagnitude(scaledValue, hasFraction ? 2 : 0);
  return value < 0 ? `(${magnitude})` : magnitude;
}
