import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWorkspace } from '../../../context/WorkspaceContext';
import type { SecurityReference } from '../../../domain/trackers/marketTypes';
import { useAiSource } from '../../../hooks/ai/useAiSource';
import { showErrorToast } from '../../../hooks/core/toasts';
import { useAnalysisJob } from '../../../hooks/trackers/useTrackerQueries';
import type { Workspace } from '../../../services/workspace/Workspace';
import { openAiSettings } from '../../ai/SetUpAi';
import { AppText, Button, Card } from '../../common';
import { JobProgressCard } from '../../jobs/JobProgressCard';

interface AnalysisCardProps {
  security: SecurityReference;
  documentId: string;
  label: string;
  description: string;
  startAnalysis(workspace: Workspace): Promise<unknown>;
}

/** Offers the analysis of a filing or a call, then shows its progress and its result. */
export function AnalysisCard({
  security,
  documentId,
  label,
  description,
  startAnalysis,
}: AnalysisCardProps): ReactElement {
  const workspace = useWorkspace();
  const job = useAnalysisJob(security, documentId);
  const { isLoaded, isConfigured } = useAiSource();
  const start = useMutation({ mutationFn: () => startAnalysis(workspace), onError: showErrorToast });

  if (job)
    return (
      <>
        <JobProgressCard job={job} />
        {job.status === 'done' && isConfigured && (
          <Button label="Analyze again" variant="plain" isCompact isLoading={start.isPending} onPress={start.mutate} />
        )}
      </>
    );
  return (
    <Card>
      <AppText variant="secondary" color="textSecondary">
        {description}
      </AppText>
      {isLoaded && !isConfigured ? (
        <Button label="Set up AI" icon="creation-outline" variant="secondary" onPress={openAiSettings} />
      ) : (
        <Button
          label={label}
          icon="creation-outline"
          disabled={!isLoaded}
          isLoading={start.isPending}
          onPress={start.mutate}
        />
      )}
    </Card>
  );
}
