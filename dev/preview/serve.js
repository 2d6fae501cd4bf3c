// Serves the browser preview: the page, static files and Metro's web bundle. With --frozen, edits are ignored.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const esbuild = require('esbuild');
const Metro = require('metro');
const serveStatic = require('serve-static');
const { aiStubPort, previewPort, serverPort } = require('../ports');
const metroConfig = require('./metro.config');

const projectRoot = path.resolve(__dirname, '../..');

const staticDirectories = [
  'assets',
  'dev/preview/public',
  'node_modules/@sqlite.org/sqlite-wasm/dist',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
];

function renderPage() {
  const fontFaces = readdirSync(path.join(projectRoot, 'assets/fonts'))
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(fileName => `@font-face { font-family: '${path.parse(fileName).name}'; src: url('/fonts/${fileName}'); }`);
  const head = `
    <meta name="server-url" content="http://127.0.0.1:${serverPort}" />
    <meta name="ai-stub-url" content="http://127.0.0.1:${aiStubPort}" />
    <style>${fontFaces.join('\n')}</style>`;
  return readFileSync(path.join(__dirname, 'index.html'), 'utf8').replace('</head>', `${head}</head>`);
}

function servePage(request, response, next) {
  if (request.url.split('?')[0] !== '/') return next();
  response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' }).end(renderPage());
}

let frozenBundle;

async function buildFrozenBundle(bundlePath) {
  const response = await fetch(`http://127.0.0.1:${previewPort}${bundlePath}`, {
    headers: { 'Cache-Control': 'no-store' },
  });
  const source = await response.text();
  if (!response.ok) throw new Error(`Metro answered ${response.status}: ${source}`);
  return Buffer.from((await esbuild.transform(source, { minify: true })).code);
}

/** Builds and minifies the bundle once, so that each test does not wait for Metro and parse 20 MB of source. */
function serveFrozenBundle(request, response, next) {
  if (!request.url.includes('.bundle?') || request.headers['cache-control'] === 'no-store') return next();
  frozenBundle ??= buildFrozenBundle(request.url);
  frozenBundle.then(bundle => response.writeHead(200, { 'Content-Type': 'text/javascript' }).end(bundle), next);
}

const reporter = {
  update(event) {
    if (event.type === 'bundling_error') console.error(event.error.message);
  },
};

Metro.runServer(
  Metro.mergeConfig(metroConfig, { reporter, server: { port: previewPort }, watchFolders: [projectRoot] }),
  {
    host: '127.0.0.1',
    waitForBundler: true,
    unstable_extraMiddleware: [
      servePage,
      ...(process.argv.includes('--frozen') ? [serveFrozenBundle] : []),
      ...staticDirectories.map(directory => serveStatic(path.join(projectRoot, directory))),
    ],
    onReady: () => console.log(`Preview: http://127.0.0.1:${previewPort}`),
  },
);
