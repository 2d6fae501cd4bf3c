import { UserFacingError } from '../../domain/errors';
import type { SqlDatabase } from '../../platform/storage';

/** A schema change. A released migration is never edited or renamed. */
export interface Migration {
  name: string;
  /** One SQL statement each. */
  statements: string[];
}

/** Applies the `migrations` that `database` lacks, in order and in one transaction. */
export async function runMigrations(database: SqlDatabase, migrations: readonly Migration[]): Promise<void> {
  await database.query('CREATE TABLE IF NOT EXISTS schema_migrations (name TEXT PRIMARY KEY NOT NULL)');
  const rows = await database.query<{ name: string }>('SELECT name FROM schema_migrations');
  const appliedNames = rows.map(row => row.name);

  if (appliedNames.some(name => !migrations.some(migration => migration.name === name))) {
    throw new UserFacingError('This notebook was saved by a newer version of Sheaf. Update the app to open it.');
  }

  await database.executeBatch(
    migrations
      .filter(({ name }) => !appliedNames.includes(name))
      .flatMap(({ name, statements }) => [
        ...statements.map(sql => ({ sql })),
        { sql: 'INSERT INTO schema_migrations (name) VALUES (?)', parameters: [name] },
      ]),
  );
}
