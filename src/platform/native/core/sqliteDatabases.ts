import { open, type Scalar, type SQLBatchTuple } from '@op-engineering/op-sqlite';
import type { SqlDatabase, SqlDatabaseFactory, SqlValue } from '../../storage';

/** op-sqlite returns a BLOB as an ArrayBuffer; `SqlValue` uses Uint8Array. */
function convertBlobs(rows: Record<string, Scalar>[]): void {
  for (const row of rows) {
    for (const column in row) {
      const value = row[column];
      if (value instanceof ArrayBuffer) row[column] = new Uint8Array(value);
    }
  }
}

export const sqliteDatabases: SqlDatabaseFactory = {
  async open(name): Promise<SqlDatabase> {
    const connection = open({ name: `${name}.sqlite` });
    await connection.execute('PRAGMA journal_mode = WAL');
    // A power loss can drop the last transactions. The queue and the change feed restore them.
    await connection.execute('PRAGMA synchronous = NORMAL');
    // Android 12 and earlier give SQLite no temporary directory, so a large batch or sort would fail with an I/O error.
    await connection.execute('PRAGMA temp_store = MEMORY');

    return {
      async query<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
        const { rows } = await connection.execute(sql, parameters);
        convertBlobs(rows);
        return rows as Row[];
      },
      async executeBatch(statements) {
        // op-sqlite rejects an empty batch.
        if (statements.length === 0) return;
        await connection.executeBatch(
          statements.map(({ sql, parameters }): SQLBatchTuple => (parameters?.length ? [sql, parameters] : [sql])),
        );
      },
      close: () => connection.closeAsync(),
    };
  },

  async delete(name) {
    open({ name: `${name}.sqlite` }).delete();
  },
};
