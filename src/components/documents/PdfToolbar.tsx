import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { UserFacingError } from '../../domain/errors';
import { useCopyText } from '../../hooks/core/useCopyText';
import { useObservable } from '../../hooks/core/useObservable';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { addHighlights } from '../../services/documents/highlights';
import type { PdfReference } from '../../services/documents/importPdf';
import type { PdfReader } from '../../services/documents/PdfReader';
import { Button, Chip, IconButton, TextPromptSheet } from '../common';
import { HighlightSwatches } from './HighlightSwatches';

const ZOOM_STEP = 1.5;

/** Shows the highlight colours while text is selected, and zoom and the page number otherwise. */
export function PdfToolbar({ reader, pdf }: { reader: PdfReader; pdf: PdfReference }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const runOperation = useRunOperation();
  const copyText = useCopyText();
  const { pageNumber, pageCount, selection } = useObservable(reader.state, state => state);
  const [isPagePromptOpen, setIsPagePromptOpen] = useState(false);

  const zoomBy = (scaleFactor: number): void => reader.runCommand(engine => engine.call('zoomBy', scaleFactor));

  function highlightSelection(color: string): void {
    reader.clearSelection();
    runOperation(workspace => addHighlights(workspace, pdf, selection, color));
  }

  function copySelection(): void {
    reader.clearSelection();
    copyText(selection.map(part => part.text).join('\n\n'));
  }

  async function goToPage(text: string): Promise<void> {
    const targetNumber = Number(text);
    if (!Number.isInteger(targetNumber) || targetNumber < 1 || targetNumber > pageCount)
      throw new UserFacingError(`Enter a number from 1 to ${pageCount}.`);
    reader.runCommand(engine => engine.call('scrollToPage', { pageNumber: targetNumber }));
  }

  return (
    <View style={[styles.toolbar, { paddingBottom: insets.bottom + spacing.xs }]}>
      {selection.length > 0 ? (
        <>
          <HighlightSwatches onSelect={highlightSelection} />
          <Button isCompact variant="plain" icon="content-copy" label="Copy" onPress={copySelection} />
        </>
      ) : (
        <>
          <IconButton icon="magnify-minus-outline" label="Zoom out" onPress={() => zoomBy(1 / ZOOM_STEP)} />
          <Chip
            label={`Page ${pageNumber} of ${pageCount}`}
            trailingIcon="unfold-more-horizontal"
            onPress={() => setIsPagePromptOpen(true)}
          />
          <IconButton icon="magnify-plus-outline" label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
        </>
      )}
      {isPagePromptOpen && (
        <TextPromptSheet
          title="Go to page"
          field={{ label: 'Page number', placeholder: `1 to ${pageCount}`, inputMode: 'numeric' }}
          submitLabel="Go"
          onSubmit={goToPage}
          onClose={() => setIsPagePromptOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
