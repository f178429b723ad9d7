import {Chip} from '@components/atoms/Chip';
import {ChipGroup} from '@components/atoms/ChipGroup';
import {FieldError} from '@components/atoms/FieldError';
import {Text} from '@components/atoms/Text';
import {getStockQuantity} from '@domain/stock';
import {useFormatter} from '@i18n/FormatterContext';
import {useAppSelector} from '@store/hooks';
import {selectLocations} from '@store/householdSelectors';
import {selectStock} from '@store/stockSelectors';
import {SPACING} from '@theme/metrics';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useCatalogField, type LocationFieldName} from './useCatalogField';

interface LocationChipsProps {
  name: LocationFieldName;
  label: string;
  /** Called before the form's value changes. */
  onSelect?: (locationId: string) => void;
}

/** A one-tap choice of location that shows the stock of each. */
export function LocationChips({
  name,
  label,
  onSelect,
}: LocationChipsProps): ReactElement {
  const formatter = useFormatter();
  const stock = useAppSelector(selectStock);
  const field = useCatalogField(
    name,
    useAppSelector(selectLocations),
    name === 'toLocationId',
  );
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <ChipGroup label={label}>
        {field.choices.map(({item: {id}, name: locationName}) => {
          const {bags} = getStockQuantity(stock, {locationId: id});
          const isSelected = id === field.value;
          return (
            <Chip
              key={id}
              label={`${locationName} · ${formatter.formatNumber(bags)}`}
              accessibilityLabel={`${label} ${locationName}, ${formatter.formatBags(bags)}`}
              icon={isSelected ? 'check' : undefined}
              isSelected={isSelected}
              onPress={() => {
                onSelect?.(id);
                field.onChange(id);
              }}
            />
          );
        })}
      </ChipGroup>
      <FieldError message={field.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.tiny},
});
