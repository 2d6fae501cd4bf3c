import { allocateOrders, type OrderedItem } from '../../domain/records/orderKeys';
import { updateRecord } from '../../domain/records/recordChanges';
import type { Workspace } from '../workspace/Workspace';

/** Moves the record with `id` to `targetIndex` among `siblings`, which are in display order and include it. */
export function moveRecord(
  { store }: Workspace,
  entity: 'property' | 'propertyOption' | 'view',
  siblings: readonly OrderedItem[],
  id: string,
  targetIndex: number,
): Promise<void> {
  const otherSiblings = siblings.filter(sibling => sibling.id !== id);
  const { orders, rebalancedItems } = allocateOrders(otherSiblings, targetIndex);
  const changes = [{ id, order: orders[0] }, ...rebalancedItems].map(item =>
    updateRecord(entity, item.id, { order: item.order }),
  );
  return store.commitAction(`${entity}.reorder`, changes);
}
