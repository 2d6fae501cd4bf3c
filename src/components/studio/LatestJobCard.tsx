import type { ReactElement } from 'react';
import { useJobs } from '../../hooks/jobs/useJobs';
import { openScreen } from '../../navigation/navigator';
import { useAiFixAction } from '../ai/useAiFixAction';
import { Button, ListGroup, ListRow } from '../common';
import { describeJob } from '../jobs/describeJob';

/** Shows the newest job while it is active or has failed. */
export function LatestJobCard(): ReactElement | null {
  const job = useJobs({ limit: 1 }).data?.[0];
  const fixAction = useAiFixAction(job?.errorCode ?? null);
  if (!job || job.status === 'done' || job.status === 'cancelled') return null;

  const { icon, tone, label } = describeJob(job);
  return (
    <ListGroup>
      <ListRow
        icon={icon}
        tone={tone}
        title={label}
        subtitle={job.error ?? job.title}
        control={fixAction && <Button isCompact variant="plain" {...fixAction} />}
        onPress={() => openScreen('Job', { jobId: job.id })}
      />
    </ListGroup>
  );
}
