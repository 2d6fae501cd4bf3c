import type { ColumnDraft } from '../databases/columns/columnDrafts';

/** The user's choice on the import screen. It decides only whether delimited text is a table or a deck. */
export type ImportFormat = 'markdown' | 'notion' | 'spreadsheet' | 'flashcards';

/** A picked file or an archive entry. Its content stays on disk until it is read. */
export interface SourceFile {
  /** Relative to the archive. It names pages and resolves links, and is never used as a file system path. */
  path: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  copyTo(destinationPath: string): Promise<void>;
}

export interface SkippedFile {
  path: string;
  /** A sentence for the user. */
  reason: string;
  /** True when the rest of the file is imported. */
  isPartial?: boolean;
}

export type NoteDialect = 'markdown' | 'notion' | 'logseq';

/** What planning keeps of a note in memory. Its body waits in a temporary file. */
export interface ScannedNote {
  path: string;
  title: string;
  tags: string[];
  aliases: string[];
  /** The note's `Name: value` lines, which tell apart rows that share a title. */
  propertyText: string;
  readMarkdown(): Promise<string>;
}

export interface ParsedTable {
  /** The lines around the table, such as a title or a total. */
  annotations: string[];
  titleColumnName: string;
  rowTitles: string[];
  columns: ColumnDraft[];
}

export interface ScannedTable extends ParsedTable {
  path: string;
  title: string;
}

/** The sides are source text, which `convertCardSide` turns into Markdown. */
export interface ParsedCard {
  front: string;
  back: string;
  deckName: string;
}

export interface ParsedDeck {
  cards: ParsedCard[];
  isHtml: boolean;
  /** Whether the first card holds column names. Null for a file with Anki headers, which never has such a row. */
  hasHeaderRow: boolean | null;
  /** Sentences for the user about what the cards leave out. */
  omissions: string[];
}

export interface ScannedDeck extends ParsedDeck {
  path: string;
}

/** A page without `note`, `table` and `row` is a container: the import's page or a directory. */
export interface PlannedPage {
  id: string;
  title: string;
  children: PlannedPage[];
  note?: ScannedNote;
  table?: ScannedTable;
  /** The page's index in the `table` of its parent. */
  rowIndex?: number;
}

export interface ImportPlan {
  rootPage: PlannedPage;
  /** `rootPage` and its descendants, parents first. */
  pages: PlannedPage[];
  decks: ScannedDeck[];
  attachments: SourceFile[];
  skippedFiles: SkippedFile[];
  /** The user's edits of a table's columns, by the id of its page. */
  editedColumns: Record<string, ColumnDraft[]>;
}
