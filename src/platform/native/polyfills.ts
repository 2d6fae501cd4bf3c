// uuid needs crypto.getRandomValues. React Native's own URL does not validate or normalize addresses.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
import { ReadableStream, TransformStream } from 'web-streams-polyfill';

declare const navigator: { userAgent?: string };

// LangChain extends ReadableStream when it loads, and @react-native-ai/apple extends TransformStream.
Object.assign(globalThis, { ReadableStream, TransformStream });

// LangChain's runtime detection calls a string method on it.
navigator.userAgent ??= 'ReactNative';
