import type { ReactElement } from 'react';
import { jobTypes } from '../../../constants/jobTypes';
import type { JobStatus } from '../../../domain/jobs/jobStatus';
import type { SecurityReference } from '../../../domain/trackers/marketTypes';
import { useAnalysisJob } from '../../../hooks/trackers/useTrackerQueries';
import { ListRow } from '../../common';

interface DocumentRowProps {
  type: 'filing' | 'earnings';
  security: SecurityReference;
  documentId: string;
  title: string;
  details: readonly string[];
  onPress(): void;
}

const statusLabels: Record<JobStatus, string> = {
  queued: 'analyzing',
  waiting: 'analyzing',
  running: 'analyzing',
  done: 'analysis ready',
  failed: 'analysis failed',
  cancelled: '',
};

/** A filing or an earnings call, with the status of its analysis. */
export function DocumentRow({ type, security, documentId, title, details, onPress }: DocumentRowProps): ReactElement {
  const job = useAnalysisJob(security, documentId);
  const { icon, tone } = jobTypes[type];
  const subtitle = [...details, job && statusLabels[job.status]].filter(Boolean).join(' · ');
  return <ListRow icon={icon} tone={tone} title={title} subtitle={subtitle} onPress={onPress} />;
}
