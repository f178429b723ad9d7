import {Card} from '@components/atoms/Card';
import {Notice} from '@components/molecules/Notice';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import type {HouseholdParamList} from '@navigation/routes';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {BagsField} from '../shared/entryForm/BagsField';
import {BelowZeroWarning} from '../shared/entryForm/BelowZeroWarning';
import {DetailsCard} from '../shared/entryForm/DetailsCard';
import {EntryFormLayout} from '../shared/entryForm/EntryFormLayout';
import {LocationChips} from '../shared/entryForm/LocationChips';
import {
  DIRECTIONS,
  UNSIGNED_LIMITS,
  useAdjustmentFormScreen,
} from './useAdjustmentFormScreen';

export function AdjustmentFormScreen({
  route: {params},
}: NativeStackScreenProps<HouseholdParamList, 'AdjustmentForm'>): ReactElement {
  const {t} = useTranslation('entries');
  const entryForm = useAdjustmentFormScreen(params.entryId);
  const {entry, form} = entryForm;
  const {field} = useController({control: form.control, name: 'direction'});
  return (
    <EntryFormLayout entryForm={entryForm} title={t('adjustment.editTitle')}>
      <BagsField
        label={t(`adjustment.${field.value}`)}
        tone="neutral"
        limits={UNSIGNED_LIMITS}
        entry={entry}
      />
      <Card>
        <SegmentedControl
          label={t('adjustment.direction')}
          options={DIRECTIONS.map(value => ({
            value,
            label: t(`adjustment.${value}`),
          }))}
          value={field.value}
          onChange={field.onChange}
        />
        <LocationChips name="locationId" label={t('fields.location')} />
      </Card>
      {field.value === 'removed' && (
        <BelowZeroWarning limits={UNSIGNED_LIMITS} entry={entry} />
      )}
      <DetailsCard entry={entry} />
      <Notice message={t('adjustment.hint')} />
    </EntryFormLayout>
  );
}
