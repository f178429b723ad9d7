import {useAppDispatch, useAppSelector} from '@store/hooks';
import {syncNow} from '@sync/syncThunks';
import {useCallback, useEffect, useState} from 'react';

export interface CountSync {
  status: 'syncing' | 'synced' | 'failed';
  retry: () => void;
}

/** Syncs on mount, because a count must be compared to the entries of all phones. */
export function useCountSync(): CountSync {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<CountSync['status']>('syncing');

  const hasSucceeded = useAppSelector(
    state => state.sync.lastOutcome === 'succeeded',
  );

  const runSync = useCallback(async () => {
    setStatus('syncing');
    setStatus((await dispatch(syncNow())) ? 'synced' : 'failed');
  }, [dispatch]);

  useEffect(() => {
    void runSync();
  }, [runSync]);

  // An automatic retry can succeed after this screen's sync has failed.
  const hasRecovered = status === 'failed' && hasSucceeded;
  return {status: hasRecovered ? 'synced' : status, retry: runSync};
}
