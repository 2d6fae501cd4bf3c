import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button, ButtonRow, Card, EmptyState, QueryBoundary, Screen, SegmentedControl } from '../../components/common';
import { MarkdownView } from '../../components/markdown/MarkdownView';
import { OutlineList } from '../../components/writing/OutlineList';
import { ProjectBoundary } from '../../components/writing/ProjectBoundary';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { Project } from '../../domain/writing/project';
import type { Proposal } from '../../domain/writing/writingTasks';
import { showErrorToast, showUndoToast } from '../../hooks/core/toasts';
import { useReplicaQuery } from '../../hooks/core/useReplicaQuery';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { goBack } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import { readPageMarkdown } from '../../services/pages/markdownPages';
import { acceptProposal, discardProposal } from '../../services/writing/proposals';

const versionOptions = [
  { value: 'new', label: 'New' },
  { value: 'current', label: 'Current' },
] as const;

function CurrentChapter({ pageId }: { pageId: string }): ReactElement {
  const markdownQuery = useReplicaQuery({
    queryKey: ['chapterMarkdown', pageId],
    read: workspace => readPageMarkdown(workspace, pageId),
    dependsOn: ['block'],
  });
  return <QueryBoundary query={markdownQuery}>{markdown => <MarkdownView markdown={markdown} />}</QueryBoundary>;
}

function ProposalReview({ project, proposal }: { project: Project; proposal: Proposal }): ReactElement {
  const workspace = useWorkspace();
  const runOperation = useRunOperation();
  const [version, setVersion] = useState<'new' | 'current'>('new');
  const decision = useMutation({
    mutationFn: (isAccepted: boolean) =>
      isAccepted ? acceptProposal(workspace, project.id, proposal) : discardProposal(workspace, project.id),
    onSuccess(undoDecision, isAccepted) {
      goBack();
      showUndoToast(isAccepted ? 'New version accepted' : 'New version discarded', () => runOperation(undoDecision));
    },
    onError: showErrorToast,
  });
  const isDecided = decision.isPending || decision.isSuccess;
  const isOutline = proposal.type === 'outline';

  return (
    <Screen
      title={
        isOutline ? 'New outline' : (project.chapters.find(({ id }) => id === proposal.chapterId)?.title ?? 'Chapter')
      }
      subtitle={
        isOutline ? 'It replaces your outline only if you accept it.' : 'The text it replaces is kept as a sub-page.'
      }
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Discard" disabled={isDecided} onPress={() => decision.mutate(false)} />
          <Button icon="check" label="Accept" disabled={isDecided} onPress={() => decision.mutate(true)} />
        </ButtonRow>
      }
    >
      <SegmentedControl options={versionOptions} value={version} onChange={value => setVersion(value)} />
      {isOutline ? (
        <OutlineList chapters={version === 'new' ? proposal.chapters : project.chapters} />
      ) : (
        <Card>
          {version === 'new' ? (
            <MarkdownView markdown={proposal.markdown} />
          ) : (
            <CurrentChapter pageId={proposal.chapterId} />
          )}
        </Card>
      )}
    </Screen>
  );
}

/** Compares a regenerated outline or a redone chapter with the current one. */
export function ProposalScreen({ route }: RouteProps<'WritingProposal'>): ReactElement {
  return (
    <ProjectBoundary projectId={route.params.projectId}>
      {({ project, proposal }) =>
        proposal ? (
          <ProposalReview project={project} proposal={proposal} />
        ) : (
          <Screen>
            <EmptyState
              icon="check"
              tone="green"
              title="Nothing to review"
              message="The new version was accepted or discarded."
              action={{ label: 'Back to project', onPress: goBack }}
            />
          </Screen>
        )
      }
    </ProjectBoundary>
  );
}
