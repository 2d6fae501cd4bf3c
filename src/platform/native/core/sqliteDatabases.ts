import { open, type Scalar, type SQLBatchTuple } from '@op-engineering/op-sqlite';
import { CONNECTION_PRAGMAS } from '../../connectionPragmas';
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
    for (const pragma of CONNECTION_PRAGMAS) await connection.execute(pragma);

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
