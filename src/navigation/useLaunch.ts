import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '@services/ServicesContext';
import {useAppDispatch} from '@store/hooks';
import {restoreSession, stopSync} from '@sync/sessionThunks';
import {syncNow} from '@sync/syncThunks';

interface Launch {
  hasLaunched: boolean;
  retryLaunch: () => void;
}

/** Opens the stored session, if there is one, hides the splash screen, and syncs on each resume. */
export function useLaunch(): Launch {
  const {files, splashScreen} = useServices();
  const dispatch = useAppDispatch();
  const [hasLaunched, setHasLaunched] = useState(false);

  const launch = useCallback(async () => {
    await dispatch(restoreSession());
    setHasLaunched(true);
  }, [dispatch]);

  useEffect(() => {
    void launch();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void dispatch(syncNow());
      }
    });
    return () => {
      subscription.remove();
      void dispatch(stopSync());
    };
  }, [dispatch, launch]);

  useEffect(() => {
    // Removes the last run's export. After a failure, the next export or launch does.
    files.removeTemporaryFiles().catch(() => undefined);
  }, [files]);

  useEffect(() => {
    if (hasLaunched) {
      void splashScreen.hide();
    }
  }, [hasLaunched, splashScreen]);

  return {hasLaunched, retryLaunch: launch};
}
