import { chunk } from 'es-toolkit';
import type { SqlStatement, SqlValue } from '../platform/storage';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 250;

/** Returns multi-row statements of the form `prefix VALUES (...), (...) suffix` that cover all `rows`. */
export function buildInsertStatements(
  prefix: string,
  rows: readonly SqlValue[][],
  suffix: string = '',
): SqlStatement[] {
  const rowPlaceholders = `(${rows[0]?.map(() => '?').join()})`;
  return chunk(rows, ROWS_PER_STATEMENT).map(statementRows => ({
    sql: `${prefix} VALUES ${statementRows.map(() => rowPlaceholders).join()} ${suffix}`,
    parameters: ([] as SqlValue[]).concat(...statementRows),
  }));
}
