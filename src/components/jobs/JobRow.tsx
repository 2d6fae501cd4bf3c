import type { ReactElement } from 'react';
import { formatRelativeTime } from '../../domain/dates/formatDates';
import type { Job } from '../../domain/records/recordTypes';
import { openPage, openScreen } from '../../navigation/navigator';
import { Badge, ListRow } from '../common';
import { describeJob } from './describeJob';

/** A job in a list. By default it opens the job's screen. */
export function JobRow({ job, onPress }: { job: Job; onPress?(): void }): ReactElement {
  const { icon, tone, label } = describeJob(job);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={job.title}
      subtitle={`${label} · ${job.status === 'failed' ? job.error : formatRelativeTime(job.updatedAt)}`}
      trailing={job.status === 'running' && <Badge label={`${Math.round(job.progress)}%`} />}
      onPress={onPress ?? (() => openScreen('Job', { jobId: job.id }))}
    />
  );
}

/** A job in a tool's list. It opens the result page once there is one. */
export function JobResultRow({ job }: { job: Job }): ReactElement {
  const { resultPageId } = job;
  return <JobRow job={job} onPress={resultPageId ? () => openPage(resultPageId) : undefined} />;
}
