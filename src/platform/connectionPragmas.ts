/** The settings of a replica's connection on a phone. */
export const CONNECTION_PRAGMAS: readonly string[] = [
  'PRAGMA journal_mode = WAL',
  // A power loss can drop the last transactions. The queue and the change feed restore them.
  'PRAGMA synchronous = NORMAL',
  // Android 12 and earlier give SQLite no temporary directory, so a large batch or sort would fail with an I/O error.
  'PRAGMA temp_store = MEMORY',
  // A negative size is in KiB. The default of 2 MB is smaller than the page indexes of a large notebook.
  'PRAGMA cache_size = -16000',
];
