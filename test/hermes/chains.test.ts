import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { AbortController, AbortSignal } from 'abort-controller';
import { build } from 'esbuild';

/** Built-ins of a new V8 context that Hermes lacks. */
const V8_ONLY_BUILT_INS = [
  'globalThis.WebAssembly',
  'globalThis.SharedArrayBuffer',
  'globalThis.Atomics',
  'globalThis.FinalizationRegistry',
  'Intl.Segmenter',
  'Array.prototype.toSorted',
];

/** The part of the `react-native` module that the polyfills call. */
const reactNativeModule = {
  Platform: { OS: 'android' },
  NativeModules: {},
  TurboModuleRegistry: {
    getEnforcing: () => ({ getRandomBase64: (byteCount: number) => randomBytes(byteCount).toString('base64') }),
  },
};

/** Creates a context with the globals of Hermes and of react-native/Libraries/Core/InitializeCore.js. */
function createPhoneContext(fetch: jest.Mock, overrides: object) {
  const context = createContext({
    ...{ console, setTimeout, clearTimeout, setInterval, clearInterval, setImmediate, queueMicrotask },
    ...{ TextEncoder, atob, btoa, fetch, Headers, Request, Response, Blob, FormData, AbortController, AbortSignal },
    navigator: { product: 'ReactNative' },
    performance: { now: () => performance.now() },
    process: { env: { NODE_ENV: 'production' } },
    RN$Bridgeless: true,
    __DEV__: false,
    ...overrides,
  });
  runInContext('globalThis.global = globalThis.window = globalThis.self = globalThis', context);
  for (const builtIn of V8_ONLY_BUILT_INS) runInContext(`delete ${builtIn}`, context);
  return context;
}

/** Bundles `entryName` with Metro's main fields and export condition, and calls its `runChains` in a phone context. */
async function runOnPhoneGlobals(entryName: string, fetch = jest.fn(), overrides = {}): Promise<unknown> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, entryName)],
    bundle: true,
    write: false,
    format: 'iife',
    globalName: 'entry',
    platform: 'browser',
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
    external: ['react-native'],
  });
  const source = `require => { ${outputFiles[0]?.text}; return entry.runChains(); }`;
  return runInContext(source, createPhoneContext(fetch, overrides))(() => reactNativeModule);
}

it('runs LangChain chains offline with only the phone’s globals and the polyfills', async () => {
  const fetch = jest.fn();

  expect(await runOnPhoneGlobals('chainEntry.ts', fetch)).toEqual(['Be brief.\nHello.\nWhy?', { count: 2 }]);
  expect(fetch).not.toHaveBeenCalled();
});

it('makes no request from a chain when the environment enables LangSmith tracing', async () => {
  const fetch = jest.fn(async () => new Response('{}'));
  const env = {
    LANGSMITH_TRACING: 'true',
    LANGSMITH_TRACING_V2: 'true',
    LANGCHAIN_TRACING: 'true',
    LANGCHAIN_TRACING_V2: 'true',
    // A tracer would then send its requests before the chain resolves.
    LANGCHAIN_CALLBACKS_BACKGROUND: 'false',
  };

  // A tracer needs `AbortSignal.timeout` to reach `fetch`, and the phone's class lacks it.
  await runOnPhoneGlobals('chainEntry.ts', fetch, { process: { env }, AbortSignal: globalThis.AbortSignal });

  expect(fetch).not.toHaveBeenCalled();
});

it('fails without the polyfills', async () => {
  await expect(runOnPhoneGlobals('runChains.ts')).rejects.toMatchObject({ message: 'ReadableStream is not defined' });
});
