// Runs SQLite on the origin-private file system, which only a worker can access synchronously.
import initializeSqlite from '/index.mjs';

const poolPromise = initializeSqlite().then(sqlite => sqlite.installOpfsSAHPoolVfs({ initialCapacity: 12 }));
const databases = new Map();

const operations = {
  open(pool, name) {
    databases.set(name, new pool.OpfsSAHPoolDb(`/${name}`));
  },
  query: (pool, name, { sql, parameters }) =>
    databases.get(name).selectObjects(sql, parameters?.length ? parameters : undefined),
  executeBatch(pool, name, statements) {
    databases.get(name).transaction(database => {
      for (const { sql, parameters } of statements) database.exec(sql, { bind: parameters });
    });
  },
  close: (pool, name) => databases.get(name).close(),
  delete: (pool, name) => pool.unlink(`/${name}`),
};

self.onmessage = async ({ data: { operation, name, argument }, ports: [replyPort] }) => {
  try {
    replyPort.postMessage({ result: operations[operation](await poolPromise, name, argument) });
  } catch (error) {
    replyPort.postMessage({ error: { name: error.name, message: error.message } });
  }
};
