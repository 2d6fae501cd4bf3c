import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { removeFileExtension } from '../../domain/media/fileNames';
import type { Highlight } from '../../domain/records/recordTypes';
import { formatCount } from '../../domain/text/formatCount';
import { useObservable } from '../../hooks/core/useObservable';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { usePdfExtraction } from '../../hooks/documents/usePdfExtraction';
import { usePdfReader } from '../../hooks/documents/usePdfReader';
import { useHighlights } from '../../hooks/media/useHighlights';
import { openPage } from '../../navigation/navigator';
import type { LocalFile } from '../../platform/files';
import { extractHighlights } from '../../services/documents/highlights';
import type { PdfReference } from '../../services/documents/importPdf';
import { shareMediaFile } from '../../services/media/getMediaFile';
import { Banner, IconButton, MenuSheet, Screen } from '../common';
import { EngineHost } from './EngineHost';
import { HighlightListSheet } from './HighlightListSheet';
import { HighlightSheet } from './HighlightSheet';
import { PdfStatusOverlay } from './PdfStatusOverlay';
import { PdfToolbar } from './PdfToolbar';
import { TaskProgressCard } from './TaskProgressCard';

interface PdfReaderViewProps {
  pdf: PdfReference;
  file: LocalFile;
  /** The default is the page that was read last. */
  initialPageNumber?: number;
}

function describeImageOnlyPages(imageOnlyPageCount: number, pageCount: number): string {
  const subject =
    imageOnlyPageCount === pageCount ? 'This PDF has' : formatCount(imageOnlyPageCount, 'page has', 'pages have');
  return `${subject} only images, with no text to select or search.`;
}

export function PdfReaderView({ pdf, file, initialPageNumber }: PdfReaderViewProps): ReactElement {
  const runOperation = useRunOperation();
  const highlights = useHighlights(pdf.mediaId);
  const reader = usePdfReader(pdf.mediaId, file, highlights, initialPageNumber);
  const {
    engine: ocrEngine,
    runningTask,
    imageOnlyPageCount,
    extractText,
    recognizeText,
  } = usePdfExtraction(reader, pdf);
  const { status, pageCount, pressedHighlightId } = useObservable(reader.state, state => state);
  const [openSheet, setOpenSheet] = useState<'highlights' | 'menu' | null>(null);
  const pressedHighlight = highlights.find(highlight => highlight.id === pressedHighlightId);
  const isOpened = status === 'opened';

  const closeSheet = (): void => setOpenSheet(null);
  const sharePdf = (): void => runOperation(workspace => shareMediaFile(workspace, pdf.mediaId));
  const openQuotes = (): void => runOperation(async workspace => openPage(await extractHighlights(workspace, pdf)));
  const scrollToHighlight = ({ pageNumber, rectangles }: Highlight): void =>
    reader.runCommand(engine => engine.call('scrollToPage', { pageNumber, rectangle: rectangles[0] }));

  const actions = isOpened && (
    <>
      <IconButton icon="marker" label="Highlights" onPress={() => setOpenSheet('highlights')} />
      <IconButton icon="dots-horizontal" label="PDF actions" onPress={() => setOpenSheet('menu')} />
    </>
  );
  return (
    <Screen
      title={removeFileExtension(file.name)}
      titleStyle="inline"
      isScrollable={false}
      hasGutter={false}
      maxWidth="100%"
      actions={actions}
    >
      <View style={styles.fill}>
        {isOpened && (runningTask || imageOnlyPageCount > 0) && (
          <View style={styles.notice}>
            {runningTask ? (
              <TaskProgressCard task={runningTask} />
            ) : (
              <Banner
                icon="image-outline"
                message={describeImageOnlyPages(imageOnlyPageCount, pageCount)}
                action={{ label: 'Recognise text', onPress: recognizeText }}
              />
            )}
          </View>
        )}
        <EngineHost engine={reader.engine} label="PDF pages" />
        <EngineHost engine={ocrEngine} label="Text recognition" isHidden />
        {isOpened && <PdfToolbar reader={reader} pdf={pdf} />}
        <PdfStatusOverlay reader={reader} onShare={sharePdf} />

        {openSheet === 'highlights' && (
          <HighlightListSheet
            highlights={highlights}
            onSelect={scrollToHighlight}
            onExtract={openQuotes}
            onClose={closeSheet}
          />
        )}
        {openSheet === 'menu' && (
          <MenuSheet
            title={file.name}
            items={[
              {
                title: 'Extract all text',
                subtitle: 'A page of its text that you can edit',
                icon: 'text-box-search-outline',
                disabled: runningTask !== null,
                onPress: extractText,
              },
              {
                title: 'Extract highlights',
                subtitle: 'Quotes with their page numbers',
                icon: 'format-quote-close',
                disabled: highlights.length === 0,
                onPress: openQuotes,
              },
              { title: 'Open its page', icon: 'file-document-outline', onPress: () => openPage(pdf.pageId) },
              { title: 'Share PDF', icon: 'export-variant', onPress: sharePdf },
            ]}
            onClose={closeSheet}
          />
        )}
        {pressedHighlight && (
          <HighlightSheet
            highlight={pressedHighlight}
            onClose={() => reader.state.setState({ pressedHighlightId: null })}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
