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

  return useMemo(() => {
    function close(): void {
      setIsVisible(false);
    }

    function runPendingAction(): void {
      const action = pendingAction.current;
      pendingAction.current = undefined;
      action?.();
    }

    return {
      props: {isVisible, onClose: close, onClosed: runPendingAction},
      open: () => setIsVisible(true),
      close,
      closeAndRun(action) {
        pendingAction.current = action;
        close();
      },
    };
  }, [isVisible]);
}
