import { uniqBy } from 'es-toolkit';
import type { Tone } from '../../constants/theme';
import { ORDER_STEP } from '../records/orderKeys';
import { createId, deriveId } from '../records/recordIds';
import type { CellValue, SelectOption } from './databaseTypes';
import { getNameKey } from './properties';

export const MAX_OPTION_COUNT = 500;
export const OPTION_LIMIT_MESSAGE = `A property can have up to ${MAX_OPTION_COUNT} options.`;

/** New options take these colours in turn. */
export const optionColors: readonly { tone: Tone; label: string }[] = [
  { tone: 'amber', label: 'Amber' },
  { tone: 'blue', label: 'Blue' },
  { tone: 'green', label: 'Green' },
  { tone: 'violet', label: 'Violet' },
  { tone: 'teal', label: 'Teal' },
  { tone: 'rose', label: 'Rose' },
  { tone: 'primary', label: 'Indigo' },
  { tone: 'neutral', label: 'Grey' },
];

interface OptionLookup {
  byId: Map<string, SelectOption & { index: number }>;
  byNameKey: Map<string, SelectOption>;
}

const optionLookups = new WeakMap<readonly SelectOption[], OptionLookup>();

/** Returns maps over `options`, which are built once for each array. */
export function getOptionLookup(options: readonly SelectOption[]): OptionLookup {
  let lookup = optionLookups.get(options);
  if (!lookup) {
    lookup = {
      byId: new Map(options.map((option, index) => [option.id, { ...option, index }])),
      byNameKey: new Map(options.map(option => [getNameKey(option.name), option])),
    };
    optionLookups.set(options, lookup);
  }
  return lookup;
}

/** Returns the options that a select or multi-select `value` names, in option order. Deleted options are left out. */
export function listSelectedOptions(
  value: CellValue,
  options: readonly SelectOption[],
): (SelectOption & { index: number })[] {
  const { byId } = getOptionLookup(options);
  return (Array.isArray(value) ? value : [String(value)])
    .map(optionId => byId.get(optionId))
    .filter(option => option !== undefined)
    .sort((left, right) => left.index - right.index);
}

export function getOptionTone({ color }: Pick<SelectOption, 'color'>): Tone {
  return optionColors.find(({ tone }) => tone === color)?.tone ?? 'neutral';
}

/** The id of an option that two devices can create from the same text. */
export function deriveOptionId(propertyId: string, name: string): string {
  return deriveId('propertyOption', propertyId, getNameKey(name));
}

/** Returns an option, ordered after `options`, for each distinct name in `names` that `options` lacks. */
export function buildMissingOptions(
  options: readonly SelectOption[],
  names: readonly string[],
  getOptionId: (name: string) => string = createId,
): SelectOption[] {
  const { byNameKey } = getOptionLookup(options);
  const lastOrder = options.at(-1)?.order ?? 0;
  return uniqBy(names, getNameKey)
    .filter(name => !byNameKey.has(getNameKey(name)))
    .map((name, index) => ({
      id: getOptionId(name),
      name,
      color: optionColors[(options.length + index) % optionColors.length]?.tone ?? 'neutral',
      order: lastOrder + ORDER_STEP * (index + 1),
    }));
}
