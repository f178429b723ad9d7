import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '@components/atoms/Chip';
import {ChipGroup} from '@components/atoms/ChipGroup';
import {FormTextField} from '@components/molecules/FormTextField';
import {findDuplicate} from '@domain/catalog';
import {useAppSelector} from '@store/hooks';
import {selectLocations} from '@store/householdSelectors';
import type {LocationForm} from './useSettingsForms';

const SUGGESTION_KEYS = ['garage', 'cellar', 'shed', 'stove'] as const;

interface LocationFieldsProps {
  form: LocationForm;
  hasSuggestions: boolean;
  onSubmit: () => void;
}

export function LocationFields({
  form,
  hasSuggestions,
  onSubmit,
}: LocationFieldsProps): ReactElement {
  const {t} = useTranslation('settings');
  const locations = useAppSelector(selectLocations);
  const suggestions = SUGGESTION_KEYS.map(key =>
    t(`location.suggestions.${key}`),
  ).filter(name => !findDuplicate(locations, name));
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('catalog.name')}
        autoComplete="off"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
      />
      {hasSuggestions && (
        <ChipGroup>
          {suggestions.map(name => (
            <Chip
              key={name}
              label={name}
              onPress={() =>
                form.setValue('name', name, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
