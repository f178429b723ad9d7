import {useAppDispatch} from '@store/hooks';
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

  const runSync = useCallback(async () => {
    setStatus('syncing');
    setStatus((await dispatch(syncNow())) ? 'synced' : 'failed');
  }, [dispatch]);

  useEffect(() => {
    void runSync();
  }, [runSync]);

  return {status, retry: runSync};
}
