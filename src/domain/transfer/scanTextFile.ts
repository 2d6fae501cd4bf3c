import { removeFileExtension } from '../media/fileNames';
import { getBaseName } from './archivePaths';
import { hasAnkiHeaders, parseDeck } from './cards/parseDeck';
import type { FileKind } from './fileKinds';
import type { ImportFormat, NoteDialect, ScannedDeck, ScannedNote, ScannedTable, SourceFile } from './importTypes';
import { findNotionId, getViewCsvPath, removeNotionId } from './notes/notion';
import { parseNote } from './notes/parseNote';
import { cleanSpreadsheet } from './tables/cleanSpreadsheet';
import { getFilledWidth, parseDelimitedText } from './tables/parseDelimitedText';
import { parseTable } from './tables/parseTable';

export interface ScanOptions {
  format: ImportFormat;
  /** The dialect of notes that have no Notion id. */
  dialect: NoteDialect;
  /** True when the import has Markdown files. A CSV among notes is a database, however few columns it has. */
  hasNotes: boolean;
}

export type ScannedFile = { note: ScannedNote } | { table: ScannedTable } | { deck: ScannedDeck };

/** Anki before 2.1.54 writes no headers, only a tab between the fields. */
const TAB_SEPARATED_PATTERN = /^\n*(?:"(?:[^"]|"")*"|[^\t\n]+)\t.*\S/;

function isNote(kind: FileKind, text: string, { format, hasNotes }: ScanOptions): boolean {
  if (kind !== 'plainText') return kind === 'markdown';
  if (format === 'spreadsheet' || format === 'flashcards' || hasAnkiHeaders(text)) return false;
  return hasNotes || (text.trim() !== '' && !TAB_SEPARATED_PATTERN.test(text));
}

/** Decides whether a text file is a note, a table or a deck, and parses what the preview needs. */
export function scanTextFile(file: SourceFile, kind: FileKind, text: string, options: ScanOptions): ScannedFile {
  const { path } = file;
  const isNotion = findNotionId(path) !== undefined;
  if (isNote(kind, text, options)) {
    const dialect = isNotion ? 'notion' : options.dialect;
    const { title, aliases, propertyText } = parseNote(path, text, dialect);
    return { note: { file, dialect, title, aliases, propertyText } };
  }

  const title = removeNotionId(removeFileExtension(getBaseName(path)));
  const scanDeck = (): ScannedFile => ({ deck: { ...parseDeck(text, title), path } });
  if (options.format === 'flashcards' || hasAnkiHeaders(text)) return scanDeck();

  const delimitedText = parseDelimitedText(text);
  const columnCount = delimitedText.rows.reduce((count, row) => Math.max(count, getFilledWidth(row)), 0);
  const isStandalone = !options.hasNotes && !isNotion;
  const canBeDeck = isStandalone && options.format === 'markdown';
  if (canBeDeck && (kind === 'plainText' || columnCount === 2)) return scanDeck();
  const table = parseTable(isStandalone ? cleanSpreadsheet(delimitedText) : delimitedText, isNotion);
  return { table: { ...table, path: getViewCsvPath(path), title } };
}
