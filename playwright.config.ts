import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './test/e2e/findChromium';

// The defaults differ from those of `npm run dev`, so that tests never write to the development database.
// With PREVIEW_PORT set, a preview that already listens there is reused.
const serverPort = process.env.SERVER_PORT ?? '8180';
const previewPort = process.env.PREVIEW_PORT ?? '8190';
const previewUrl = `http://127.0.0.1:${previewPort}`;
const START_TIMEOUT_MS = 600_000;

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: availableParallelism() > 2 ? 3 : 2,
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    permissions: ['clipboard-read', 'clipboard-write', 'microphone'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 240_000 },
  ],
  webServer: [
    {
      command: 'go -C server build -o ../.cache/dev-server ./dev && exec .cache/dev-server -temporary',
      env: { LISTEN_ADDRESS: `127.0.0.1:${serverPort}` },
      url: `http://127.0.0.1:${serverPort}/healthz`,
      timeout: START_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      command: 'node dev/preview/serve.js --frozen',
      env: { SERVER_PORT: serverPort, PREVIEW_PORT: previewPort },
      url: `${previewUrl}/dev/preview/main.bundle?platform=web&dev=false&minify=false`,
      timeout: START_TIMEOUT_MS,
      reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    },
  ],
});
