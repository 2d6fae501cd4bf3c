const { TestEnvironment } = require('jest-environment-node');

let sqlitePromise;

/** Loads sqlite-wasm, an ES module, once for each worker and outside Jest's sandbox. */
module.exports = class SqliteEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    sqlitePromise ??= import('@sqlite.org/sqlite-wasm').then(({ default: initializeSqlite }) => initializeSqlite());
    this.global.sqlite = await sqlitePromise;
  }
};
