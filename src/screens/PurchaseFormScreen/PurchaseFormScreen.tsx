import {ListCard} from '@components/molecules/ListCard';
import {NUMBER_LIMITS} from '@domain/limits';
import type {HouseholdParamList} from '@navigation/routes';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BagsField} from '../shared/entryForm/BagsField';
import {BagTypeRow} from '../shared/entryForm/BagTypeRow';
import {EntryFormLayout} from '../shared/entryForm/EntryFormLayout';
import {LocationRow} from '../shared/entryForm/LocationRow';
import {NoteRow} from '../shared/entryForm/NoteRow';
import {TimeRow} from '../shared/entryForm/TimeRow';
import {PriceCard} from './partials/PriceCard';
import {SupplierRow} from './partials/SupplierRow';
import {usePurchaseFormScreen} from './usePurchaseFormScreen';

export function PurchaseFormScreen({
  route: {params},
}: NativeStackScreenProps<HouseholdParamList, 'PurchaseForm'>): ReactElement {
  const {t} = useTranslation('entries');
  const entryForm = usePurchaseFormScreen(params);
  const {entry} = entryForm;
  return (
    <EntryFormLayout
      entryForm={entryForm}
      title={t(params?.entryId ? 'purchase.editTitle' : 'purchase.addTitle')}
      saveLabel={t('purchase.save')}
      saveVariant="purchase">
      <BagsField
        label={t('purchase.bags')}
        tone="purchase"
        limits={NUMBER_LIMITS.purchaseBags}
        entry={entry}
      />
      <PriceCard hasLastPrice={!entry} />
      <ListCard>
        <TimeRow mode="date" />
        <LocationRow addsStock />
        <BagTypeRow entry={entry} addsStock />
        <SupplierRow />
        <NoteRow />
      </ListCard>
    </EntryFormLayout>
  );
}
