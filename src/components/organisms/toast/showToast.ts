import Toast from 'react-native-toast-message';

export const TOAST_TYPE = 'message';
export const UNDO_TIMEOUT_MS = 5000;
const MESSAGE_TIMEOUT_MS = 3500;

export interface ToastContent {
  /** Distinguishes two toasts with the same message. */
  id: number;
  message: string;
  onUndo?: () => void;
}

let lastToastId = 0;

function presentToast(
  content: Omit<ToastContent, 'id'>,
  visibilityTime: number,
): void {
  lastToastId += 1;
  Toast.show({
    type: TOAST_TYPE,
    visibilityTime,
    props: {...content, id: lastToastId},
  });
}

/** Replaces the visible toast. */
export function showToast(message: string): void {
  presentToast({message}, MESSAGE_TIMEOUT_MS);
}

/** Replaces the visible toast, and offers Undo for five seconds. */
export function showUndoToast(message: string, onUndo: () => void): void {
  presentToast({message, onUndo}, UNDO_TIMEOUT_MS);
}

export function hideToast(): void {
  Toast.hide();
}
