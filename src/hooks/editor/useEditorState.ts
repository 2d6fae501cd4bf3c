import { useEffect } from 'react';
import { useEditor } from '../../context/EditorContext';
import type { Block } from '../../domain/records/recordTypes';
import type { EditorState } from '../../services/editor/editorState';
import { useObservable } from '../core/useObservable';

/** `select` must return a primitive or a stable reference. */
export function useEditorState<Selected>(select: (state: EditorState) => Selected): Selected {
  return useObservable(useEditor().session.state, select);
}

export function useBlock(blockId: string): Block | undefined {
  const { session } = useEditor();
  return useEditorState(() => session.document.getBlock(blockId));
}

export function useActiveBlock(): Block | undefined {
  const { session } = useEditor();
  return useEditorState(() => session.getActiveBlock());
}

export function useIsActive(blockId: string): boolean {
  return useEditorState(({ caret }) => caret?.blockId === blockId);
}

/** True for the first render of a block that the block menu has just added. */
export function useIsJustAdded(blockId: string): boolean {
  const { session } = useEditor();
  const isJustAdded = useEditorState(({ addedBlockId }) => addedBlockId === blockId);
  useEffect(() => {
    if (isJustAdded) session.state.setState({ addedBlockId: null });
  }, [isJustAdded, session]);
  return isJustAdded;
}
