import fc from 'fast-check';
import { allocateOrders, compareByOrder } from './orderKeys';

function buildItems(orders) {
  return orders.map((order, index) => ({ id: `item-${index}`, order }));
}

it('gives an inserted item the midpoint of its neighbours', () => {
  expect(allocateOrders(buildItems([10, 20]), 1)).toEqual({ orders: [15], rebalancedItems: [] });
});

it('rebalances only the adjacent item when two keys are equal', () => {
  const { rebalancedItems } = allocateOrders(buildItems([10, 10, 40, 50]), 1);

  expect(rebalancedItems).toEqual([{ id: 'item-1', order: 30 }]);
});

it('keeps the requested sequence through inserts that exhaust a gap', () => {
  const property = fc.property(fc.array(fc.nat(2), { minLength: 150, maxLength: 200 }), indexes => {
    const items = buildItems([1, 2]);
    for (const index of indexes) {
      const { orders, rebalancedItems } = allocateOrders(items, index);
      items.splice(index, rebalancedItems.length, { id: `item-${items.length}`, order: orders[0] }, ...rebalancedItems);
    }
    expect([...items].sort(compareByOrder)).toEqual(items);
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});
