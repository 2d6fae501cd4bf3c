import { z } from 'zod';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { ResponseCache } from './ResponseCache';

/** Writes `entries` concurrently, and returns the paths that can be read afterwards. */
async function listKeptPaths(entries: [path: string, length: number][]) {
  const limits = { maxEntryBytes: 60, maxTotalBytes: 100, maxEntryCount: 3 };
  const cache = new ResponseCache(createFakePlatform().openKeyValueStore('test'), limits);
  await Promise.all(entries.map(([path, length]) => cache.writeResponse(path, 'x'.repeat(length))));
  const paths = [...new Set(entries.map(([path]) => path))];
  const responses = await Promise.all(paths.map(path => cache.readResponse(path, z.string())));
  return paths.filter((_, index) => responses[index] !== null);
}

it('evicts the least recently written response beyond the entry count', async () => {
  expect(await listKeptPaths(['a', 'b', 'c', 'a', 'd'].map(path => [path, 1]))).toEqual(['a', 'c', 'd']);
});

it('evicts older responses beyond the total size', async () => {
  expect(await listKeptPaths(Object.entries({ a: 40, b: 40, c: 40 }))).toEqual(['b', 'c']);
});

it('does not store a response above the entry size', async () => {
  expect(await listKeptPaths(Object.entries({ a: 40, b: 70 }))).toEqual(['a']);
});
