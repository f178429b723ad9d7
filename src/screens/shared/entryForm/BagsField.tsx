import {QuantityField} from '@components/organisms/QuantityField';
import {getBagWeightKg} from '@domain/catalog';
import type {NumberLimits} from '@domain/limits';
import type {Entry} from '@domain/records';
import {getEntryGrams} from '@domain/units';
import {useFormatter} from '@i18n/FormatterContext';
import {useAppSelector} from '@store/hooks';
import {selectBagTypes} from '@store/householdSelectors';
import type {ComponentProps, ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {EntryValues} from './entryValues';
import {useParsedBags} from './useParsedBags';

interface BagsFieldProps {
  label: string;
  tone: ComponentProps<typeof QuantityField>['tone'];
  limits: NumberLimits;
  entry: Entry | undefined;
}

/** The number of bags, with their weight. */
export function BagsField({entry, ...props}: BagsFieldProps): ReactElement {
  const {t} = useTranslation('entries');
  const formatter = useFormatter();
  const bagTypes = useAppSelector(selectBagTypes);
  const {field, fieldState} = useController<EntryValues, 'bags'>({
    name: 'bags',
  });
  const bagTypeId = useWatch<EntryValues, 'bagTypeId'>({name: 'bagTypeId'});
  const bags = useParsedBags(props.limits);
  const weightKgPerBag = getBagWeightKg(bagTypes, bagTypeId, entry);
  const grams = getEntryGrams({bags: bags ?? 0, weightKgPerBag});
  return (
    <QuantityField
      {...props}
      ref={field.ref}
      value={field.value}
      parsedValue={bags}
      onChangeText={field.onChange}
      caption={
        grams > 0
          ? t('fields.totalWeight', {weight: formatter.formatWeight(grams)})
          : undefined
      }
      error={fieldState.error?.message}
    />
  );
}
