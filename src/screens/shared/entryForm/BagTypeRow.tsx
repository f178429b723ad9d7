import {PickerRow} from '@components/organisms/PickerRow';
import {getBagWeightKg} from '@domain/catalog';
import type {Entry} from '@domain/records';
import type {HoldingKey} from '@domain/stock';
import {toGrams} from '@domain/units';
import {useFormatter} from '@i18n/FormatterContext';
import type {RootState} from '@store/createStore';
import {selectSuggestedHolding} from '@store/entrySelectors';
import {useAppSelector} from '@store/hooks';
import {selectBagTypes} from '@store/householdSelectors';
import {useEffect, useRef, type ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useAddItemAction} from './useAddItemAction';
import {useCatalogField} from './useCatalogField';

interface BagTypeRowProps {
  entry?: Entry;
  addsStock?: boolean;
  /** Selects a bag type in stock whenever the location changes, until the user picks one. */
  followsLocation?: boolean;
}

export function BagTypeRow({
  entry,
  addsStock,
  followsLocation,
}: BagTypeRowProps): ReactElement {
  const {t} = useTranslation('entries');
  const formatter = useFormatter();
  const bagTypes = useAppSelector(selectBagTypes);
  const {choices, onChange, ...field} = useCatalogField(
    'bagTypeId',
    bagTypes,
    addsStock,
  );
  const {subscribe, setValue} = useFormContext<HoldingKey>();
  const store = useStore<RootState>();
  const isPicked = useRef(false);

  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback({name, values: {locationId}}) {
          if (name === 'locationId' && followsLocation && !isPicked.current) {
            const holding = selectSuggestedHolding(
              store.getState(),
              locationId,
            );
            setValue('bagTypeId', holding.bagTypeId);
          }
        },
      }),
    [subscribe, setValue, store, followsLocation],
  );

  function pickBagType(bagTypeId: string): void {
    isPicked.current = true;
    onChange(bagTypeId);
  }

  const addAction = useAddItemAction('bagType', pickBagType);
  const options = choices.map(({item, name}) => {
    const grams = toGrams(getBagWeightKg(bagTypes, item.id, entry));
    return {
      value: item.id,
      label: `${name} · ${formatter.formatWeight(grams)}`,
    };
  });
  return (
    <PickerRow
      {...field}
      icon="layers-triple"
      label={t('fields.bagType')}
      options={options}
      action={addAction}
      onChange={pickBagType}
    />
  );
}
