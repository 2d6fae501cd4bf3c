import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { isSubset, union, without } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { z } from 'zod';
import type { PageTreeRow } from '../../domain/pages/flattenPageTree';
import { readPageTree } from '../../services/pages/readPageTree';
import type { Preference } from '../../storage/preferences';
import { usePreference } from '../core/usePreference';
import { useReplicaQuery } from '../core/useReplicaQuery';
import { usePagePath } from './usePageQueries';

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

/** Expands the ancestors of `pageId` once, so that the user can collapse them again. */
export function useRevealPage(pageId: string | null): void {
  const { value: expandedPageIds, isLoaded, setValue } = usePreference(expandedPagesPreference);
  const { data: path } = usePagePath(pageId ?? '');
  const revealedPageIdRef = useRef<string | null>(null);

  useEffect(() => {
    if (!path || !isLoaded || revealedPageIdRef.current === pageId) return;
    revealedPageIdRef.current = pageId;
    // A database's rows are too many to list.
    const ancestorIds = path
      .slice(0, -1)
      .filter(page => !page.isDatabase)
      .map(page => page.id);
    if (!isSubset(expandedPageIds, ancestorIds)) setValue(union(expandedPageIds, ancestorIds));
  }, [expandedPageIds, isLoaded, pageId, path, setValue]);
}
