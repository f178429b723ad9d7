import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '@components/organisms/toast/showToast';
import {useAppDispatch} from '@store/hooks';
import {syncNow} from '@sync/syncThunks';

interface SyncRefresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Pull-to-refresh. The result fits `TabScreen`'s `refresh`. */
export function useSyncRefresh(): SyncRefresh {
  const {t} = useTranslation('sync');
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const onRefresh = useCallback(async () => {
    setIsRefreshing(true);
    const hasSynced = await dispatch(syncNow());
    setIsRefreshing(false);
    if (!hasSynced) {
      showToast(t('refreshFailed'));
    }
  }, [dispatch, t]);

  return {isRefreshing, onRefresh};
}
