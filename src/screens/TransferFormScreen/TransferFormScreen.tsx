import {Card} from '@components/atoms/Card';
import {Divider} from '@components/atoms/Divider';
import {NUMBER_LIMITS} from '@domain/limits';
import type {HouseholdParamList} from '@navigation/routes';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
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

export function TransferFormScreen({
  route: {params},
}: NativeStackScreenProps<HouseholdParamList, 'TransferForm'>): ReactElement {
  const {t} = useTranslation('entries');
  const {entryForm, hasDestination, keepLocationsDistinct} =
    useTransferFormScreen(params);
  const {entry} = entryForm;
  const title = t(params?.entryId ? 'transfer.editTitle' : 'transfer.addTitle');
  if (!hasDestination) {
    return <UnavailableForm title={title} cause="oneLocation" />;
  }
  return (
    <EntryFormLayout
      entryForm={entryForm}
      title={title}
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
