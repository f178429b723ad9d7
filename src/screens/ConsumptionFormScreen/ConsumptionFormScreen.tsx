import {Card} from '@components/atoms/Card';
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
import {useConsumptionFormScreen} from './useConsumptionFormScreen';

const LIMITS = NUMBER_LIMITS.consumptionBags;

export function ConsumptionFormScreen({
  route: {params},
}: NativeStackScreenProps<
  HouseholdParamList,
  'ConsumptionForm'
>): ReactElement {
  const {t} = useTranslation('entries');
  const entryForm = useConsumptionFormScreen(params);
  const {entry} = entryForm;
  return (
    <EntryFormLayout
      entryForm={entryForm}
      title={t(
        params?.entryId ? 'consumption.editTitle' : 'consumption.addTitle',
      )}
      saveLabel={t('consumption.save')}
      saveVariant="consumption">
      <BagsField
        label={t('consumption.bags')}
        tone="consumption"
        limits={LIMITS}
        entry={entry}
      />
      <Card>
        <LocationChips name="locationId" label={t('consumption.location')} />
      </Card>
      <BelowZeroWarning limits={LIMITS} entry={entry} />
      <DetailsCard entry={entry} />
    </EntryFormLayout>
  );
}
