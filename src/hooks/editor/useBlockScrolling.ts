import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, type RefObject } from 'react';
import { useEditor } from '../../context/EditorContext';
import type { EditorSession } from '../../services/editor/EditorSession';
import type { EditorRow } from '../../services/editor/editorState';
import { useEditorState } from './useEditorState';

const HIGHLIGHT_DURATION_MS = 2500;
/** The fraction of the viewport above a block that is scrolled to. */
const VIEW_POSITION = 0.3;

function scrollIntoView(list: FlashListRef<EditorRow>, session: EditorSession, blockId: string): void {
  const index = session.state.getState().rows.findIndex(row => row.blockId === blockId);
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (index >= 0 && (index < startIndex || index > endIndex))
    void list.scrollToIndex({ index, viewPosition: VIEW_POSITION });
}

/** Scrolls to the block that a link points at, and to an active block that a paste or an undo put off screen. */
export function useBlockScrolling(listRef: RefObject<FlashListRef<EditorRow> | null>, isListReady: boolean): void {
  const { session } = useEditor();
  const highlightedBlockId = useEditorState(state =>
    state.loadStatus === 'complete' ? state.highlightedBlockId : null,
  );
  const activeBlockId = useEditorState(state => state.caret?.blockId);

  useEffect(() => {
    if (!isListReady || !listRef.current || highlightedBlockId === null) return undefined;
    scrollIntoView(listRef.current, session, highlightedBlockId);
    const timer = setTimeout(() => session.state.setState({ highlightedBlockId: null }), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedBlockId, isListReady, listRef, session]);

  useEffect(() => {
    if (isListReady && listRef.current && activeBlockId) scrollIntoView(listRef.current, session, activeBlockId);
  }, [activeBlockId, isListReady, listRef, session]);
}
