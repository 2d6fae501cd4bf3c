import type { ReactElement } from 'react';
import type { TransferProgress } from '../../services/transfer/TransferContext';
import type { TransferKind } from '../../services/transfer/TransferSession';
import { AppText, Button, ProgressBar, Screen } from '../common';
import { transferTitles } from './transferFormats';
import { TransferStatusCard } from './TransferStatusCard';

interface TransferProgressViewProps {
  kind: TransferKind;
  /** Null until the step knows how much work it has. */
  progress: TransferProgress | null;
  onCancel(): void;
}

export function TransferProgressView({ kind, progress, onCancel }: TransferProgressViewProps): ReactElement {
  const { label = 'Getting ready', completedCount = 0, totalCount = 1 } = progress ?? {};
  const position = `${completedCount.toLocaleString('en-US')} of ${totalCount.toLocaleString('en-US')}`;
  return (
    <Screen title={transferTitles[kind]} footer={<Button variant="secondary" label="Cancel" onPress={onCancel} />}>
      <TransferStatusCard
        icon={kind === 'export' ? 'tray-arrow-up' : 'tray-arrow-down'}
        title={label}
        detail={totalCount > 1 ? position : 'Just a moment'}
      >
        <ProgressBar label={label} fraction={completedCount / totalCount} />
      </TransferStatusCard>
      <AppText variant="caption" color="textSecondary" isCentered>
        You can leave this screen and keep working. Keep Sheaf open until it’s done.
      </AppText>
    </Screen>
  );
}
