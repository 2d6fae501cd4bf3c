import { uniqBy } from 'es-toolkit';
import type { PropertyType } from '../databaseTypes';
import { MAX_OPTION_COUNT, OPTION_LIMIT_MESSAGE } from '../options';
import { getNameKey, getUniqueName, hasOptions } from '../properties';
import { detectNotation, type DetectedNotation } from '../values/detectNotation';
import { parseOptionNames, parseValue } from '../values/parseValue';
import { inferColumnType, type ColumnSource } from './inferColumnType';

export interface TextColumn {
  name: string;
  /** One text for each row. An empty cell is an empty string. */
  texts: readonly string[];
}

/** A column with the choices that the user can edit. Setting `notation` answers `question`. */
export interface ColumnDraft extends TextColumn, DetectedNotation {
  type: PropertyType;
  isIncluded: boolean;
  /** The distinct option names of a select or multi-select, in order of appearance. */
  optionNames: readonly string[];
  /** The rows whose text is not a value of `type`. Their cells stay empty. */
  invalidRowIndexes: readonly number[];
}

/** Returns the draft of `column` as `type`, with its question and the rows that do not fit. */
export function buildColumnDraft({ name, texts }: TextColumn, type: PropertyType): ColumnDraft {
  const { notation, question } = detectNotation(texts, type);
  // An ambiguous value is valid whichever answer the user gives.
  const validNotation = notation ?? question?.choices[0]?.notation;
  const invalidRowIndexes = texts.flatMap((text, rowIndex) =>
    text.trim() !== '' && parseValue(text, type, validNotation) === null ? [rowIndex] : [],
  );
  const names = hasOptions(type) ? texts.flatMap(text => parseOptionNames(text, type)) : [];
  const optionNames = uniqBy(names, getNameKey);
  return { name, texts, type, notation, question, isIncluded: true, optionNames, invalidRowIndexes };
}

/** Infers the type of each column, and makes blank or repeated names unique. */
export function proposeColumns(columns: readonly TextColumn[], source: ColumnSource): ColumnDraft[] {
  const drafts: ColumnDraft[] = [];
  for (const { name, texts } of columns) {
    const uniqueName = getUniqueName(name.trim() || 'Property', drafts);
    drafts.push(buildColumnDraft({ name: uniqueName, texts }, inferColumnType(texts, source)));
  }
  return drafts;
}

export function getColumnNameError(column: ColumnDraft, columns: readonly ColumnDraft[]): string | undefined {
  const nameKey = getNameKey(column.name);
  if (nameKey === '') return 'Give each property a name.';
  const isDuplicate = columns.some(other => other !== column && other.isIncluded && getNameKey(other.name) === nameKey);
  return isDuplicate ? `Two properties are named “${column.name.trim()}”.` : undefined;
}

/** Returns what the user must still do before `columns` can be confirmed, or undefined when they are ready. */
export function getColumnsError(columns: readonly ColumnDraft[]): string | undefined {
  for (const column of columns.filter(({ isIncluded }) => isIncluded)) {
    const nameError = getColumnNameError(column, columns);
    if (nameError) return nameError;
    if (column.question && !column.notation) return `“${column.name}” needs an answer. ${column.question.prompt}`;
    if (column.optionNames.length > MAX_OPTION_COUNT) return `${OPTION_LIMIT_MESSAGE} Make “${column.name}” text.`;
  }
  return undefined;
}
