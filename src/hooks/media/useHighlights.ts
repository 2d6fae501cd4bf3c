import type { Highlight } from '../../domain/records/recordTypes';
import { listHighlights } from '../../storage/media/highlightRepository';
import { useReplicaQuery } from '../core/useReplicaQuery';

const NO_HIGHLIGHTS: Highlight[] = [];

export function useHighlights(mediaId: string): Highlight[] {
  const { data = NO_HIGHLIGHTS } = useReplicaQuery({
    queryKey: ['highlights', mediaId],
    read: ({ database }) => listHighlights(database, mediaId),
    dependsOn: ['highlight'],
  });
  return data;
}
