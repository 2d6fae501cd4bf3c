import type { ReactElement } from 'react';
import { useEditor } from '../../../context/EditorContext';
import { selectBlocks } from '../../../services/editor/blockCommands';
import { Touchable } from '../../common';
import { StaticBlock } from '../../markdown/StaticBlock';
import type { BlockKind, BlockViewProps } from './BlockKind';

function DividerBlock({ block }: BlockViewProps): ReactElement {
  const { session, isReadOnly } = useEditor();
  return (
    <Touchable aria-label="Divider" disabled={isReadOnly} hitSlop={6} onPress={() => selectBlocks(session, [block.id])}>
      <StaticBlock block={block} />
    </Touchable>
  );
}

export const dividerKind: BlockKind = {
  label: 'Divider',
  icon: 'minus',
  group: 'Basics',
  keywords: 'rule separator',
  createContent: () => ({}),
  View: DividerBlock,
};
