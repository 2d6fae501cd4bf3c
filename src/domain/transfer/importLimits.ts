const MEGABYTE = 1024 * 1024;

export const MAX_PICKED_BYTES = 4096 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 8192 * MEGABYTE;
/** A note, a table or a deck is parsed in memory as a whole. */
export const MAX_TEXT_FILE_BYTES = 25 * MEGABYTE;
export const MAX_ENTRY_COUNT = 200_000;
/** Leaves room under `MAX_PAGE_DEPTH` for the import's page, a note and its rows. */
export const MAX_DIRECTORY_DEPTH = 60;
export const MAX_ARCHIVE_DEPTH = 3;
export const MAX_ROW_COUNT = 100_000;
export const MAX_COLUMN_COUNT = 200;
/** In UTF-16 code units. It keeps a cell or a card within one action. */
export const MAX_FIELD_LENGTH = 100_000;
