import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { getWorkspaceQueryClient } from '../services/workspace/queryClient';
import type { Workspace } from '../services/workspace/Workspace';

const WorkspaceContext = createContext<Workspace | null>(null);

export function WorkspaceProvider({
  workspace,
  children,
}: {
  workspace: Workspace;
  children: ReactNode;
}): ReactElement {
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={getWorkspaceQueryClient(workspace)}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
}

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace was called outside WorkspaceProvider');
  return workspace;
}
