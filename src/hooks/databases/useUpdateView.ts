import type { ViewSettings } from '../../domain/databases/databaseTypes';
import { updateView } from '../../services/databases/views';
import { useRunOperation } from '../core/useRunOperation';

export function useUpdateView(viewId: string): (settings: ViewSettings) => void {
  const runOperation = useRunOperation();
  return settings => runOperation(workspace => updateView(workspace, viewId, settings));
}
