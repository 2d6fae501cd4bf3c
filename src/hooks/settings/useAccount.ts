import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { deleteSession, fetchSessions, putPassword } from '../../api/authApi';
import { useServices } from '../../context/ServicesContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { Schemas } from '../../domain/records/recordTypes';
import { showErrorToast } from '../core/toasts';

const sessionsKey = ['accountSessions'];

export function useAccountSessions(): UseQueryResult<Schemas['Session'][]> {
  const { api } = useWorkspace();
  return useQuery({ queryKey: sessionsKey, queryFn: () => fetchSessions(api) });
}

export function useRevokeSession(): UseMutationResult<void, Error, string> {
  const { api } = useWorkspace();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sessionId: string) => deleteSession(api, sessionId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: sessionsKey }),
    onError: error => showErrorToast(error),
  });
}

export function useChangePassword(): (change: Schemas['PasswordChange']) => Promise<void> {
  const { api } = useWorkspace();
  const queryClient = useQueryClient();
  return async change => {
    await putPassword(api, change);
    await queryClient.invalidateQueries({ queryKey: sessionsKey });
  };
}

export function useDeleteAccount(): (password: string) => Promise<void> {
  const { session } = useServices();
  return password => session.deleteAccount(password);
}
