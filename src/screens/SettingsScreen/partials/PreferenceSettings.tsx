import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {PickerRow} from '@components/organisms/PickerRow';
import {LANGUAGES} from '@domain/records';
import {LANGUAGE_NAMES} from '@i18n/languages';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {selectProfile} from '@store/householdSelectors';
import {updateProfile} from '@store/recordThunks';

export function PreferenceSettings(): ReactElement {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  return (
    <ListCard>
      <ListRow
        icon="cash-multiple"
        label={t('currency.title')}
        value={profile.currency}
        onPress={() => navigation.navigate('Currency')}
      />
      <PickerRow
        icon="weight"
        label={t('weightUnit.title')}
        options={(['kg', 'lb'] as const).map(value => ({
          value,
          label: t(`weightUnit.${value}`),
        }))}
        value={profile.weightUnit}
        onChange={weightUnit => dispatch(updateProfile({weightUnit}))}
      />
      <PickerRow
        icon="translate"
        label={t('rows.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: LANGUAGE_NAMES[value],
        }))}
        value={profile.locale}
        onChange={locale => dispatch(updateProfile({locale}))}
      />
    </ListCard>
  );
}
