import { uniq } from 'es-toolkit';
import { addDays } from '../../dates/addDays';
import type { CellValue, PropertyDefinition, ViewFilter } from '../databaseTypes';
import { listSelectedOptions } from '../options';
import { TITLE_PROPERTY } from '../properties';
import { isFilterComplete } from './filterOperators';
import { buildCellPredicate } from './filterRows';

/** Returns values, the most natural first, among which one passes `filters` unless they contradict each other. */
function listCandidateValues(filters: readonly ViewFilter[], property: PropertyDefinition, today: string): CellValue[] {
  const operands = filters.map(filter => filter.value);
  const texts = operands.filter(operand => typeof operand === 'string');
  const numbers = operands.filter(operand => typeof operand === 'number');

  switch (property.type) {
    case 'text':
    case 'url':
      return [...texts, texts.join(' ')];
    case 'number':
      return [
        ...numbers.flatMap(number => [number, number + 1, number - 1]),
        ...numbers.flatMap(left => numbers.map(right => (left + right) / 2)),
      ];
    case 'date':
      return [today, ...texts.flatMap(day => [day, addDays(day, 1), addDays(day, -1)])];
    case 'multiSelect': {
      const options = filters.flatMap(({ op, value }) =>
        listSelectedOptions(value, property.options).slice(0, op === 'hasAny' ? 1 : undefined),
      );
      return [uniq(options.map(option => option.id))];
    }
    case 'select':
    case 'checkbox':
      return operands;
  }
}

/** Returns the values, by property id, that make a new row pass `filters`. A cell that passes empty is left out. */
export function prefillValues(
  filters: readonly ViewFilter[],
  properties: readonly PropertyDefinition[],
  today: string,
): Record<string, CellValue> {
  const values: Record<string, CellValue> = {};
  for (const property of [TITLE_PROPERTY, ...properties]) {
    const ownFilters = filters.filter(
      filter => filter.propertyId === property.id && isFilterComplete(filter, property),
    );
    const value = [null, ...listCandidateValues(ownFilters, property, today)].find(candidate =>
      ownFilters.every(filter => buildCellPredicate(filter, property, today)?.(candidate)),
    );
    if (value !== undefined && value !== null) values[property.id] = value;
  }
  return values;
}
