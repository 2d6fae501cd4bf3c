import { getCellValue, isCellFilled } from '../buildRow';
import type { DatabaseRow, PropertyDefinition, PropertyType, ViewAggregate } from '../databaseTypes';
import { formatCellNumber } from '../values/formatCell';

export type AggregateOperation = ViewAggregate['operation'];

export interface ColumnTotal {
  filledCount: number;
  sum: number;
}

export const aggregateLabels: Record<AggregateOperation, string> = { count: 'Count', sum: 'Sum', average: 'Average' };

/** Hides the rounding error of adding binary fractions, as in 0.1 + 0.2. */
const SUM_SIGNIFICANT_DIGITS = 13;

export function listAggregateOperations(type: PropertyType): AggregateOperation[] {
  return type === 'number' ? ['count', 'sum', 'average'] : ['count'];
}

export function findAggregateOperation(
  aggregates: readonly ViewAggregate[],
  { id, type }: PropertyDefinition,
): AggregateOperation | undefined {
  const operation = aggregates.find(aggregate => aggregate.propertyId === id)?.operation;
  return listAggregateOperations(type).find(candidate => candidate === operation);
}

export function computeTotal(rows: readonly DatabaseRow[], propertyId: string): ColumnTotal {
  const total = { filledCount: 0, sum: 0 };
  for (const row of rows) {
    const value = getCellValue(row, propertyId);
    if (isCellFilled(value)) total.filledCount += 1;
    if (typeof value === 'number') total.sum += value;
  }
  return total;
}

/** Empty cells are left out of every operation. */
export function formatTotal({ filledCount, sum }: ColumnTotal, operation: AggregateOperation): string {
  if (operation === 'count') return formatCellNumber(filledCount);
  if (operation === 'sum') {
    return formatCellNumber(Number.isInteger(sum) ? sum : Number(sum.toPrecision(SUM_SIGNIFICANT_DIGITS)));
  }
  if (filledCount === 0) return '–';
  const average = sum / filledCount;
  return formatCellNumber(Number(Math.abs(average) < 1 ? average.toPrecision(3) : average.toFixed(2)));
}
