import type { ReactElement } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { isJobActive } from '../../domain/jobs/jobStatus';
import type { Job } from '../../domain/records/recordTypes';
import { formatCount } from '../../domain/text/formatCount';
import type { WritingTask } from '../../domain/writing/writingTasks';
import { useAiSource } from '../../hooks/ai/useAiSource';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useStartTask } from '../../hooks/writing/useStartTask';
import { openScreen } from '../../navigation/navigator';
import { cancelJob, setJobOvernight, takeOverJob } from '../../services/jobs/jobCommands';
import type { Workspace } from '../../services/workspace/Workspace';
import { approveOutline } from '../../services/writing/outlineCommands';
import type { ProjectDetail } from '../../services/writing/readProjectDetail';
import { shareManuscript } from '../../services/writing/shareManuscript';
import { AppText, Button, ButtonRow, type ButtonProps } from '../common';

interface FooterContent {
  caption?: string;
  buttons: ButtonProps[];
}

async function runOnThisDevice(workspace: Workspace, jobId: string): Promise<void> {
  await takeOverJob(workspace, jobId);
  await setJobOvernight(workspace, jobId, false);
}

function useFooterContent(detail: ProjectDetail): FooterContent {
  const { project, job, proposal, suggestionCount } = detail;
  const params = { projectId: project.id };
  const { deviceId } = useWorkspace();
  const runOperation = useRunOperation();
  const startTask = useStartTask(project.id);
  const disabled = !useAiSource().isConfigured;

  function offerJobControls({ id, status, deviceId: jobDeviceId }: Job): FooterContent {
    const cancel = (): void => runOperation(workspace => cancelJob(workspace, id));
    const runNow = (): void => runOperation(workspace => runOnThisDevice(workspace, id));
    const buttons: ButtonProps[] = [{ variant: 'secondary', label: 'Cancel run', onPress: cancel }];
    if (jobDeviceId !== deviceId) buttons.push({ icon: 'play', label: 'Run here', disabled, onPress: runNow });
    else if (status === 'waiting') buttons.push({ icon: 'play', label: 'Run now', onPress: runNow });
    return { buttons };
  }

  function offerRun(task: WritingTask, callCount: number): FooterContent {
    return {
      caption: `${formatCount(callCount, 'AI call')}, or more if a chapter is too long for the model`,
      buttons: [
        { variant: 'secondary', label: 'Run overnight', disabled, onPress: () => startTask(task, { overnight: true }) },
        { icon: 'play', label: 'Run now', disabled, onPress: () => startTask(task) },
      ],
    };
  }

  if (job && isJobActive(job)) return offerJobControls(job);
  if (proposal)
    return { buttons: [{ label: 'Review new version', onPress: () => openScreen('WritingProposal', params) }] };

  const planOutline = (): void => startTask({ type: 'outline' });
  switch (project.stage) {
    case 'brief':
      return {
        caption: 'An outline takes 1 AI call',
        buttons: [
          { variant: 'secondary', label: 'Write my own', onPress: () => openScreen('WritingOutline', params) },
          { label: 'Plan outline', disabled, onPress: planOutline },
        ],
      };
    case 'outline':
      return {
        caption: 'Nothing is drafted until you approve',
        buttons: [
          { variant: 'secondary', label: 'Regenerate', disabled, onPress: planOutline },
          {
            icon: 'check',
            label: 'Approve',
            onPress: () => runOperation(workspace => approveOutline(workspace, project.id)),
          },
        ],
      };
    case 'drafting':
      return offerRun({ type: 'draft' }, detail.draftingCallCount);
    case 'editing': {
      const label = `Review ${formatCount(suggestionCount, 'suggestion')}`;
      if (suggestionCount > 0) return { buttons: [{ label, onPress: () => openScreen('WritingSuggestions', params) }] };
      return offerRun({ type: 'edit' }, detail.chapters.filter(({ status }) => status === 'written').length);
    }
    case 'done': {
      const share = (): void => runOperation(workspace => shareManuscript(workspace, project));
      return { buttons: [{ icon: 'export-variant', label: 'Share manuscript', onPress: share }] };
    }
  }
}

/** The main actions of the project's stage. */
export function ProjectFooter({ detail }: { detail: ProjectDetail }): ReactElement {
  const { caption, buttons } = useFooterContent(detail);
  return (
    <>
      {caption !== undefined && (
        <AppText isCentered variant="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
      <ButtonRow>
        {buttons.map(button => (
          <Button key={button.label} {...button} />
        ))}
      </ButtonRow>
    </>
  );
}
