import type { ReactElement } from 'react';
import { Pressable, Text } from 'react-native';
import { useEditor } from '../../../context/EditorContext';
import { useColors } from '../../../context/ThemeContext';
import { getBlockText } from '../../../domain/pages/pageText';
import type { Block } from '../../../domain/records/recordTypes';
import { useEditorState, useIsActive } from '../../../hooks/editor/useEditorState';
import { focusBlock } from '../../../services/editor/linkBinding';
import { BlockText } from '../../markdown/BlockText';
import { useBlockTypography } from '../../markdown/blockTypography';
import { TextBlockFrame } from '../../markdown/TextBlockFrame';
import type { BlockKind } from '../kinds/BlockKind';
import { BlockInput } from './BlockInput';
import { useInlineHandlers } from './useInlineHandlers';

interface TextualBlockProps {
  rowKey: string;
  block: Block;
  kind: BlockKind;
  listNumber: number;
}

/** Covers the gap between rows. */
const HIT_SLOP = { top: 5, bottom: 5 };

/** An input over the block's source while it is active, and the rendered source otherwise. */
export function TextualBlock({ rowKey, block, kind, listNumber }: TextualBlockProps): ReactElement {
  const { session, isReadOnly } = useEditor();
  const colors = useColors();
  const { style } = useBlockTypography(block.type);
  const inlineHandlers = useInlineHandlers(block);
  const isActive = useIsActive(block.id);
  const hasFocus = useEditorState(({ focusedRowKey }) => focusedRowKey === rowKey);
  const { Marker, Header, Footer } = kind;

  return (
    <TextBlockFrame
      block={block}
      listNumber={listNumber}
      marker={Marker && <Marker block={block} />}
      header={Header && <Header block={block} />}
      footer={Footer && <Footer block={block} />}
    >
      {isActive || hasFocus ? (
        <BlockInput rowKey={rowKey} block={block} placeholder={kind.placeholder ?? kind.label} />
      ) : (
        <Pressable
          accessibilityHint={isReadOnly ? undefined : 'Edits this block'}
          hitSlop={HIT_SLOP}
          onPress={isReadOnly ? undefined : () => focusBlock(session, block.id)}
          style={{ minHeight: style.lineHeight }}
        >
          {getBlockText(block) === '' && block.type !== 'text' ? (
            <Text style={[style, { color: colors.textSecondary }]}>{kind.placeholder ?? kind.label}</Text>
          ) : (
            <BlockText
              block={block}
              {...inlineHandlers}
              onPressOffset={isReadOnly ? undefined : offset => focusBlock(session, block.id, offset)}
            />
          )}
        </Pressable>
      )}
    </TextBlockFrame>
  );
}
