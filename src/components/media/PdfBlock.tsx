import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { PDF_THUMBNAIL_ASPECT_RATIO } from '../../domain/documents/pdfProtocol';
import { usePdfPreview } from '../../hooks/documents/usePdfPreview';
import { useHighlights } from '../../hooks/media/useHighlights';
import { useMediaRecord } from '../../hooks/media/useMediaFile';
import { openScreen } from '../../navigation/navigator';
import { Card, Touchable } from '../common';
import { PdfRow } from '../documents/PdfRow';
import type { MediaViewProps } from './mediaPresentations';

export function PdfBlock(props: MediaViewProps): ReactElement {
  const { mediaId, pageId } = props;
  const styles = useStyles();
  const { fileName = '', bytes = 0 } = useMediaRecord(mediaId) ?? {};
  const highlightCount = useHighlights(mediaId).length;
  const { pageCount = 0, thumbnailBase64 } = usePdfPreview(mediaId) ?? {};

  return (
    <Card isPadded={false}>
      {thumbnailBase64 ? (
        <Touchable
          aria-label="Read the PDF"
          onPress={() => openScreen('PdfReader', { mediaId, pageId })}
          style={styles.frame}
        >
          <Image source={{ uri: `data:image/jpeg;base64,${thumbnailBase64}` }} style={styles.thumbnail} />
        </Touchable>
      ) : null}
      <PdfRow {...props} fileName={fileName} byteCount={bytes} pageCount={pageCount} highlightCount={highlightCount} />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.surfaceMuted,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  thumbnail: {
    width: '100%',
    maxWidth: 480,
    aspectRatio: PDF_THUMBNAIL_ASPECT_RATIO,
    borderTopLeftRadius: radius.badge,
    borderTopRightRadius: radius.badge,
  },
}));
