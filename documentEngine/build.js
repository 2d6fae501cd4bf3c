// Bundles the pages that run in a WebView into assets/documentEngine. `npm ci` runs it.
const { cpSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const outputDirectory = path.resolve(__dirname, '../assets/documentEngine');

function readPackageFile(modulePath, encoding = 'utf8') {
  return readFileSync(require.resolve(modulePath), encoding);
}

// A page at a file:// address can load only classic scripts: no ES module, worker file or fetch.
const scriptOptions = { bundle: true, minify: true, format: 'iife', target: 'es2022', logLevel: 'error' };

function buildPdfWorker() {
  const entryPoints = [require.resolve('pdfjs-dist/legacy/build/pdf.worker.mjs')];
  return buildSync({ ...scriptOptions, entryPoints, write: false }).outputFiles[0].text;
}

/** `constants` are the strings that buildConstants.d.ts declares. */
function buildPage(name, constants) {
  buildSync({
    ...scriptOptions,
    entryPoints: [path.join(__dirname, name, 'main.ts')],
    outfile: path.join(outputDirectory, `${name}.js`),
    define: Object.fromEntries(Object.entries(constants).map(([key, value]) => [key, JSON.stringify(value)])),
    // These are the icons of pdf.js's editing tools, which are not enabled.
    loader: { '.svg': 'empty', '.gif': 'empty' },
    // scanic's machine-learning detector downloads a model, and is never called.
    external: ['*scanic-mlDetector.js'],
  });
  cpSync(path.join(__dirname, name, 'index.html'), path.join(outputDirectory, `${name}.html`));
}

buildPage('pdf', { PDF_WORKER_SOURCE: buildPdfWorker() });
buildPage('scanner', {
  // The worker skips its own download of the core when the core is already defined.
  OCR_WORKER_SOURCE: ['tesseract.js-core/tesseract-core-simd-lstm.wasm.js', 'tesseract.js/dist/worker.min.js']
    .map(modulePath => readPackageFile(modulePath))
    .join(';\n'),
  OCR_LANGUAGE_BASE64: readPackageFile('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz', 'base64'),
});

const pdfPackageDirectory = path.dirname(require.resolve('pdfjs-dist/package.json'));
for (const directory of ['cmaps', 'standard_fonts', 'wasm']) {
  cpSync(path.join(pdfPackageDirectory, directory), path.join(outputDirectory, directory), { recursive: true });
}

const licenses = ['pdfjs-dist/LICENSE', 'scanic/LICENSE', 'tesseract.js/LICENSE.md', 'tesseract.js-core/LICENSE'].map(
  licensePath => `${licensePath}\n\n${readFileSync(path.resolve(__dirname, '../node_modules', licensePath), 'utf8')}`,
);
writeFileSync(path.join(outputDirectory, 'LICENSES.txt'), licenses.join('\n\n'));
