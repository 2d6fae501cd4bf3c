import type { UseQueryResult } from '@tanstack/react-query';
import { flattenPageTree, type PageTreeRow } from '../../domain/pages/flattenPageTree';
import { readBacklinks, type Backlinks } from '../../services/search/readBacklinks';
import { suggestPages, type PageSuggestion } from '../../services/search/suggestPages';
import { listTaggedPages, listTags, type TagCount } from '../../storage/search/tagRepository';
import { useIndexQuery } from './useIndexQuery';

export function usePageSuggestions(text: string): UseQueryResult<PageSuggestion[]> {
  return useIndexQuery({
    stage: 'text',
    queryKey: ['pageSuggestions', text],
    read: workspace => suggestPages(workspace, text),
  });
}

export function useTags(): UseQueryResult<TagCount[]> {
  return useIndexQuery({ stage: 'text', queryKey: ['tags'], read: ({ database }) => listTags(database) });
}

/** The pages that have `tag` or one of its descendants, as a flat list. */
export function useTaggedPageRows(tag: string): UseQueryResult<PageTreeRow[]> {
  return useIndexQuery({
    stage: 'text',
    queryKey: ['taggedPages', tag],
    read: async ({ database }) => flattenPageTree(await listTaggedPages(database, tag), []),
  });
}

export function useBacklinks(pageId: string, limit: number): UseQueryResult<Backlinks> {
  return useIndexQuery({
    stage: 'text',
    queryKey: ['backlinks', pageId, limit],
    read: workspace => readBacklinks(workspace, pageId, limit),
  });
}
