import {Notice} from '@components/molecules/Notice';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CountSync} from '../useCountSync';

export function SyncNotice({status, retry}: CountSync): ReactElement | null {
  const {t} = useTranslation(['entries', 'common']);
  switch (status) {
    case 'synced':
      return null;
    case 'syncing':
      return <Notice icon="sync" message={t('count.syncing')} />;
    case 'failed':
      return (
        <Notice
          isAlert
          tone="warning"
          icon="cloud-off-outline"
          message={t('count.syncFailed')}
          action={{label: t('common:actions.retry'), onPress: retry}}
        />
      );
  }
}
