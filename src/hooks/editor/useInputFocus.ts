import { useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useEditor } from '../../context/EditorContext';
import { useEditorState } from './useEditorState';

interface InputFocusProps {
  ref: RefObject<TextInput | null>;
  autoFocus: boolean;
  onFocus(): void;
  onBlur(): void;
}

/** Returns the props of an input in a block. While `isActive`, it takes the focus back after each command and sheet. */
export function useInputFocus(blockId: string, isActive: boolean): InputFocusProps {
  const { session } = useEditor();
  const ref = useRef<TextInput>(null);
  const focusRequestCount = useEditorState(state => (isActive ? state.focusRequestCount : null));
  // Android runs a `focus` command before it attaches a new input, and then shows no keyboard.
  const autoFocus = useEditorState(({ isSheetOpen }) => isActive && !isSheetOpen);

  useEffect(() => {
    if (focusRequestCount !== null && !session.state.getState().isSheetOpen) ref.current?.focus();
  }, [focusRequestCount, session]);

  return {
    ref,
    autoFocus,
    onFocus: () => session.state.setState({ focusedRowKey: session.getRowKey(blockId) }),
    onBlur: () => void session.document.autosave.flush(),
  };
}
