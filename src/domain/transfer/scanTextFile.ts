import { removeFileExtension } from '../media/fileNames';
import { getBaseName } from './archivePaths';
import { hasAnkiHeaders, parseDeck } from './cards/parseDeck';
import type { FileKind } from './fileKinds';
import type { ImportFormat, NoteDialect, ScannedDeck, ScannedTable } from './importTypes';
import { findNotionId, getViewCsvPath, removeNotionId } from './notes/notion';
import { parseNote, type ParsedNote } from './notes/parseNote';
import { cleanSpreadsheet } from './tables/cleanSpreadsheet';
import { getFilledWidth, parseDelimitedText } from './tables/parseDelimitedText';
import { parseTable } from './tables/parseTable';

export interface ScanOptions {
  format: ImportFormat;
  /** The dialect of notes that have no Notion id. */
  dialect: NoteDialect;
  /** True when the import has Markdown files. A CSV among notes is a database, however few columns it has. */
  hasNotes: boolean;
  /** True for an export from Sheaf, in whose tables every line is a row. */
  isSheafExport: boolean;
}

export type ScannedFile = { note: ParsedNote } | { table: ScannedTable } | { deck: ScannedDeck };

/** Anki before 2.1.54 writes no headers, only a tab between the fields. */
const TAB_SEPARATED_PATTERN = /^\n*(?:"(?:[^"]|"")*"|[^\t\n]+)\t.*\S/;

function isNote(kind: FileKind, text: string, { format, hasNotes }: ScanOptions): boolean {
  if (kind !== 'plainText') return kind === 'markdown';
  if (format === 'spreadsheet' || format === 'flashcards' || hasAnkiHeaders(text)) return false;
  return hasNotes || (text.trim() !== '' && !TAB_SEPARATED_PATTERN.test(text));
}

/** Decides whether a text file is a note, a table or a deck, and parses what the preview needs. */
export function scanTextFile(path: string, kind: FileKind, text: string, options: ScanOptions): ScannedFile {
  const isNotion = findNotionId(path) !== undefined;
  if (isNote(kind, text, options)) return { note: parseNote(path, text, isNotion ? 'notion' : options.dialect) };

  const title = removeNotionId(removeFileExtension(getBaseName(path)));
  const scanDeck = (): ScannedFile => ({ deck: { ...parseDeck(text, title), path } });
  if (options.format === 'flashcards' || hasAnkiHeaders(text)) return scanDeck();

  const delimitedText = parseDelimitedText(text);
  const columnCount = delimitedText.rows.reduce((count, row) => Math.max(count, getFilledWidth(row)), 0);
  const canBeDeck = !options.hasNotes && !isNotion && options.format === 'markdown';
  if (canBeDeck && (kind === 'plainText' || columnCount === 2)) return scanDeck();
  const isAppExport = isNotion || options.isSheafExport;
  const table = parseTable(isAppExport ? delimitedText : cleanSpreadsheet(delimitedText), isNotion);
  return { table: { ...table, path: getViewCsvPath(path), title } };
}
