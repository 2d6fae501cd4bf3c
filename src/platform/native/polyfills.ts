// uuid needs crypto.getRandomValues. React Native's own URL does not validate or normalize addresses.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ReadableStream, TransformStream, WritableStream } from 'web-streams-polyfill';

declare const navigator: { userAgent?: string };

// LangChain extends ReadableStream when it loads, and @react-native-ai/apple extends TransformStream.
// zip.js uses all four.
Object.assign(globalThis, { ReadableStream, TextDecoder, TransformStream, WritableStream });

// LangChain's runtime detection calls a string method on it.
navigator.userAgent ??= 'ReactNative';
