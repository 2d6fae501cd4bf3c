import { updateRecord, type RecordChange } from '../records/recordChanges';
import { isCellFilled } from './buildRow';
import { buildCellChange, buildOptionChanges } from './databaseChanges';
import type { CellValue, DatabaseSchema, PropertyDefinition, PropertyType, StoredValue } from './databaseTypes';
import { buildMissingOptions, listSelectedOptions } from './options';
import { hasOptions } from './properties';
import { convertValue, formatStoredValue, holdsOptionIds } from './values/convertValue';
import { detectNotation, type NotationQuestion } from './values/detectNotation';
import { normalizeValueText } from './values/normalizeValueText';
import { parseOptionNames, type Notation } from './values/parseValue';
import { repairViewAfterTypeChange } from './views/repairView';

export interface StoredCell extends StoredValue {
  rowPageId: string;
}

export interface TypeChangeRequest {
  schema: DatabaseSchema;
  property: PropertyDefinition;
  cells: readonly StoredCell[];
  type: PropertyType;
  /** The user's answer to the plan's question. */
  chosenNotation?: Notation;
}

export interface TypeChangePlan {
  /** While it has no answer, the ambiguous values count as emptied. */
  question?: NotationQuestion;
  keptCount: number;
  /** The text of each value that does not convert. */
  emptiedTexts: string[];
  /** The text of each value that loses a part: further options, a time or a unit. */
  shortenedTexts: string[];
  optionCount: number;
  buildChanges(): RecordChange[];
}

function isShortened(oldValue: CellValue, oldText: string, { type, options }: PropertyDefinition): boolean {
  if (type === 'select') return listSelectedOptions(oldValue, options).length > 1;
  if (type === 'date') return /\d:\d|\d ?[ap]\.?m\b/i.test(normalizeValueText(oldText));
  if (type === 'number') return typeof oldValue !== 'boolean' && /[^-+()\d.,'’ e]/i.test(normalizeValueText(oldText));
  return false;
}

/** Works out what changing `property` to `type` does to its cells and to the views that use it. */
export function planTypeChange({ schema, property, cells, type, chosenNotation }: TypeChangeRequest): TypeChangePlan {
  const textCells = cells.map(cell => ({
    ...cell,
    valueType: cell.valueType ?? property.type,
    text: formatStoredValue(cell, property),
  }));
  const { notation = chosenNotation, question } = detectNotation(
    textCells.filter(cell => typeof cell.value !== 'number').map(cell => cell.text),
    type,
  );
  const optionNames = textCells
    .filter(cell => hasOptions(type) && !holdsOptionIds(cell, property))
    .flatMap(cell => parseOptionNames(cell.text, type));
  const newOptions = buildMissingOptions(property.options, optionNames);
  const newProperty = { ...property, type, options: [...property.options, ...newOptions] };

  const convertedCells = textCells.map(cell => ({ ...cell, newValue: convertValue(cell, newProperty, notation) }));
  const filledCells = convertedCells.filter(cell => isCellFilled(cell.value) && cell.text !== '');
  const emptiedCells = filledCells.filter(cell => cell.newValue === null);
  const shortenedCells = filledCells.filter(
    cell => cell.newValue !== null && isShortened(cell.value, cell.text, newProperty),
  );

  // A plain value that converts on read is not rewritten, so changing the type back restores its text.
  const shortenedCellSet = new Set(shortenedCells);
  const rewrittenCells = convertedCells.filter(
    cell =>
      hasOptions(type) ||
      hasOptions(property.type) ||
      shortenedCellSet.has(cell) ||
      convertValue(cell, newProperty) === null,
  );

  return {
    question,
    keptCount: filledCells.length - emptiedCells.length - shortenedCells.length,
    emptiedTexts: emptiedCells.map(cell => cell.text),
    shortenedTexts: shortenedCells.map(cell => cell.text),
    optionCount: hasOptions(type) ? newProperty.options.length : 0,
    buildChanges: () => [
      updateRecord('property', property.id, { type }),
      ...buildOptionChanges(schema.databaseId, property.id, newOptions),
      ...schema.views.map(view =>
        updateRecord('view', view.id, repairViewAfterTypeChange(view, property.type, newProperty, notation)),
      ),
      // A conversion is not an edit: what an offline device typed in the meantime must win, and converts on read.
      ...rewrittenCells.map(cell => ({
        ...buildCellChange(cell.rowPageId, newProperty, cell.newValue),
        isBackdated: true,
      })),
    ],
  };
}
