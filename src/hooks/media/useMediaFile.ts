import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { Media } from '../../domain/records/recordTypes';
import type { LocalFile } from '../../platform/files';
import { findLocalMediaFile, getMediaFile } from '../../services/media/getMediaFile';
import { findRecord } from '../../storage/replica/recordQueries';
import { useReplicaQuery } from '../core/useReplicaQuery';

export interface DisplayableFile extends LocalFile {
  uri: string;
}

export function useMediaRecord(mediaId: string): Media | null | undefined {
  return useReplicaQuery({
    queryKey: ['media', mediaId],
    read: ({ database }) => findRecord(database, 'media', mediaId),
    dependsOn: ({ record }) => record.id === mediaId,
  }).data;
}

/**
 * Resolves the file of `mediaId`. Unless `allowsDownload`, the data is null for a file that is not on this device.
 * A failed download is repeated when the record changes and when the server is reachable again.
 */
export function useMediaFile(mediaId: string, allowsDownload: boolean = true): UseQueryResult<DisplayableFile | null> {
  const workspace = useWorkspace();
  const query = useQuery({
    queryKey: ['mediaFile', mediaId, allowsDownload],
    async queryFn() {
      const file = await (allowsDownload ? getMediaFile : findLocalMediaFile)(workspace, mediaId);
      return file && { ...file, uri: await workspace.platform.files.getUri(file.path) };
    },
    meta: { isAffectedBy: ({ record }) => record.id === mediaId },
  });

  const { isError, refetch } = query;
  useEffect(() => {
    if (!isError) return;
    return workspace.sync.status.subscribe(({ phase }, previous) => {
      if (phase !== previous.phase && ['offline', 'unreachable'].includes(previous.phase)) void refetch();
    });
  }, [isError, refetch, workspace]);

  return query;
}
