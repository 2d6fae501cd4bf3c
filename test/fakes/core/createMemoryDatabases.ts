import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlDatabaseFactory, SqlValue } from '../../../src/platform/storage';

declare global {
  /** Set by test/jest/environment.js, or by a script before it opens a database. */
  var sqlite: Sqlite3Static;
}

/**
 * Real SQLite in memory. A database keeps its rows after `close`, until it is deleted. `fileName` opens a file in
 * sqlite-wasm's in-memory file system.
 */
export function createMemoryDatabases(fileName = ':memory:'): SqlDatabaseFactory {
  const databases = new Map<string, Database>();
  return {
    async open(name) {
      const database = databases.get(name) ?? new globalThis.sqlite.oo1.DB(fileName);
      databases.set(name, database);
      return {
        query: async <Row>(sql: string, parameters: SqlValue[] = []) =>
          database.selectObjects(sql, parameters.length > 0 ? parameters : undefined) as Row[],
        async executeBatch(statements) {
          database.transaction(() => {
            for (const { sql, parameters } of statements) database.exec(sql, { bind: parameters });
          });
        },
        async close() {},
      };
    },
    async delete(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
  };
}
