import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '@components/molecules/Notice';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {selectLocalSettings} from '@store/householdSelectors';
import {flushStorage, updateLocalSettings} from '@store/storageThunks';
import {
  selectConnectionProblem,
  selectFailedRecords,
} from '@store/syncSelectors';
import {retryFailedRecords, syncNow} from '@sync/syncThunks';
import {describeSyncFailure} from './describeSyncFailure';
import {SyncProgressBar} from './SyncProgressBar';

/** For a `TabScreen`'s `banner`. Renders nothing while storage and sync need no attention. */
export function SyncBanner(): ReactElement {
  const {t} = useTranslation('sync');
  const {t: translateCommon} = useTranslation();
  const dispatch = useAppDispatch();
  const hasWriteFailed = useAppSelector(state => state.storage.hasWriteFailed);
  const hasUnreadableData = useAppSelector(
    state => selectLocalSettings(state).hasUnreadableData,
  );
  const failedCount = useAppSelector(
    state => selectFailedRecords(state).length,
  );
  const firstFailure = useAppSelector(
    state => selectFailedRecords(state)[0]?.syncFailure,
  );
  const problem = useAppSelector(selectConnectionProblem);
  const progress = useAppSelector(state => state.sync.progress);
  const label = translateCommon('actions.retry');

  return (
    <>
      {hasWriteFailed && (
        <Notice
          tone="danger"
          message={t('banner.writeFailed')}
          action={{label, onPress: () => dispatch(flushStorage())}}
        />
      )}
      {hasUnreadableData && (
        <Notice
          tone="warning"
          message={t('banner.unreadableData')}
          action={{
            label: t('banner.dismiss'),
            onPress: () =>
              dispatch(updateLocalSettings({hasUnreadableData: false})),
          }}
        />
      )}
      {failedCount > 0 && (
        <Notice
          tone="danger"
          icon="sync-alert"
          message={`${t('banner.failed', {count: failedCount})} ${describeSyncFailure(t, firstFailure)}`}
          action={{label, onPress: () => dispatch(retryFailedRecords())}}
        />
      )}
      {problem === 'offline' && (
        <Notice icon="cloud-off-outline" message={t('banner.offline')} />
      )}
      {problem === 'unreachable' && (
        <Notice
          icon="cloud-alert-outline"
          message={t('banner.unreachable')}
          action={{label, onPress: () => dispatch(syncNow())}}
        />
      )}
      {progress && <SyncProgressBar {...progress} />}
    </>
  );
}
