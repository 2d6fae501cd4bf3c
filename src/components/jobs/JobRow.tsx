import type { ReactElement } from 'react';
import { formatRelativeTime } from '../../domain/dates/formatDates';
import type { Job } from '../../domain/records/recordTypes';
import { openScreen } from '../../navigation/navigator';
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
