import { z } from 'zod';
import type { DatabaseSchema } from '../../domain/databases/databaseTypes';
import type { DatabaseView } from '../../domain/records/recordTypes';
import { usePreference } from '../core/usePreference';

const viewIdSchema = z.string();

/** The view that this device showed last. `view` is undefined while that loads, and for a database without views. */
export function useSelectedView({ databaseId, views }: DatabaseSchema): {
  view: DatabaseView | undefined;
  selectView(viewId: string): void;
} {
  const selectedId = usePreference({ key: `selectedViewId.${databaseId}`, schema: viewIdSchema, defaultValue: '' });
  const view = selectedId.isLoaded ? (views.find(({ id }) => id === selectedId.value) ?? views[0]) : undefined;
  return { view, selectView: selectedId.setValue };
}
