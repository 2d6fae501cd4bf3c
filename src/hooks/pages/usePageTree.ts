import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { union, without } from 'es-toolkit';
import { z } from 'zod';
import type { PageTreeRow } from '../../domain/pages/flattenPageTree';
import { readPageTree } from '../../services/pages/readPageTree';
import type { Preference } from '../../storage/preferences';
import { usePreference } from '../core/usePreference';
import { useReplicaQuery } from '../core/useReplicaQuery';

const expandedPagesPreference: Preference<string[]> = {
  key: 'expandedPageIds',
  schema: z.array(z.string()),
  defaultValue: [],
};

export function usePageTree(): UseQueryResult<PageTreeRow[]> {
  const { value: expandedPageIds, isLoaded } = usePreference(expandedPagesPreference);
  return useReplicaQuery({
    queryKey: ['pageTree', expandedPageIds],
    read: workspace => readPageTree(workspace, expandedPageIds),
    dependsOn: ['page'],
    enabled: useIsFocused() && isLoaded,
    keepsPreviousData: true,
  });
}

export function useSetPageExpanded(): (pageId: string, isExpanded: boolean) => void {
  const { value: expandedPageIds, setValue } = usePreference(expandedPagesPreference);
  return (pageId, isExpanded) =>
    setValue(isExpanded ? union(expandedPageIds, [pageId]) : without(expandedPageIds, pageId));
}
