import {Notice} from '@components/molecules/Notice';
import {useAppSelector} from '@store/hooks';
import {
  selectConnectionProblem,
  selectFailedRecords,
} from '@store/syncSelectors';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

/** Says why the server's file would be unavailable or incomplete. */
export function AccountNotice(): ReactElement | null {
  const {t} = useTranslation('export');
  const isOffline = useAppSelector(selectConnectionProblem) === 'offline';
  const count = useAppSelector(selectFailedRecords).length;
  if (isOffline) {
    return (
      <Notice
        isAlert
        tone="warning"
        icon="cloud-off-outline"
        message={t('notices.offline')}
      />
    );
  }
  return count > 0 ? (
    <Notice
      isAlert
      tone="warning"
      message={t('notices.notBackedUp', {count})}
    />
  ) : null;
}
