import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '@components/organisms/Dialog';
import {showToast} from '@components/organisms/toast/showToast';
import type {OverlayState} from '@components/organisms/useOverlay';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {selectUnsyncedRecords} from '@store/syncSelectors';
import {signOut} from '@sync/accountThunks';
import {retryFailedRecords} from '@sync/syncThunks';

interface SignOutDialogProps {
  /** From `useOverlay`. */
  overlay: OverlayState;
}

/** Tries to sync when it opens, and says how many changes would stay on the phone. */
export function SignOutDialog({overlay}: SignOutDialogProps): ReactElement {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const count = useAppSelector(state => selectUnsyncedRecords(state).length);
  // Only this attempt blocks the button; a slow server's automatic retries would block it indefinitely.
  const [isAttemptRunning, setIsAttemptRunning] = useState(false);
  const isSyncing = isAttemptRunning && count > 0;
  const {isVisible} = overlay.props;

  useEffect(() => {
    if (isVisible) {
      setIsAttemptRunning(true);
      void dispatch(retryFailedRecords()).then(() =>
        setIsAttemptRunning(false),
      );
    }
  }, [dispatch, isVisible]);

  function confirmSignOut(): void {
    overlay.closeAndRun(() =>
      dispatch(signOut()).catch(() => showToast(t('failures.storage'))),
    );
  }

  const outcome =
    count > 0 ? t('signOut.unsynced', {count}) : t('signOut.backedUp');
  return (
    <Dialog
      {...overlay.props}
      title={t('signOut.title')}
      message={isSyncing ? t('signOut.syncing') : outcome}
      confirmLabel={t('signOut.confirm')}
      isBusy={isSyncing}
      onConfirm={confirmSignOut}
    />
  );
}
