import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '@components/atoms/Icon';
import {IconButton} from '@components/atoms/IconButton';
import {showToast} from '@components/organisms/toast/showToast';
import type {RecordVersion, SyncFailure} from '@domain/records';
import {useAppDispatch} from '@store/hooks';
import {retryRecord} from '@sync/syncThunks';
import {describeSyncFailure} from './describeSyncFailure';

interface SyncStateIconProps {
  record: Pick<RecordVersion, 'id' | 'syncState' | 'syncFailure'>;
}

/** Nothing for a synced record, a mark for a pending one, and a retry button for a failed one. */
export function SyncStateIcon({
  record: {id, syncState, syncFailure},
}: SyncStateIconProps): ReactElement | null {
  const {t} = useTranslation('sync');
  const dispatch = useAppDispatch();

  function describeFailure(failure: SyncFailure | undefined): string {
    return t('record.failed', {reason: describeSyncFailure(t, failure)});
  }

  async function retrySync(): Promise<void> {
    const failure = await dispatch(retryRecord(id));
    if (failure) {
      showToast(describeFailure(failure));
    }
  }

  switch (syncState) {
    case 'synced':
      return null;
    case 'pending':
      return (
        <View accessible role="img" aria-label={t('record.pending')}>
          <Icon name="cloud-upload-outline" size={18} color="secondaryText" />
        </View>
      );
    case 'failed':
      return (
        <IconButton
          icon="sync-alert"
          iconSize={22}
          color="dangerText"
          label={`${describeFailure(syncFailure)} ${t('record.retry')}`}
          onPress={retrySync}
        />
      );
  }
}
