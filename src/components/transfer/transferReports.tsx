import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { getPageTitle } from '../../domain/pages/pageText';
import { showToast } from '../../hooks/core/toasts';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { goBack, openDestination, replaceScreen } from '../../navigation/navigator';
import { trashPage } from '../../services/pages/trash';
import type { OpenedBackup } from '../../services/transfer/backup/openBackup';
import type { ExportReport } from '../../services/transfer/export/exportFiles';
import type { ImportReport } from '../../services/transfer/import/runImport';
import type { TransferReport } from '../../services/transfer/TransferContext';
import type { Workspace } from '../../services/workspace/Workspace';
import { Button, ButtonRow, Screen } from '../common';
import { ContentCountList } from './ContentCountList';
import { SkippedFileList } from './SkippedFileList';
import { TransferStatusCard } from './TransferStatusCard';

export function ImportReportView({ report }: { report: ImportReport }): ReactElement {
  const runOperation = useRunOperation();

  async function undoImport(workspace: Workspace): Promise<void> {
    await trashPage(workspace, report.rootPageId);
    showToast('The import is in the trash');
    goBack();
  }

  function openResult(): void {
    const { note, database, flashcard } = report.counts;
    if (flashcard && !note && !database) replaceScreen('Flashcards');
    else replaceScreen('Page', { pageId: report.rootPageId });
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label="Undo import" onPress={() => runOperation(undoImport)} />
      <Button label="Open" onPress={openResult} />
    </ButtonRow>
  );
  return (
    <Screen title="Imported" footer={footer}>
      <TransferStatusCard
        icon="check"
        tone="green"
        title={getPageTitle(report)}
        detail="Now at the end of your pages"
      />
      <ContentCountList label="Added" counts={report.counts} />
      <SkippedFileList label="Skipped" files={report.skippedFiles} />
    </Screen>
  );
}

export function ExportReportView({ report: { file, counts, skippedFiles } }: { report: ExportReport }): ReactElement {
  const runOperation = useRunOperation();
  const shareFile = (): void => runOperation(({ platform }) => platform.shareSheet.shareFile(file));
  const isComplete = skippedFiles.length === 0;
  return (
    <Screen title="Ready to save" footer={<Button icon="export-variant" label="Save or share" onPress={shareFile} />}>
      <TransferStatusCard
        icon="folder-zip-outline"
        tone={isComplete ? 'green' : 'amber'}
        title={file.name}
        detail={isComplete ? 'Save it before you leave this screen' : 'Some attachments are missing'}
      />
      <ContentCountList label="In this zip" counts={counts} />
      <SkippedFileList label="Missing" files={skippedFiles} />
    </Screen>
  );
}

export function RestorePreview({ backup, onConfirm }: { backup: OpenedBackup; onConfirm(): void }): ReactElement {
  const detail = `Made on ${dayjs(backup.manifest.createdAt).format('MMMM D, YYYY')}`;
  return (
    <Screen title="Ready to restore" footer={<Button label="Start restore" onPress={onConfirm} />}>
      <TransferStatusCard icon="archive-outline" tone="teal" title="Sheaf backup" detail={detail} />
      <ContentCountList
        label="Found"
        counts={backup.counts}
        footnote="The backup’s trash, chats, trackers, theme and mascot come back too."
      />
      <SkippedFileList label="Missing" files={backup.skippedFiles} />
    </Screen>
  );
}

export function RestoreReportView({ report }: { report: TransferReport }): ReactElement {
  function showPages(): void {
    goBack();
    openDestination('Pages');
  }

  return (
    <Screen title="Restored" footer={<Button label="Show my pages" onPress={showPages} />}>
      <TransferStatusCard
        icon="check"
        tone="green"
        title="Your notebook is back"
        detail="It syncs to your other devices as usual"
      />
      <ContentCountList label="Added" counts={report.counts} />
      <SkippedFileList label="Missing" files={report.skippedFiles} />
    </Screen>
  );
}
