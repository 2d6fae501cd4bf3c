import { chunk } from 'es-toolkit';

/** Keeps each call well below the engine's limit on arguments. */
const ARRAYS_PER_CALL = 5000;

/** Joins `arrays`. `concat` copies each one at once, whereas `flat` visits every item. */
export function concatArrays<Item>(arrays: readonly (readonly Item[])[]): Item[] {
  return chunk(arrays, ARRAYS_PER_CALL).reduce<Item[]>((items, batch) => items.concat(...batch), []);
}
