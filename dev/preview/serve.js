// Serves the browser preview: the page, static files and Metro's web bundle.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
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
      ...staticDirectories.map(directory => serveStatic(path.join(projectRoot, directory))),
    ],
    onReady: () => console.log(`Preview: http://127.0.0.1:${previewPort}`),
  },
);
