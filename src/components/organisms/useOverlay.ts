import {useMemo, useRef, useState} from 'react';
import type {OverlayControls} from './Overlay';

export interface OverlayState {
  /** Spread these on a `Sheet`, `OptionSheet` or `Dialog`. */
  props: Required<OverlayControls>;
  open: () => void;
  close: () => void;
  /** Closes, and runs `action` when the modal has left the screen. */
  closeAndRun: (action: () => void) => void;
}

export function useOverlay(): OverlayState {
  const [isVisible, setIsVisible] = useState(false);
  const pendingAction = useRef<() => void>(undefined);

  const {onClosed, ...actions} = useMemo(
    () => ({
      open: () => setIsVisible(true),
      close: () => setIsVisible(false),
      closeAndRun(action: () => void) {
        pendingAction.current = action;
        setIsVisible(false);
      },
      onClosed() {
        const action = pendingAction.current;
        pendingAction.current = undefined;
        action?.();
      },
    }),
    [],
  );

  return {...actions, props: {isVisible, onClose: actions.close, onClosed}};
}
