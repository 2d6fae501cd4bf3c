import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { useEditor } from '../../context/EditorContext';
import { selectBlocks } from '../../services/editor/blockCommands';

/** Ends editing when the user dismisses the keyboard or the page becomes read-only, and saves when the screen is left. */
export function useEndEditing(): void {
  const { session, isReadOnly } = useEditor();

  useEffect(() => {
    if (isReadOnly) selectBlocks(session, []);
  }, [isReadOnly, session]);

  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidHide', () => {
        if (!session.state.getState().isSheetOpen && !TextInput.State.currentlyFocusedInput()) session.setCaret(null);
      });
      return () => {
        subscription.remove();
        session.document.setTypingBlock(null);
        void session.document.autosave.flush();
      };
    }, [session]),
  );
}
