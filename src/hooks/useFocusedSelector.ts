import {useIsFocused} from '@react-navigation/native';
import type {RootState} from '@store/createStore';
import {useAppSelector} from '@store/hooks';
import {useRef} from 'react';

/**
 * Like `useAppSelector`, but keeps the last result while the screen is out of
 * focus, so that a mounted tab does not recalculate on a tap in another one.
 */
export function useFocusedSelector<Result>(
  selector: (state: RootState) => Result,
): Result {
  const isFocused = useIsFocused();
  const lastSelection = useRef<{result: Result}>(null);
  return useAppSelector(state => {
    if (isFocused || !lastSelection.current) {
      lastSelection.current = {result: selector(state)};
    }
    return lastSelection.current.result;
  });
}
