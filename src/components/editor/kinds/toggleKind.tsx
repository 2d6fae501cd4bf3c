import type { ReactElement } from 'react';
import { useEditor } from '../../../context/EditorContext';
import { getBlockPlainText } from '../../../domain/blocks/blockText';
import { useEditorState } from '../../../hooks/editor/useEditorState';
import { IconButton } from '../../common';
import type { BlockKind, BlockViewProps } from './BlockKind';
import { MarkerSlot } from './MarkerSlot';

function FoldButton({ block }: BlockViewProps): ReactElement {
  const { session } = useEditor();
  const isFolded = useEditorState(({ foldedIds }) => foldedIds.has(block.id));

  function toggleFold(): void {
    session.toggleFolds([block.id]);
    const { caret, rows } = session.state.getState();
    if (!rows.some(row => row.blockId === caret?.blockId)) session.setCaret(null);
  }

  return (
    <MarkerSlot>
      <IconButton
        icon={isFolded ? 'chevron-right' : 'chevron-down'}
        label={`${isFolded ? 'Expand' : 'Collapse'} ${getBlockPlainText(block)}`}
        size={22}
        onPress={toggleFold}
      />
    </MarkerSlot>
  );
}

export const toggleKind: BlockKind = {
  label: 'Toggle',
  icon: 'chevron-right-box-outline',
  group: 'Basics',
  keywords: 'fold expand',
  Marker: FoldButton,
};
