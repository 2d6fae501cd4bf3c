import { useEffect, type ReactElement } from 'react';
import { EmptyState, Screen } from '../../components/common';
import { ImportPreview } from '../../components/transfer/ImportPreview';
import { transferTitles } from '../../components/transfer/transferFormats';
import { TransferProgressView } from '../../components/transfer/TransferProgressView';
import {
  ExportReportView,
  ImportReportView,
  RestorePreview,
  RestoreReportView,
} from '../../components/transfer/transferReports';
import { announceStepEnd } from '../../components/transfer/transferStatus';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useTransfer } from '../../hooks/transfer/useTransfer';
import { goBack } from '../../navigation/navigator';
import type { TransferKind } from '../../services/transfer/TransferSession';

const cancellationMessages: Record<TransferKind, string> = {
  import: 'Your notebook is as it was. Anything that was already added is in the trash.',
  export: 'No file was made.',
  restore: 'Choose the same backup again to carry on from where it stopped.',
};

export function TransferScreen(): ReactElement {
  const workspace = useWorkspace();
  const { session, kind, step } = useTransfer();
  useEffect(
    () => () => {
      if (session.isRunning()) announceStepEnd(session.state);
      else workspace.runInBackground('Dismiss transfer', () => session.dismiss());
    },
    [workspace, session],
  );
  const title = transferTitles[kind];
  const backAction = { label: 'Go back', onPress: goBack };

  switch (step.phase) {
    case 'idle':
      return <Screen title={title} />;
    case 'running':
      return <TransferProgressView kind={kind} progress={step.progress} onCancel={() => session.cancel()} />;
    case 'importPreview':
      return <ImportPreview initialPlan={step.plan} onConfirm={plan => void session.confirmImport(plan)} />;
    case 'restorePreview':
      return <RestorePreview backup={step.backup} onConfirm={() => void session.confirmRestore(step.backup)} />;
    case 'imported':
      return <ImportReportView report={step.report} />;
    case 'exported':
      return <ExportReportView report={step.report} />;
    case 'restored':
      return <RestoreReportView report={step.report} />;
    case 'cancelled':
      return (
        <Screen title={title}>
          <EmptyState
            icon="cancel"
            tone="neutral"
            title={`${title} cancelled`}
            message={cancellationMessages[kind]}
            action={backAction}
          />
        </Screen>
      );
    case 'failed':
      return (
        <Screen title={title}>
          <EmptyState
            icon="file-alert-outline"
            tone="rose"
            title={`Couldn’t ${title.toLowerCase()}`}
            message={step.message}
            action={step.retry ? { label: 'Try again', onPress: () => void step.retry?.() } : backAction}
          />
        </Screen>
      );
  }
}
