import { useQuery } from '@tanstack/react-query';
import { useWorkspace } from '../../context/WorkspaceContext';
import { getScanDraftStore, type ScanDraft } from '../../services/documents/ScanDraftStore';
import { useObservable } from '../core/useObservable';

export function useScanDraft(): ScanDraft & { isLoaded: boolean } {
  const draftStore = getScanDraftStore(useWorkspace());
  const { isPending } = useQuery({ queryKey: ['scanDraft'], queryFn: () => draftStore.readDraft() });
  return { ...useObservable(draftStore.state, draft => draft), isLoaded: !isPending };
}

export function useScanImageUri(fileName: string): string | undefined {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: ['scanImageUri', fileName],
    queryFn: () => workspace.platform.files.getUri(getScanDraftStore(workspace).getImagePath(fileName)),
    staleTime: Infinity,
  }).data;
}
