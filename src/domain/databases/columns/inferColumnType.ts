import { uniq } from 'es-toolkit';
import type { PropertyType } from '../databaseTypes';
import { getNameKey } from '../properties';
import { listInterpretations, parseOptionNames, parseValue } from '../values/parseValue';

/**
 * Every sub-page counts towards the required share, also one without the value. In a file only filled cells count,
 * and lists of names can be a multi-select.
 */
export type ColumnSource = 'subPages' | 'file';

const MIN_SHARE_PERCENT = 80;
const MAX_SHORT_TEXT_LENGTH = 30;
const MAX_INFERRED_OPTION_COUNT = 50;

/** Number precedes checkbox, because 0 and 1 match both. */
const PATTERN_TYPES = ['number', 'date', 'url', 'checkbox'] as const;

function matchesType(text: string, type: PropertyType): boolean {
  if (type === 'number' || type === 'date') return listInterpretations(text, type).length > 0;
  return parseValue(text, type) !== null;
}

function isShortText(text: string): boolean {
  return (
    text.length <= MAX_SHORT_TEXT_LENGTH && !text.includes('\n') && !PATTERN_TYPES.some(type => matchesType(text, type))
  );
}

function areNamesRepeated(names: readonly string[]): boolean {
  const distinctCount = new Set(names.map(getNameKey)).size;
  return distinctCount <= MAX_INFERRED_OPTION_COUNT && distinctCount * 100 <= names.length * MIN_SHARE_PERCENT;
}

/** Returns the type whose pattern at least 80% of `texts` share, or text. */
export function inferColumnType(texts: readonly string[], source: ColumnSource): PropertyType {
  const filledTexts = texts.map(text => text.trim()).filter(Boolean);
  if (filledTexts.length === 0) return 'text';
  const totalCount = source === 'subPages' ? texts.length : filledTexts.length;

  /** Stops at the first mismatch that puts the share out of reach. */
  function isShared(matches: (text: string) => boolean): boolean {
    let possibleCount = filledTexts.length;
    return filledTexts.every(text => {
      if (!matches(text)) possibleCount -= 1;
      return possibleCount * 100 >= totalCount * MIN_SHARE_PERCENT;
    });
  }

  const patternType = PATTERN_TYPES.find(type => isShared(text => matchesType(text, type)));
  if (patternType) return patternType;

  const splitNames = (text: string): string[] => parseOptionNames(text, 'multiSelect');
  // Names must recur in different combinations, so that a repeated "Doe, Jane" stays one option.
  const isMultiSelect =
    source === 'file' &&
    areNamesRepeated(uniq(filledTexts.map(getNameKey)).flatMap(splitNames)) &&
    isShared(text => splitNames(text).every(isShortText));
  if (isMultiSelect) return 'multiSelect';

  return areNamesRepeated(filledTexts) && isShared(isShortText) ? 'select' : 'text';
}
