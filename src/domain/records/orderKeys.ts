export interface OrderedItem {
  id: string;
  order: number;
}

export interface OrderAllocation {
  /** Ascending order keys for the inserted items. */
  orders: number[];
  /** Existing items that need a new key, because the gap was exhausted. */
  rebalancedItems: OrderedItem[];
}

export const ORDER_STEP = 1024;
const MIN_ORDER_GAP = 1e-6;

export function compareByOrder(left: OrderedItem, right: OrderedItem): number {
  if (left.order !== right.order) return left.order - right.order;
  if (left.id === right.id) return 0;
  return left.id < right.id ? -1 : 1;
}

/** Returns `count` evenly spaced keys between the bounds, or null when the gap is too small. */
function spreadOrders(lowerBound: number | undefined, upperBound: number | undefined, count: number): number[] | null {
  const start = lowerBound ?? (upperBound === undefined ? 0 : upperBound - ORDER_STEP * (count + 1));
  const step = upperBound === undefined ? ORDER_STEP : (upperBound - start) / (count + 1);
  const minimumStep = Math.max(MIN_ORDER_GAP, Math.abs(start) * Number.EPSILON * 4);
  if (upperBound !== undefined && step < minimumStep) return null;
  return Array.from({ length: count }, (_, index) => start + step * (index + 1));
}

/** Allocates keys for `count` items inserted at `index` of `sortedItems`, rebalancing as few following items as possible. */
export function allocateOrders(sortedItems: readonly OrderedItem[], index: number, count: number = 1): OrderAllocation {
  const lowerBound = sortedItems[index - 1]?.order;
  for (let movedCount = 0; ; movedCount += 1) {
    const orders = spreadOrders(lowerBound, sortedItems[index + movedCount]?.order, count + movedCount);
    if (orders) {
      const movedItems = sortedItems.slice(index, index + movedCount);
      return {
        orders: orders.slice(0, count),
        rebalancedItems: movedItems.map((item, offset) => ({
          id: item.id,
          order: orders[count + offset] ?? item.order,
        })),
      };
    }
  }
}
