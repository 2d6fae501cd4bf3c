// Starts the development server, the AI stub, Metro and the preview. When one of them exits, the others stop.
const { concurrently } = require('concurrently');
const { serverPort } = require('./ports');

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'go -C server run ./dev',
      env: { LISTEN_ADDRESS: process.env.LISTEN_ADDRESS ?? `127.0.0.1:${serverPort}` },
    },
    { name: 'ai', command: 'tsx dev/ai/stub/main.ts' },
    { name: 'metro', command: 'react-native start --no-interactive' },
    { name: 'preview', command: 'node dev/preview/serve.js' },
  ],
  { killOthersOn: ['failure', 'success'] },
);

// concurrently has already printed the output of the command that failed.
result.catch(() => {
  process.exitCode = 1;
});
