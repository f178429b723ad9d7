import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {Divider} from '@components/atoms/Divider';
import {NUMBER_LIMITS} from '@domain/limits';
import type {HouseholdParamList} from '@navigation/routes';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {selectSuggestedMove} from '@store/entrySelectors';
import {useAppSelector} from '@store/hooks';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BagsField} from '../shared/entryForm/BagsField';
import {BelowZeroWarning} from '../shared/entryForm/BelowZeroWarning';
import {DetailsCard} from '../shared/entryForm/DetailsCard';
import {EntryFormLayout} from '../shared/entryForm/EntryFormLayout';
import {LocationChips} from '../shared/entryForm/LocationChips';
import {UnavailableForm} from '../shared/entryForm/UnavailableForm';
import {useTransferFormScreen} from './useTransferFormScreen';

const LIMITS = NUMBER_LIMITS.transferBags;

function TransferForm({
  params,
}: {
  params: HouseholdParamList['TransferForm'];
}): ReactElement {
  const {t} = useTranslation('entries');
  const {entryForm, keepLocationsDistinct} = useTransferFormScreen(params);
  const {entry} = entryForm;
  return (
    <EntryFormLayout
      entryForm={entryForm}
      title={t(params?.entryId ? 'transfer.editTitle' : 'transfer.addTitle')}
      saveLabel={t('transfer.save')}>
      <BagsField
        label={t('transfer.bags')}
        tone="neutral"
        limits={LIMITS}
        entry={entry}
      />
      <Card>
        <LocationChips
          name="locationId"
          label={t('transfer.from')}
          onSelect={id => keepLocationsDistinct('locationId', id)}
        />
        <Divider />
        <LocationChips
          name="toLocationId"
          label={t('transfer.to')}
          onSelect={id => keepLocationsDistinct('toLocationId', id)}
        />
      </Card>
      <BelowZeroWarning limits={LIMITS} entry={entry} />
      <DetailsCard entry={entry} />
    </EntryFormLayout>
  );
}

/** The form mounts once there is a destination, so that its defaults include a location that was just added. */
export function TransferFormScreen({
  navigation,
  route: {params},
}: NativeStackScreenProps<HouseholdParamList, 'TransferForm'>): ReactElement {
  const {t} = useTranslation(['entries', 'settings']);
  const move = useAppSelector(state =>
    selectSuggestedMove(state, params?.locationId),
  );
  return move || params?.entryId ? (
    <TransferForm params={params} />
  ) : (
    <UnavailableForm title={t('transfer.addTitle')} cause="oneLocation">
      <Button
        label={t('settings:location.add')}
        onPress={() => navigation.navigate('LocationForm')}
      />
    </UnavailableForm>
  );
}
