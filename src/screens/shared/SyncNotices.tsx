import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '@components/molecules/Notice';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {
  selectConnectionProblem,
  selectFailedRecords,
} from '@store/syncSelectors';
import {retryFailedRecords, syncNow} from '@sync/syncThunks';
import {describeSyncFailure} from './describeSyncFailure';
import {SyncProgressBar} from './SyncProgressBar';

/** Renders nothing while the sync needs no attention. */
export function SyncNotices(): ReactElement {
  const {t} = useTranslation('sync');
  const {t: translateCommon} = useTranslation();
  const dispatch = useAppDispatch();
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
