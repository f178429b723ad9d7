import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {HouseholdParamList} from '@navigation/routes';
import {ItemUsage} from '@screens/shared/catalog/ItemUsage';
import {BagTypeFields} from '@screens/shared/settings/BagTypeFields';
import {SettingsFormLayout} from '@screens/shared/settings/SettingsFormLayout';
import {WeightChangeDialog} from './partials/WeightChangeDialog';
import {useBagTypeFormScreen} from './useBagTypeFormScreen';

export function BagTypeFormScreen({
  route,
}: NativeStackScreenProps<HouseholdParamList, 'BagTypeForm'>): ReactElement {
  const {t} = useTranslation('settings');
  const {item, form, guard, weightDialog, weightChange, submitForm} =
    useBagTypeFormScreen(route.params?.itemId);
  return (
    <SettingsFormLayout
      title={t(item ? 'bagType.editTitle' : 'bagType.newTitle')}
      guard={guard}
      onSave={submitForm}>
      <BagTypeFields form={form} weightHint={item && t('bagType.weightHint')} />
      {item && <ItemUsage item={item} guard={guard} />}
      {weightChange && (
        <WeightChangeDialog overlay={weightDialog} change={weightChange} />
      )}
    </SettingsFormLayout>
  );
}
