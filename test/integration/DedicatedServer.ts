import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { Client } from 'pg';
import { createId } from '../../src/domain/records/recordIds';
import { startTestServer } from '../support/testServer';

const ACCOUNT_TABLES = ['account_sequences', 'records', 'applied_actions', 'revisions'];

function getDatabaseUrl(databaseName: string) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432/?sslmode=disable');
  url.username ||= userInfo().username;
  url.pathname = databaseName;
  return url.href;
}

async function connectToDatabase(databaseName: string) {
  const client = new Client(getDatabaseUrl(databaseName));
  await client.connect();
  return client;
}

/** A server with its own database and media directory, which a test can kill, restart and restore. */
export class DedicatedServer {
  readonly mediaDirectory = mkdtempSync(path.join(tmpdir(), 'sheaf-media-'));
  private readonly databaseName = `sheaf_test_${createId().replaceAll('-', '')}`;
  private process;
  database: Client;
  serverUrl: string;

  /** A restart listens on the same port. */
  async start() {
    const env = {
      DATABASE_URL: getDatabaseUrl(this.databaseName),
      MEDIA_DIRECTORY: this.mediaDirectory,
      LISTEN_ADDRESS: this.serverUrl ? new URL(this.serverUrl).host : '127.0.0.1:0',
    };
    this.process = await startTestServer({ args: [], env });
    this.serverUrl = this.process.serverUrl;
    this.database ??= await connectToDatabase(this.databaseName);
  }

  kill() {
    return this.process.stop('SIGKILL');
  }

  async remove() {
    await this.database.end();
    await this.kill();
    const maintenanceDatabase = await connectToDatabase('postgres');
    await maintenanceDatabase.query(`DROP DATABASE ${this.databaseName} WITH (FORCE)`);
    await maintenanceDatabase.end();
    rmSync(this.mediaDirectory, { recursive: true });
  }

  /** Copies the account's rows, and returns a function that restores them and replaces the database id. */
  async backUpAccount(ownerId: string) {
    const rowsByTable = new Map<string, string>();
    for (const table of ACCOUNT_TABLES) {
      const { rows } = await this.database.query(
        `SELECT jsonb_agg(t)::text AS json FROM ${table} t WHERE owner_id = $1`,
        [ownerId],
      );
      rowsByTable.set(table, rows[0].json);
    }

    return async () => {
      // The deletion cascades to the other tables.
      await this.database.query('DELETE FROM account_sequences WHERE owner_id = $1', [ownerId]);
      for (const [table, json] of rowsByTable) {
        await this.database.query(
          `INSERT INTO ${table} OVERRIDING SYSTEM VALUE SELECT * FROM jsonb_populate_recordset(NULL::${table}, $1)`,
          [json],
        );
      }
      await this.database.query('UPDATE database_identity SET id = gen_random_uuid()');
    };
  }
}
