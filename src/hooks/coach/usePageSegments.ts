import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { TextSegment } from '../../domain/coach/suggestions';
import { readPageSegments } from '../../services/coach/coachedPage';
import { useReplicaQuery } from '../core/useReplicaQuery';

/** It pauses under another screen, so that typing in the page's editor does not measure the whole page again. */
export function usePageSegments(pageId: string): UseQueryResult<TextSegment[]> {
  return useReplicaQuery({
    queryKey: ['pageSegments', pageId],
    read: workspace => readPageSegments(workspace, pageId),
    dependsOn: change => change.entity === 'block' && change.record.pageId === pageId,
    enabled: useIsFocused(),
  });
}
