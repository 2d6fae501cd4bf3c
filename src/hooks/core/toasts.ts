import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { getUserMessage } from '../../domain/errors';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export type ToastKind = 'info' | 'success' | 'error';

const VISIBLE_DURATION_MS = 3000;
const EXTENDED_VISIBLE_DURATION_MS = 6000;

let visibleToast: ToastShowParams | null = null;

export function getVisibleToast(): ToastShowParams | null {
  return visibleToast;
}

export function showToast(
  message: string,
  { kind = 'info', action }: { kind?: ToastKind; action?: ToastAction } = {},
): void {
  visibleToast = {
    type: kind,
    text1: message,
    props: { action },
    visibilityTime: action || kind === 'error' ? EXTENDED_VISIBLE_DURATION_MS : VISIBLE_DURATION_MS,
    onHide: () => (visibleToast = null),
  };
  Toast.show(visibleToast);
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast(message, { kind: 'success', action: { label: 'Undo', onPress: onUndo } });
}

export function showOpenToast(message: string, onOpen: () => void): void {
  showToast(message, { kind: 'success', action: { label: 'Open', onPress: onOpen } });
}

export function showErrorToast(error: unknown): void {
  showToast(getUserMessage(error), { kind: 'error' });
}
