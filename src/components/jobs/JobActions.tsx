import type { ReactElement } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { canRetryJob, isJobActive } from '../../domain/jobs/jobStatus';
import type { Job } from '../../domain/records/recordTypes';
import { readWritingInput } from '../../domain/writing/writingTasks';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { openPage, openScreen } from '../../navigation/navigator';
import { cancelJob, retryJob, setJobOvernight, takeOverJob } from '../../services/jobs/jobCommands';
import { useAiFixAction } from '../ai/useAiFixAction';
import { Button, ButtonRow, type ButtonProps } from '../common';

function useJobActions(job: Job): ButtonProps[] {
  const { deviceId } = useWorkspace();
  const runOperation = useRunOperation();
  const fixAction = useAiFixAction(job.errorCode);
  const { resultPageId } = job;

  function buildAction(label: string, command: typeof cancelJob): ButtonProps {
    return { label, onPress: () => runOperation(workspace => command(workspace, job.id)) };
  }

  if (isJobActive(job)) {
    const cancelAction = buildAction('Cancel', cancelJob);
    if (job.deviceId !== deviceId) return [cancelAction, buildAction('Run here', takeOverJob)];
    if (job.status !== 'waiting') return [cancelAction];
    const runNowAction = buildAction('Run now', (workspace, jobId) => setJobOvernight(workspace, jobId, false));
    return [cancelAction, { ...runNowAction, variant: 'primary', icon: 'play' }];
  }
  if (canRetryJob(job)) {
    const retryAction = buildAction(job.status === 'failed' ? 'Retry' : 'Resume', retryJob);
    return fixAction ? [retryAction, { ...fixAction, variant: 'primary' }] : [retryAction];
  }
  const projectId = readWritingInput(job)?.projectId;
  if (projectId)
    return [{ variant: 'primary', label: 'Open project', onPress: () => openScreen('WritingProject', { projectId }) }];
  return resultPageId ? [{ variant: 'primary', label: 'Open page', onPress: () => openPage(resultPageId) }] : [];
}

export function JobActions({ job }: { job: Job }): ReactElement | null {
  const actions = useJobActions(job);
  if (actions.length === 0) return null;
  return (
    <ButtonRow>
      {actions.map(action => (
        <Button key={action.label} isCompact variant="secondary" {...action} />
      ))}
    </ButtonRow>
  );
}
