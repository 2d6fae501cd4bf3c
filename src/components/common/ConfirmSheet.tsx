import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, useSheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs after the sheet has closed. */
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => sheet.close(onConfirm)}
      />
      <Button label={cancelLabel} variant="plain" onPress={sheet.close} />
    </>
  );
  return (
    <Sheet sheet={sheet} title={title} footer={footer}>
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
