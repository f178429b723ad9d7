import {QuantityField} from '@components/organisms/QuantityField';
import {NUMBER_LIMITS} from '@domain/limits';
import {useFormatter} from '@i18n/FormatterContext';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useHoldingName} from '../../shared/entryForm/useHoldingName';
import type {CountForm} from '../useCountForm';

interface CountFieldProps {
  count: CountForm;
  isOpeningStock: boolean;
}

export function CountField({
  count: {form, holding, recordedBags, countText, countedBags},
  isOpeningStock,
}: CountFieldProps): ReactElement {
  const {t} = useTranslation('entries');
  const formatter = useFormatter();
  const getHoldingName = useHoldingName();
  const {field, fieldState} = useController({
    control: form.control,
    name: 'bags',
  });
  return (
    <QuantityField
      ref={field.ref}
      label={t('count.bags', {location: getHoldingName(holding)})}
      tone="neutral"
      limits={NUMBER_LIMITS.countedBags}
      value={countText}
      parsedValue={countedBags}
      onChangeText={field.onChange}
      caption={
        isOpeningStock && recordedBags === 0
          ? t('count.openingCaption')
          : t('count.recorded', {bags: formatter.formatNumber(recordedBags)})
      }
      error={fieldState.error?.message}
    />
  );
}
