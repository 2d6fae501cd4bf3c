import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useWorkspace } from '../../context/WorkspaceContext';
import { summarizeResearch, type ResearchProgress } from '../../domain/research/researchSteps';
import { canSearchWeb } from '../../services/research/searchSources';
import { listCheckpoints } from '../../storage/jobs/jobRepository';
import { useAiSource } from '../ai/useAiSource';
import { useIsConnected } from '../core/useIsConnected';
import { useReplicaQuery } from '../core/useReplicaQuery';

export function useCanSearchWeb(): UseQueryResult<boolean> {
  const workspace = useWorkspace();
  const { sourceId } = useAiSource();
  const isConnected = useIsConnected();
  return useQuery({ queryKey: ['canSearchWeb', sourceId, isConnected], queryFn: () => canSearchWeb(workspace) });
}

export function useResearchProgress(jobId: string): UseQueryResult<ResearchProgress> {
  return useReplicaQuery({
    queryKey: ['researchProgress', jobId],
    read: async ({ database }) => summarizeResearch(await listCheckpoints(database, jobId)),
    dependsOn: change => change.entity === 'jobCheckpoint' && change.record.jobId === jobId,
  });
}
