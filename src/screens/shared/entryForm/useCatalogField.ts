import type {CatalogItem} from '@domain/records';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

export type LocationFieldName = 'locationId' | 'toLocationId';
type CatalogFieldName = LocationFieldName | 'bagTypeId';

interface CatalogField<Item> {
  /** The active items, and an archived one that the form has or started with. */
  choices: {item: Item; name: string}[];
  value: string;
  onChange: (id: string) => void;
  error: string | undefined;
}

/** Connects the choice of a location or bag type to the surrounding form. */
export function useCatalogField<Item extends CatalogItem>(
  name: CatalogFieldName,
  items: readonly Item[],
): CatalogField<Item> {
  const {t} = useTranslation('entries');
  const {field, fieldState} = useController<Record<CatalogFieldName, string>>({
    name,
  });
  const [initialId] = useState(field.value);
  return {
    choices: items
      .filter(
        ({id, archived}) => !archived || id === initialId || id === field.value,
      )
      .map(item => ({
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
