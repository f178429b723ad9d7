import {Chip} from '@components/atoms/Chip';
import {ChipGroup} from '@components/atoms/ChipGroup';
import {InputRow} from '@components/molecules/InputRow';
import {suggestSuppliers} from '@domain/suppliers';
import {useAppSelector} from '@store/hooks';
import {selectPurchases} from '@store/householdSelectors';
import {SPACING} from '@theme/metrics';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PurchaseValues} from '../mappers';

export function SupplierRow(): ReactElement {
  const {t} = useTranslation('entries');
  const purchases = useAppSelector(selectPurchases);
  const {field, fieldState} = useController<PurchaseValues, 'supplier'>({
    name: 'supplier',
  });
  const suggestions = suggestSuppliers(purchases, field.value);
  return (
    <View>
      <InputRow
        ref={field.ref}
        icon="storefront-outline"
        label={t('fields.supplier')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          <ChipGroup>
            {suggestions.map(supplier => (
              <Chip
                key={supplier}
                label={supplier}
                onPress={() => field.onChange(supplier)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {paddingBottom: SPACING.small},
});
