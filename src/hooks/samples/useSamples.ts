import { useMutation } from '@tanstack/react-query';
import { useWorkspace } from '../../context/WorkspaceContext';
import { addSampleWorkspace } from '../../services/samples/sampleWorkspace';
import { listSamplePages } from '../../storage/samples/sampleRepository';
import { showErrorToast, showToast } from '../core/toasts';
import { useReplicaQuery } from '../core/useReplicaQuery';

/** Undefined while it loads. */
export function useHasSamples(): boolean | undefined {
  return useReplicaQuery({
    queryKey: ['hasSamples'],
    read: async ({ database }) => (await listSamplePages(database)).length > 0,
    dependsOn: ['page'],
  }).data;
}

export function useAddSamples(): { addSamples(): void; isAdding: boolean } {
  const workspace = useWorkspace();
  const { mutate, isPending } = useMutation({
    mutationFn: () => addSampleWorkspace(workspace),
    onSuccess: () => showToast('Samples added. You can remove them in Settings.', { kind: 'success' }),
    onError: showErrorToast,
  });
  return { addSamples: mutate, isAdding: isPending };
}
