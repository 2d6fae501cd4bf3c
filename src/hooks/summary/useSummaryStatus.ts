import { matchesFingerprint, readSummaryContent } from '../../domain/ai/summaryContent';
import type { Block, Job } from '../../domain/records/recordTypes';
import { findSummaryJob } from '../../services/summary/summaryCommands';
import { readSummarySource } from '../../storage/summary/readSummarySource';
import { useReplicaQuery } from '../core/useReplicaQuery';
import { useJobs } from '../jobs/useJobs';

interface SummaryStatus {
  isOutOfDate: boolean;
  /** The block's latest job, when it is active or has failed. */
  unfinishedJob: Job | undefined;
}

export function useSummaryStatus({ id, pageId, content }: Block): SummaryStatus {
  const { sourceFingerprint } = readSummaryContent(content);
  const job = findSummaryJob(useJobs({ type: 'summary', pageId }).data ?? [], id);
  const { data: isOutOfDate = false } = useReplicaQuery({
    queryKey: ['isSummaryOutOfDate', pageId, sourceFingerprint],
    read: async ({ database }) => !matchesFingerprint(await readSummarySource(database, pageId), sourceFingerprint),
    dependsOn: change => change.entity === 'block' && change.record.pageId === pageId,
    enabled: sourceFingerprint !== null,
  });
  return { isOutOfDate, unfinishedJob: job?.status === 'done' || job?.status === 'cancelled' ? undefined : job };
}
