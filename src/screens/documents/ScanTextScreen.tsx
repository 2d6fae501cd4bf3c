import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { AiErrorBanner } from '../../components/ai/AiErrorBanner';
import { SetUpAiBanner } from '../../components/ai/SetUpAi';
import { Button, Screen, TextField } from '../../components/common';
import { ScanTextSection } from '../../components/documents/ScanTextSection';
import { TaskProgressCard } from '../../components/documents/TaskProgressCard';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useAiSource } from '../../hooks/ai/useAiSource';
import { showErrorToast } from '../../hooks/core/toasts';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useDocumentTask } from '../../hooks/documents/useDocumentTask';
import { useScanDraft } from '../../hooks/documents/useScanDraft';
import { goBack, replaceScreen } from '../../navigation/navigator';
import { saveScan, suggestScanTitle } from '../../services/documents/saveScan';
import { getScanDraftStore } from '../../services/documents/ScanDraftStore';
import { acceptAllCleanups, cleanScanText } from '../../services/documents/scanText';

/** Replaces this screen and the scanner beneath it. */
function showSavedPage(pageId: string): void {
  goBack();
  replaceScreen('Page', { pageId });
}

export function ScanTextScreen(): ReactElement {
  const workspace = useWorkspace();
  const { title, pages } = useScanDraft();
  const { isConfigured } = useAiSource();
  const runOperation = useRunOperation();
  const { runningTask, runTask } = useDocumentTask();
  const [cleanupError, setCleanupError] = useState<unknown>(null);
  const saving = useMutation({ mutationFn: () => saveScan(workspace), onError: showErrorToast });
  const canCleanUp = isConfigured && pages.some(page => page.text?.trim() && page.cleanedText === null);
  const unacceptedCount = pages.filter(page => page.cleanedText !== null && !page.usesCleanedText).length;

  function cleanUpText(): void {
    setCleanupError(null);
    runTask('Cleaning up', (_workspace, context) =>
      cleanScanText(workspace, context).catch((error: unknown) =>
        setCleanupError(context.signal.aborted ? null : error),
      ),
    );
  }

  const footer = runningTask ? (
    <TaskProgressCard task={runningTask} />
  ) : (
    <>
      {cleanupError !== null && <AiErrorBanner error={cleanupError} />}
      {canCleanUp && (
        <Button variant="secondary" icon="creation-outline" label="Clean up with AI" onPress={cleanUpText} />
      )}
      {unacceptedCount > 1 && (
        <Button
          variant="secondary"
          icon="check-all"
          label="Accept all cleanups"
          onPress={() => runOperation(acceptAllCleanups)}
        />
      )}
      <Button
        label="Save as page"
        disabled={pages.length === 0}
        isLoading={saving.isPending}
        onPress={() => saving.mutate(undefined, { onSuccess: showSavedPage })}
      />
    </>
  );
  return (
    <Screen title="Review text" titleStyle="inline" footer={footer}>
      <SetUpAiBanner message="AI can fix misread words for you." />
      <TextField
        label="Title"
        placeholder={suggestScanTitle(pages, workspace.platform.getTime())}
        value={title}
        onChangeText={text => runOperation(() => getScanDraftStore(workspace).updateDraft({ title: text }))}
      />
      {pages.map((page, index) => (
        <ScanTextSection key={page.id} page={page} pageNumber={index + 1} />
      ))}
    </Screen>
  );
}
