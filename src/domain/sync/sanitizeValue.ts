import { isPlainObject, mapValues } from 'es-toolkit';

/** With the `u` flag, the surrogate range matches only unpaired surrogates. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Replaces U+0000 and unpaired surrogates, which PostgreSQL refuses, with U+FFFD in every string of `value`. */
export function sanitizeValue(value: unknown): unknown {
  if (typeof value === 'string') return value.replace(UNSTORABLE_CHARACTERS, '\uFFFD');
  if (Array.isArray(value)) return value.map(sanitizeValue);
  if (isPlainObject(value)) return mapValues(value, sanitizeValue);
  return value;
}
