import { compact } from 'es-toolkit';
import { useEditor } from '../../context/EditorContext';
import { isTextual } from '../../domain/blocks/blockContent';
import { getBlockText } from '../../domain/pages/pageText';
import type { EditorSession } from '../../services/editor/EditorSession';
import { focusAdjacentBlock } from '../../services/editor/focusAdjacentBlock';
import { useCommands } from '../commands/useCommands';
import { buildKeyCommand } from '../commands/useListKeys';
import { useEditorState } from './useEditorState';

function isCaretAtEdge(session: EditorSession, edge: 'start' | 'end'): boolean {
  const { caret, isSheetOpen } = session.state.getState();
  const block = session.getActiveBlock();
  if (!caret || !block || isSheetOpen || !isTextual(block.type)) return false;
  return edge === 'start' ? caret.end === 0 : caret.start === getBlockText(block).length;
}

/** Binds a hardware keyboard's up and down keys at a block's start and end. Elsewhere they belong to the input. */
export function useArrowKeys(): void {
  const { session } = useEditor();
  const isAtStart = useEditorState(() => isCaretAtEdge(session, 'start'));
  const isAtEnd = useEditorState(() => isCaretAtEdge(session, 'end'));
  useCommands(
    compact([
      isAtStart && buildKeyCommand('ArrowUp', () => focusAdjacentBlock(session, 'previous')),
      isAtEnd && buildKeyCommand('ArrowDown', () => focusAdjacentBlock(session, 'next')),
    ]),
  );
}
