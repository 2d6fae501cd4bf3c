import { mersenne } from 'pure-rand';

export interface Random {
  /** Returns a number in [0, 1). */
  getFraction(): number;
  /** Returns an integer in [0, limit). */
  getInteger(limit: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const getFraction = () => (generator.unsafeNext() >>> 0) / 2 ** 32;
  const getInteger = (limit: number) => Math.floor(getFraction() * limit);
  return {
    getFraction,
    getInteger,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(items.length)] as Item,
  };
}
