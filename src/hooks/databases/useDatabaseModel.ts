import { useEffect, useMemo } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { DatabaseModel, type DatabaseState } from '../../services/databases/DatabaseModel';
import { useObservable } from '../core/useObservable';

/** Keeps a database in memory while the calling screen is mounted. */
export function useDatabaseModel(databaseId: string): DatabaseState & { model: DatabaseModel } {
  const workspace = useWorkspace();
  const model = useMemo(() => new DatabaseModel(workspace, databaseId), [workspace, databaseId]);
  useEffect(() => model.start(), [model]);
  return { model, ...useObservable(model.state, state => state) };
}
