import {PickerRow} from '@components/organisms/PickerRow';
import {useAppSelector} from '@store/hooks';
import {selectLocations} from '@store/householdSelectors';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAddItemAction} from './useAddItemAction';
import {useCatalogField} from './useCatalogField';

export function LocationRow({addsStock}: {addsStock?: boolean}): ReactElement {
  const {t} = useTranslation('entries');
  const locations = useAppSelector(selectLocations);
  const {choices, ...field} = useCatalogField(
    'locationId',
    locations,
    addsStock,
  );
  const addAction = useAddItemAction('location', field.onChange);
  return (
    <PickerRow
      {...field}
      icon="warehouse"
      label={t('fields.location')}
      action={addAction}
      options={choices.map(({item, name}) => ({value: item.id, label: name}))}
    />
  );
}
