// Usage: npm run import:inspect -- [--format spreadsheet|flashcards] FILE...
// One bundle starts several times faster than loading the app's modules one by one.
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { build } = require('esbuild');

async function main() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sheaf-inspect-'));
  process.once('exit', () => rmSync(outputDirectory, { recursive: true }));
  const outfile = path.join(outputDirectory, 'inspectImport.js');
  [globalThis.sqlite] = await Promise.all([
    import('@sqlite.org/sqlite-wasm').then(({ default: initializeSqlite }) => initializeSqlite()),
    build({
      entryPoints: [path.join(__dirname, 'inspectImport.ts')],
      outfile,
      bundle: true,
      platform: 'node',
      tsconfigRaw: {},
    }),
  ]);
  await require(outfile).printInspection(process.argv.slice(2));
}

main();
