import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { IconName } from '../../../constants/icons';
import { spacing } from '../../../constants/theme';
import { useEditor } from '../../../context/EditorContext';
import type { MediaKind } from '../../../domain/media/mediaTypes';
import { getBlockText } from '../../../domain/pages/pageText';
import { useIsActive, useIsJustAdded } from '../../../hooks/editor/useEditorState';
import { addBlock, attachMedia } from '../../../services/editor/blockCommands';
import { focusBlock } from '../../../services/editor/linkBinding';
import { Touchable } from '../../common';
import { useBlockTypography } from '../../markdown/blockTypography';
import { MediaBlockView } from '../../media/MediaBlockView';
import { PlainTextInput } from '../blocks/PlainTextInput';
import type { BlockKind, BlockViewProps } from './BlockKind';

function Caption({ block }: BlockViewProps): ReactElement | null {
  const { session, isReadOnly } = useEditor();
  const { style } = useBlockTypography('caption');
  const isActive = useIsActive(block.id);
  const caption = getBlockText(block);

  if (isActive) {
    const addParagraph = (): void => addBlock(session, { type: 'text', content: { text: '' } });
    return (
      <PlainTextInput block={block} label="Caption" textRole="caption" onSubmit={addParagraph} style={styles.caption} />
    );
  }
  if (isReadOnly) return caption === '' ? null : <Text style={[style, styles.caption]}>{caption}</Text>;
  return (
    <Touchable hitSlop={spacing.sm} onPress={() => focusBlock(session, block.id)} style={styles.caption}>
      <Text style={style}>{caption || 'Add a caption'}</Text>
    </Touchable>
  );
}

function MediaBlock({ block, kind }: BlockViewProps & { kind: MediaKind }): ReactElement | null {
  const { session, isReadOnly } = useEditor();
  const isJustAdded = useIsJustAdded(block.id);
  if (isReadOnly && block.mediaId === null) return null;
  return (
    <>
      <MediaBlockView
        kind={kind}
        pageId={block.pageId}
        mediaId={block.mediaId}
        opensPickerOnMount={isJustAdded}
        onAttach={files => attachMedia(session, block.id, files)}
      />
      {block.mediaId !== null && <Caption block={block} />}
    </>
  );
}

function defineMediaKind(kind: MediaKind, label: string, icon: IconName, keywords: string): BlockKind {
  return { label, icon, keywords, group: 'Media', View: ({ block }) => <MediaBlock block={block} kind={kind} /> };
}

export const imageKind = defineMediaKind('image', 'Image', 'image-outline', 'photo picture camera');
export const pdfKind = defineMediaKind('pdf', 'PDF', 'file-pdf-box', 'document file');
export const audioKind = defineMediaKind('audio', 'Audio', 'waveform', 'sound music');
export const videoKind = defineMediaKind('video', 'Video', 'play-box-outline', 'movie clip');

const styles = StyleSheet.create({
  caption: { paddingVertical: 6 },
});
