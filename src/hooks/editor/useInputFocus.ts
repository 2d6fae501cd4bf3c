import { useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useEditor } from '../../context/EditorContext';
import { useEditorState } from './useEditorState';

interface InputFocusProps {
  ref: RefObject<TextInput | null>;
  onFocus(): void;
  onBlur(): void;
}

/** Returns the props of an input in a block. While `isActive`, it takes the focus back after each command and sheet. */
export function useInputFocus(blockId: string, isActive: boolean): InputFocusProps {
  const { session } = useEditor();
  const ref = useRef<TextInput>(null);
  const focusRequestCount = useEditorState(state => (isActive ? state.focusRequestCount : null));

  useEffect(() => {
    if (focusRequestCount !== null && !session.state.getState().isSheetOpen) ref.current?.focus();
  }, [focusRequestCount, session]);

  return {
    ref,
    onFocus: () => session.state.setState({ focusedRowKey: session.getRowKey(blockId) }),
    onBlur: () => void session.document.autosave.flush(),
  };
}
