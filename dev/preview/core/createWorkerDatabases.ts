import { UserFacingError } from '../../../src/domain/errors';
import type { SqlDatabaseFactory } from '../../../src/platform/storage';

interface WorkerReply<Result> {
  result: Result;
  error?: { name: string; message: string };
}

/** The error that the file system gives when another tab holds the database files. */
const FILE_LOCKED_ERROR = 'NoModificationAllowedError';

export function createWorkerDatabases(): SqlDatabaseFactory {
  const worker = new Worker('/sqliteWorker.mjs', { type: 'module' });

  function callWorker<Result>(operation: string, name: string, argument?: unknown): Promise<Result> {
    return new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data: { result, error } }: MessageEvent<WorkerReply<Result>>) => {
        port1.close();
        if (!error) resolve(result);
        else if (error.name === FILE_LOCKED_ERROR)
          reject(new UserFacingError('Sheaf is open in another tab. Close that tab and reload this one.'));
        else reject(new Error(`SQLite ${operation} failed: ${error.message}`));
      };
      worker.postMessage({ operation, name, argument }, [port2]);
    });
  }

  return {
    async open(name) {
      await callWorker('open', name);
      return {
        query: (sql, parameters) => callWorker('query', name, { sql, parameters }),
        executeBatch: statements => callWorker('executeBatch', name, statements),
        close: () => callWorker('close', name),
      };
    },
    delete: name => callWorker('delete', name),
  };
}
