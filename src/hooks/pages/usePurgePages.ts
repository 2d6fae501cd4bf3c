import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useWorkspace } from '../../context/WorkspaceContext';
import { purgePages } from '../../services/pages/trash';
import { showErrorToast } from '../core/toasts';

export function usePurgePages(): UseMutationResult<void, unknown, string[]> {
  const workspace = useWorkspace();
  return useMutation({ mutationFn: pageIds => purgePages(workspace, pageIds), onError: showErrorToast });
}
