import {PickerRow} from '@components/organisms/PickerRow';
import {useAppSelector} from '@store/hooks';
import {selectLocations} from '@store/householdSelectors';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCatalogField} from './useCatalogField';

export function LocationRow(): ReactElement {
  const {t} = useTranslation('entries');
  const locations = useAppSelector(selectLocations);
  const {choices, ...field} = useCatalogField('locationId', locations);
  return (
    <PickerRow
      {...field}
      icon="warehouse"
      label={t('fields.location')}
      options={choices.map(({item, name}) => ({value: item.id, label: name}))}
    />
  );
}
