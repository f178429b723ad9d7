import type {PickerAction} from '@components/organisms/PickerRow';
import type {CatalogKind} from '@domain/catalog';
import {useNavigation} from '@react-navigation/native';
import type {RootState} from '@store/createStore';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {CATALOG_KINDS} from '../catalog/catalogKinds';

/** The action opens the form of a new location or bag type, and calls `onAdd` on returning if one was saved. */
export function useAddItemAction(
  kind: CatalogKind,
  onAdd: (itemId: string) => void,
): PickerAction {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const {formRoute, selectItems} = CATALOG_KINDS[kind];

  function openItemForm(): void {
    const knownIds = selectItems(store.getState()).map(({id}) => id);
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      const newItem = selectItems(store.getState()).find(
        ({id}) => !knownIds.includes(id),
      );
      if (newItem) {
        onAdd(newItem.id);
      }
    });
    navigation.navigate(formRoute);
  }

  return {label: t(`${kind}.add`), icon: 'plus', onPress: openItemForm};
}
