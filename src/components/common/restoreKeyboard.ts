import { Keyboard, Platform, TextInput } from 'react-native';

/** React Native has no event for a modal's window gaining the focus. */
const WINDOW_FOCUS_DELAY_MS = 150;

/**
 * Shows the keyboard for an input that took the focus while a modal opened or closed. Android ignores the input's own
 * request, because the input's window does not have the focus yet.
 */
export function restoreKeyboard(): void {
  if (Platform.OS !== 'android') return;
  setTimeout(() => {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || Keyboard.isVisible()) return;
    // `focus` does nothing for the focused input.
    input.blur();
    input.focus();
  }, WINDOW_FOCUS_DELAY_MS);
}
