import type { ReactElement } from 'react';
import type { Highlight } from '../../domain/records/recordTypes';
import { showUndoToast } from '../../hooks/core/toasts';
import { useCopyText } from '../../hooks/core/useCopyText';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { deleteHighlight, restoreHighlight, setHighlightColor } from '../../services/documents/highlights';
import { AppText, Button, ButtonRow, Card, Sheet, useSheet } from '../common';
import { HighlightSwatches } from './HighlightSwatches';

export function HighlightSheet({ highlight, onClose }: { highlight: Highlight; onClose(): void }): ReactElement {
  const sheet = useSheet(onClose);
  const copyText = useCopyText();
  const runOperation = useRunOperation();

  function removeHighlight(): void {
    runOperation(async workspace => {
      await deleteHighlight(workspace, highlight.id);
      showUndoToast('Highlight removed', () => runOperation(() => restoreHighlight(workspace, highlight.id)));
    });
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label="Copy" onPress={() => sheet.close(() => copyText(highlight.text))} />
      <Button variant="destructive" label="Remove" onPress={() => sheet.close(removeHighlight)} />
    </ButtonRow>
  );
  return (
    <Sheet sheet={sheet} title={`Highlight on page ${highlight.pageNumber}`} footer={footer}>
      <Card>
        <AppText numberOfLines={8}>{highlight.text}</AppText>
      </Card>
      <HighlightSwatches
        selectedColor={highlight.color}
        onSelect={color => runOperation(workspace => setHighlightColor(workspace, highlight.id, color))}
      />
    </Sheet>
  );
}
