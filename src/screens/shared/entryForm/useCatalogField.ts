import {isInUse} from '@domain/catalog';
import type {CatalogItem} from '@domain/records';
import type {HouseholdParamList} from '@navigation/routes';
import {useRoute, type RouteProp} from '@react-navigation/native';
import {useAppSelector} from '@store/hooks';
import {selectStock} from '@store/stockSelectors';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

export type LocationFieldName = 'locationId' | 'toLocationId';
type CatalogFieldName = LocationFieldName | 'bagTypeId';

interface CatalogField<Item> {
  choices: {item: Item; name: string}[];
  value: string;
  onChange: (id: string) => void;
  error: string | undefined;
}

/**
 * Connects the choice of a location or bag type to the surrounding form. An archived item is
 * hidden unless the form has or started with it. So that its last bags can be taken out, a form
 * opened from a location's card also offers it while it holds stock, unless `addsStock` is true.
 */
export function useCatalogField<Item extends CatalogItem>(
  name: CatalogFieldName,
  items: readonly Item[],
  addsStock = false,
): CatalogField<Item> {
  const {t} = useTranslation('entries');
  const {field, fieldState} = useController<Record<CatalogFieldName, string>>({
    name,
  });
  const [initialId] = useState(field.value);
  const stock = useAppSelector(selectStock);
  const {params} = useRoute<RouteProp<HouseholdParamList, 'CountStock'>>();
  const offersArchivedStock = params?.locationId !== undefined && !addsStock;

  function isOffered(item: Item): boolean {
    const isAvailable = offersArchivedStock
      ? isInUse(item, stock)
      : !item.archived;
    return isAvailable || item.id === initialId || item.id === field.value;
  }

  return {
    choices: items.filter(isOffered).map(item => ({
      item,
      name: item.archived
        ? t('fields.archivedName', {name: item.name})
        : item.name,
    })),
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
}
