import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useSyncExternalStore} from 'react';

/** The space at the screen's edges that a toast must not cover. */
interface ToastClearance {
  bottom: number;
  right: number;
}

let clearance: ToastClearance = {bottom: 0, right: 0};
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useToastClearance(): ToastClearance {
  return useSyncExternalStore(subscribe, () => clearance);
}

/** Keeps toasts off a screen's bottom controls while it has focus. A toast outlives the screen that showed it. */
export function useReservedToastSpace(bottom: number, right = 0): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    function reserveSpace(): void {
      clearance = {bottom, right};
      listeners.forEach(listener => listener());
    }
    if (navigation?.isFocused() ?? true) {
      reserveSpace();
    }
    return navigation?.addListener('focus', reserveSpace);
  }, [navigation, bottom, right]);
}
