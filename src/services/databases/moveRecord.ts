import { buildReorderChanges } from '../../domain/records/buildReorderChanges';
import type { OrderedItem } from '../../domain/records/orderKeys';
import type { Workspace } from '../workspace/Workspace';

/** Moves the record with `id` to `targetIndex` among `siblings`, which are in display order and include it. */
export function moveRecord(
  { store }: Workspace,
  entity: 'property' | 'propertyOption' | 'view',
  siblings: readonly OrderedItem[],
  id: string,
  targetIndex: number,
): Promise<void> {
  return store.commitAction(`${entity}.reorder`, buildReorderChanges(entity, siblings, id, targetIndex));
}
