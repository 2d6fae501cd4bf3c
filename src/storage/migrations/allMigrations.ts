import { aiMigrations } from './aiMigrations';
import { databasesMigrations } from './databasesMigrations';
import { editorMigrations } from './editorMigrations';
import { mediaMigrations } from './mediaMigrations';
import { pageMigrations } from './pageMigrations';
import { recordTablesMigration } from './recordTablesMigration';
import type { Migration } from './runMigrations';
import { searchMigrations } from './searchMigrations';
import { studyMigrations } from './studyMigrations';
import { surfacesMigrations } from './surfacesMigrations';
import { syncMigrations } from './syncMigrations';

/** A migration may depend only on those before it. */
export const allMigrations: Migration[] = [
  recordTablesMigration,
  ...syncMigrations,
  ...pageMigrations,
  ...searchMigrations,
  ...aiMigrations,
  ...databasesMigrations,
  ...editorMigrations,
  ...mediaMigrations,
  ...studyMigrations,
  ...surfacesMigrations,
];
