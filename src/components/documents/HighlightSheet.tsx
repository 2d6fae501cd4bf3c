import type { ReactElement } from 'react';
import type { Highlight } from '../../domain/records/recordTypes';
import { useCopyText } from '../../hooks/core/useCopyText';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useRunUndoable } from '../../hooks/core/useRunUndoable';
import { deleteHighlight, setHighlightColor } from '../../services/documents/highlights';
import { AppText, Button, ButtonRow, Card, Sheet, useSheet } from '../common';
import { HighlightSwatches } from './HighlightSwatches';

export function HighlightSheet({ highlight, onClose }: { highlight: Highlight; onClose(): void }): ReactElement {
  const sheet = useSheet(onClose);
  const copyText = useCopyText();
  const runOperation = useRunOperation();
  const runUndoable = useRunUndoable();

  function removeHighlight(): void {
    runUndoable('Highlight removed', workspace => deleteHighlight(workspace, highlight.id));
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
