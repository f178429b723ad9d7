import {setTimeout} from 'node:timers/promises';
import {act} from '@testing-library/react-native';

const TRANSITION_MS = 80;

/** The tab navigator sets its state from a timer after it mounts or changes tab, which must fire inside `act`. */
export function waitForTabTransition(): Promise<void> {
  return act(() => setTimeout(TRANSITION_MS));
}
