import { usePlatform } from '../../context/ServicesContext';
import { showToast } from './toasts';

/** Returns a function that puts `text` on the clipboard and confirms it with `message`. */
export function useCopyText(): (text: string, message?: string) => void {
  const { clipboard } = usePlatform();
  return (text, message = 'Copied') => {
    clipboard.setText(text);
    showToast(message, { kind: 'success' });
  };
}
