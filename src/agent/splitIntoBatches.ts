import { takeWithinBudget } from './tokenBudget';

const MAX_BATCH_ITEM_COUNT = 30;

/** Groups consecutive `items` into batches within `tokenBudget`. An item over the budget forms a batch by itself. */
export function splitIntoBatches<Item>(
  items: readonly Item[],
  tokenBudget: number,
  getText: (item: Item) => string,
): Item[][] {
  const batches: Item[][] = [];
  for (let startIndex = 0; startIndex < items.length;) {
    const candidates = items.slice(startIndex, startIndex + MAX_BATCH_ITEM_COUNT);
    const itemCount = Math.max(1, takeWithinBudget(candidates, tokenBudget, getText).length);
    batches.push(candidates.slice(0, itemCount));
    startIndex += itemCount;
  }
  return batches;
}
