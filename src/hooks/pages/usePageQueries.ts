import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { PageSummary } from '../../domain/pages/flattenPageTree';
import type { Page } from '../../domain/records/recordTypes';
import { listTodosForDay } from '../../services/pages/todos';
import type { DueTodo } from '../../storage/pages/blockRepository';
import {
  listPagePath,
  listPinnedPages,
  listRecentPages,
  listTrashedPages,
  type RecentPage,
} from '../../storage/pages/pageRepository';
import { listPagesByTitle } from '../../storage/pages/pageTreeRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import { useReplicaQuery } from '../core/useReplicaQuery';

const RECENT_PAGE_COUNT = 10;
const PAGE_CHOICE_COUNT = 40;

/** The data is null when the page does not exist, and may be a trashed page. */
export function usePage(pageId: string): UseQueryResult<Page | null> {
  return useReplicaQuery({
    queryKey: ['page', pageId],
    read: ({ database }) => findRecord(database, 'page', pageId),
    dependsOn: ({ record }) => record.id === pageId,
  });
}

/** The page's ancestors from the root down, then the page. */
export function usePagePath(pageId: string): UseQueryResult<Page[]> {
  return useReplicaQuery({
    queryKey: ['pagePath', pageId],
    read: ({ database }) => listPagePath(database, pageId),
    dependsOn: ['page'],
  });
}

/** Every autosave affects this query, so it waits while the editor covers its screen. */
export function useRecentPages(): UseQueryResult<RecentPage[]> {
  return useReplicaQuery({
    queryKey: ['recentPages'],
    read: ({ database }) => listRecentPages(database, RECENT_PAGE_COUNT),
    dependsOn: ['page', 'block'],
    enabled: useIsFocused(),
  });
}

export function usePinnedPages(): UseQueryResult<Page[]> {
  return useReplicaQuery({
    queryKey: ['pinnedPages'],
    read: ({ database }) => listPinnedPages(database),
    dependsOn: ['page'],
  });
}

export function useTrashedPages(): UseQueryResult<Page[]> {
  return useReplicaQuery({
    queryKey: ['trashedPages'],
    read: ({ database }) => listTrashedPages(database),
    dependsOn: ['page'],
  });
}

export function usePagesByTitle(text: string): UseQueryResult<PageSummary[]> {
  return useReplicaQuery({
    queryKey: ['pagesByTitle', text],
    read: ({ database }) => listPagesByTitle(database, text, PAGE_CHOICE_COUNT),
    dependsOn: ['page'],
    keepsPreviousData: true,
  });
}

export function useTodosForDay(day: string): UseQueryResult<DueTodo[]> {
  return useReplicaQuery({
    queryKey: ['todosForDay', day],
    read: workspace => listTodosForDay(workspace, day),
    dependsOn: ['page', 'block'],
    enabled: useIsFocused(),
  });
}
