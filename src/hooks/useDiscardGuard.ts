import type {DiscardDialogProps} from '@components/organisms/DiscardDialog';
import {useOverlay} from '@components/organisms/useOverlay';
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef} from 'react';
import {Keyboard} from 'react-native';

export interface DiscardGuard {
  /** Spread these on a `DiscardDialog`. */
  dialogProps: DiscardDialogProps;
  /** Runs `action` and goes back without asking. Later calls, such as a second tap on Save, do nothing. */
  runAndLeave: (action: () => void) => void;
}

/** Asks before the Back button, Android's Back or iOS's swipe discards unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const dialog = useOverlay();
  const preventedAction = useRef<NavigationAction>(null);
  const isLeaving = useRef(false);

  usePreventRemove(hasChanges, ({data: {action}}) => {
    if (isLeaving.current) {
      navigation.dispatch(action);
      return;
    }
    preventedAction.current = action;
    Keyboard.dismiss();
    dialog.open();
  });

  function dispatchPreventedAction(): void {
    if (preventedAction.current) {
      navigation.dispatch(preventedAction.current);
    }
  }

  return {
    dialogProps: {
      ...dialog.props,
      onConfirm: () => dialog.closeAndRun(dispatchPreventedAction),
    },
    runAndLeave(action) {
      if (isLeaving.current) {
        return;
      }
      isLeaving.current = true;
      action();
      Keyboard.dismiss();
      navigation.goBack();
    },
  };
}
