import {useEffect} from 'react';
import {AppState} from 'react-native';
import {getLocalDate, getLocalDay} from '@domain/calendar';
import {useServices} from '@services/ServicesContext';
import {useAppDispatch} from '@store/hooks';
import {refreshToday} from '@store/todayThunks';

/** Keeps the store's "today" current: at midnight, and on resume because timers pause in the background. */
export function useTodayRefresh(): void {
  const {clock} = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleMidnightRefresh(): void {
      const time = clock.getTime();
      const midnight = getLocalDate(getLocalDay(time) + 1).getTime();
      timer = setTimeout(refreshNow, midnight - time);
    }

    function refreshNow(): void {
      clearTimeout(timer);
      dispatch(refreshToday());
      scheduleMidnightRefresh();
    }

    scheduleMidnightRefresh();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refreshNow();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, dispatch]);
}
