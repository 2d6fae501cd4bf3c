import { allocateOrders, type OrderedItem } from './orderKeys';
import { updateRecord, type RecordChange } from './recordChanges';

/** Returns the changes that move the record with `id` to `targetIndex` among `siblings`, which are sorted and include it. */
export function buildReorderChanges(
  entity: 'page' | 'property' | 'propertyOption' | 'view' | 'tracked',
  siblings: readonly OrderedItem[],
  id: string,
  targetIndex: number,
): RecordChange[] {
  const otherSiblings = siblings.filter(sibling => sibling.id !== id);
  const { orders, rebalancedItems } = allocateOrders(otherSiblings, targetIndex);
  return [{ id, order: orders[0] }, ...rebalancedItems].map(item =>
    updateRecord(entity, item.id, { order: item.order }),
  );
}
