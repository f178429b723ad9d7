import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import type {HouseholdParamList} from '@navigation/routes';
import {ItemUsage} from '@screens/shared/catalog/ItemUsage';
import {useCatalogActions} from '@screens/shared/catalog/useCatalogActions';
import {useEditedItem} from '@screens/shared/catalog/useEditedItem';
import {LocationFields} from '@screens/shared/settings/LocationFields';
import {SettingsFormLayout} from '@screens/shared/settings/SettingsFormLayout';
import {useLocationForm} from '@screens/shared/settings/useSettingsForms';
import {useAppSelector} from '@store/hooks';
import {selectLocations} from '@store/householdSelectors';

export function LocationFormScreen({
  route,
}: NativeStackScreenProps<HouseholdParamList, 'LocationForm'>): ReactElement {
  const {t} = useTranslation('settings');
  const {saveItem} = useCatalogActions();
  const items = useAppSelector(selectLocations);
  const item = useEditedItem(items, route.params?.itemId);
  const form = useLocationForm({item, items});
  const guard = useDiscardGuard(form.formState.isDirty);
  const submitForm = form.handleSubmit(values =>
    guard.runAndLeave(() =>
      saveItem({kind: 'location', archived: false, ...item, ...values}),
    ),
  );
  return (
    <SettingsFormLayout
      title={t(item ? 'location.editTitle' : 'location.newTitle')}
      guard={guard}
      onSave={submitForm}>
      <LocationFields
        form={form}
        hasSuggestions={!item}
        onSubmit={submitForm}
      />
      {item && <ItemUsage item={item} guard={guard} />}
    </SettingsFormLayout>
  );
}
