import {useCallback, useEffect, useState} from 'react';
import {useServices} from '@services/ServicesContext';
import {loadSession} from '@storage/sessionStorage';
import {useAppDispatch} from '@store/hooks';
import {loadFailed} from '@store/storageSlice';
import {openHousehold} from '@store/storageThunks';

interface Launch {
  hasLaunched: boolean;
  retryLaunch: () => void;
}

/** Opens the stored session's household, if there is one, and then hides the splash screen. */
export function useLaunch(): Launch {
  const {keyValueStorage, splashScreen} = useServices();
  const dispatch = useAppDispatch();
  const [hasLaunched, setHasLaunched] = useState(false);

  const restoreSession = useCallback(async () => {
    try {
      const session = await loadSession(keyValueStorage);
      if (session) {
        await dispatch(openHousehold(session.userId));
      }
    } catch {
      dispatch(loadFailed('readFailed'));
    }
    setHasLaunched(true);
  }, [dispatch, keyValueStorage]);

  useEffect(() => {
    void restoreSession();
  }, [restoreSession]);

  useEffect(() => {
    if (hasLaunched) {
      void splashScreen.hide();
    }
  }, [hasLaunched, splashScreen]);

  return {hasLaunched, retryLaunch: restoreSession};
}
