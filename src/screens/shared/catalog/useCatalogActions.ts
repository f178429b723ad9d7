import {useTranslation} from 'react-i18next';
import {showToast, showUndoToast} from '@components/organisms/toast/showToast';
import type {BagTypeFields, CatalogItem, LocationFields} from '@domain/records';
import {useAppDispatch} from '@store/hooks';
import {deleteRecords, saveRecords} from '@store/recordThunks';

interface CatalogActions {
  /** Without an `id`, it creates the item. */
  saveItem: (draft: (BagTypeFields | LocationFields) & {id?: string}) => void;
  archiveItem: (item: CatalogItem) => void;
  restoreItem: (item: CatalogItem) => void;
  deleteItem: (item: CatalogItem) => void;
}

/** Each action writes the item and confirms with a toast. */
export function useCatalogActions(): CatalogActions {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  return {
    saveItem(draft) {
      dispatch(saveRecords([draft]));
      showToast(t('catalog.saved', {name: draft.name}));
    },
    archiveItem(item) {
      dispatch(saveRecords([{...item, archived: true}]));
      showUndoToast(t('catalog.archived', {name: item.name}), () =>
        dispatch(saveRecords([item])),
      );
    },
    restoreItem(item) {
      dispatch(saveRecords([{...item, archived: false}]));
      showToast(t('catalog.restored', {name: item.name}));
    },
    deleteItem(item) {
      const deletedRecords = dispatch(deleteRecords([item.id]));
      showUndoToast(t('catalog.deleted', {name: item.name}), () =>
        dispatch(saveRecords(deletedRecords)),
      );
    },
  };
}
