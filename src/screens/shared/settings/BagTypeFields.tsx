import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip} from '@components/atoms/Chip';
import {ChipGroup} from '@components/atoms/ChipGroup';
import {FormTextField} from '@components/molecules/FormTextField';
import type {WeightUnit} from '@domain/records';
import {getShortestWeight, toGrams} from '@domain/units';
import {useFieldSchemas} from '@hooks/useFieldSchemas';
import {useFormatter} from '@i18n/FormatterContext';
import type {BagTypeForm} from './useSettingsForms';

interface WeightPreset {
  weight: number;
  unit: WeightUnit;
}

const WEIGHT_PRESETS: WeightPreset[] = [
  {weight: 10, unit: 'kg'},
  {weight: 15, unit: 'kg'},
  {weight: 20, unit: 'kg'},
  {weight: 40, unit: 'lb'},
];

interface BagTypeFieldsProps {
  form: BagTypeForm;
  weightHint?: string;
  /** Makes a preset switch the field to its own unit. Without it, the preset is converted. */
  onUnitChange?: (unit: WeightUnit) => void;
}

export function BagTypeFields({
  form,
  weightHint,
  onUnitChange,
}: BagTypeFieldsProps): ReactElement {
  const {t} = useTranslation('settings');
  const formatter = useFormatter();
  const {control} = form;
  const weightText = useWatch({control, name: 'weight'});
  const {data: weightKg = 0} =
    useFieldSchemas().weightSchema.safeParse(weightText);

  function applyPreset({weight, unit}: WeightPreset): void {
    const fieldUnit = onUnitChange ? unit : formatter.weightUnit;
    const fieldWeight = getShortestWeight(toGrams(weight, unit), fieldUnit);
    onUnitChange?.(unit);
    form.setValue('weight', formatter.formatEditableNumber(fieldWeight), {
      shouldDirty: true,
    });
    form.clearErrors('weight');
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('catalog.name')}
        autoComplete="off"
        selectTextOnFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('weight')}
      />
      <FormTextField
        control={control}
        name="weight"
        label={t('bagType.weight')}
        suffix={formatter.weightUnit}
        hint={weightHint}
        inputMode="decimal"
        selectTextOnFocus
      />
      <ChipGroup label={t('bagType.weightPresets')}>
        {WEIGHT_PRESETS.map(preset => (
          <Chip
            key={preset.weight}
            label={`${preset.weight} ${preset.unit}`}
            isSelected={
              toGrams(preset.weight, preset.unit) === toGrams(weightKg)
            }
            onPress={() => applyPreset(preset)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
