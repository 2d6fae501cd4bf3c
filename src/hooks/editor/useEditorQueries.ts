import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchRevisions } from '../../api/revisionsApi';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { Block, BlockConflict, Footnote, Page, Schemas } from '../../domain/records/recordTypes';
import { listBlockConflicts, listDeletedBlocks, listSubPages } from '../../storage/editor/editorRepository';
import { findRecord, findRecords } from '../../storage/replica/recordQueries';
import { useReplicaQuery } from '../core/useReplicaQuery';

export function useFootnotes(footnoteIds: readonly string[]): UseQueryResult<Footnote[]> {
  return useReplicaQuery({
    queryKey: ['footnotes', footnoteIds],
    read: ({ database }) => findRecords(database, 'footnote', footnoteIds),
    dependsOn: ['footnote'],
    keepsPreviousData: true,
  });
}

export function useSubPages(pageId: string, limit: number): UseQueryResult<Page[]> {
  return useReplicaQuery({
    queryKey: ['editorSubPages', pageId, limit],
    read: ({ database }) => listSubPages(database, pageId, limit),
    dependsOn: ['page'],
    keepsPreviousData: true,
  });
}

export function useBlockConflicts(pageId: string): UseQueryResult<BlockConflict[]> {
  return useReplicaQuery({
    queryKey: ['blockConflicts', pageId],
    read: ({ database }) => listBlockConflicts(database, pageId),
    dependsOn: ['blockConflict'],
  });
}

export function useDeletedBlocks(pageId: string): UseQueryResult<Block[]> {
  return useReplicaQuery({
    queryKey: ['deletedBlocks', pageId],
    read: ({ database }) => listDeletedBlocks(database, pageId),
    dependsOn: ['block'],
  });
}

export function useStoredBlock(blockId: string): UseQueryResult<Block | null> {
  return useReplicaQuery({
    queryKey: ['storedBlock', blockId],
    read: ({ database }) => findRecord(database, 'block', blockId),
    dependsOn: ({ record }) => record.id === blockId,
  });
}

export function useRevisions(pageId: string): UseInfiniteQueryResult<InfiniteData<Schemas['RevisionList']>> {
  const { api, sync } = useWorkspace();
  return useInfiniteQuery({
    queryKey: ['revisions', pageId],
    initialPageParam: null as string | null,
    async queryFn({ pageParam }) {
      // Queued edits become revisions only once the server has them.
      if (pageParam === null) await sync.synchronize();
      return fetchRevisions(api, pageId, pageParam);
    },
    getNextPageParam: ({ nextCursor }) => nextCursor,
    gcTime: 0,
  });
}
