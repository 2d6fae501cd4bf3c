import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { BackHandler, Keyboard, TextInput } from 'react-native';
import { useEditor } from '../../context/EditorContext';
import { getTargetIds, selectBlocks } from '../../services/editor/blockCommands';

/**
 * Ends editing when the user dismisses the keyboard, presses Android's back button, or the page becomes read-only.
 * Saves when the screen is left.
 */
export function useEndEditing(): void {
  const { session, isReadOnly } = useEditor();

  useEffect(() => {
    if (isReadOnly) selectBlocks(session, []);
  }, [isReadOnly, session]);

  useFocusEffect(
    useCallback(() => {
      // An input that keeps the focus without the soft keyboard may be receiving a hardware keyboard's keys.
      const keyboardSubscription = Keyboard.addListener('keyboardDidHide', () => {
        if (!session.state.getState().isSheetOpen && !TextInput.State.currentlyFocusedInput()) session.setCaret(null);
      });
      const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (getTargetIds(session).length === 0) return false;
        Keyboard.dismiss();
        selectBlocks(session, []);
        return true;
      });
      return () => {
        keyboardSubscription.remove();
        backSubscription.remove();
        session.document.setTypingBlock(null);
        void session.document.autosave.flush();
      };
    }, [session]),
  );
}
