import {showUndoToast} from '@components/organisms/toast/showToast';
import {useAppDispatch} from '@store/hooks';
import {deleteRecords, saveRecords} from '@store/recordThunks';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

/** The delete is committed at once; Undo writes the entry back. */
export function useDeleteEntry(): (entryId: string) => void {
  const {t} = useTranslation('entries');
  const dispatch = useAppDispatch();
  return useCallback(
    entryId => {
      const records = dispatch(deleteRecords([entryId]));
      if (records.length > 0) {
        showUndoToast(t('form.deleted'), () => dispatch(saveRecords(records)));
      }
    },
    [dispatch, t],
  );
}
