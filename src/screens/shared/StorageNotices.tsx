import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '@components/molecules/Notice';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {selectLocalSettings} from '@store/householdSelectors';
import {flushStorage, updateLocalSettings} from '@store/storageThunks';

/** Renders nothing while the phone's storage needs no attention. */
export function StorageNotices(): ReactElement {
  const {t} = useTranslation('sync');
  const {t: translateCommon} = useTranslation();
  const dispatch = useAppDispatch();
  const hasWriteFailed = useAppSelector(state => state.storage.hasWriteFailed);
  const hasUnreadableData = useAppSelector(
    state => selectLocalSettings(state).hasUnreadableData,
  );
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
    </>
  );
}
