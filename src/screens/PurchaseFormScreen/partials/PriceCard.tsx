import {Card} from '@components/atoms/Card';
import {FieldError} from '@components/atoms/FieldError';
import {Input} from '@components/atoms/Input';
import {Text} from '@components/atoms/Text';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import type {PriceBasis} from '@domain/priceInput';
import {useFormatter} from '@i18n/FormatterContext';
import {RADII, SIZES, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {PRICE_DECIMAL_COUNT} from '../mappers';
import {usePriceCard} from './usePriceCard';

const PRICE_BASES: PriceBasis[] = ['total', 'perBag'];
/** At normal text size. With less room, the calculated price moves below the field. */
const MIN_FIELD_WIDTH = 150;

export function PriceCard({
  hasLastPrice,
}: {
  hasLastPrice: boolean;
}): ReactElement {
  const {t} = useTranslation('entries');
  const {colors} = useTheme();
  const formatter = useFormatter();
  const {fontScale} = useWindowDimensions();
  const card = usePriceCard();
  const otherBasis = card.priceBasis === 'total' ? 'perBag' : 'total';
  return (
    <Card>
      <SegmentedControl
        label={t('price.basis')}
        options={PRICE_BASES.map(value => ({
          value,
          label: t(`price.${value}`),
        }))}
        value={card.priceBasis}
        onChange={card.changeBasis}
      />
      <View style={styles.row}>
        <View
          style={[
            styles.field,
            formatter.currencySymbolPosition === 'after' && styles.reversed,
            {
              flexBasis: MIN_FIELD_WIDTH * fontScale,
              backgroundColor: colors.background,
              borderColor: card.error ? colors.dangerText : colors.background,
            },
          ]}>
          <Text aria-hidden variant="figure">
            {formatter.currencySymbol}
          </Text>
          <Input
            ref={card.inputRef}
            label={t(`price.${card.priceBasis}`)}
            accessibilityHint={card.error}
            variant="figure"
            inputMode="decimal"
            placeholder={formatter.formatEditableNumber(0, PRICE_DECIMAL_COUNT)}
            selectTextOnFocus
            value={card.text}
            onChangeText={card.changeText}
            style={styles.input}
          />
        </View>
        <View style={styles.summary}>
          <Text variant="row" align="right">
            {t(`price.${otherBasis}Value`, {
              price: formatter.formatMoney(
                card.centsByBasis?.[otherBasis] ?? null,
              ),
            })}
          </Text>
          {hasLastPrice && card.lastCentsPerBag !== null && (
            <Text variant="caption" color="secondaryText" align="right">
              {t('price.last', {
                price: formatter.formatMoney(card.lastCentsPerBag),
              })}
            </Text>
          )}
        </View>
      </View>
      <FieldError message={card.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.gap,
    rowGap: SPACING.small,
  },
  field: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.gap,
    borderWidth: 1.5,
    borderRadius: RADII.field,
  },
  reversed: {flexDirection: 'row-reverse'},
  input: {flex: 1, minHeight: SIZES.control},
  // A minimum width keeps the field still while the calculated price grows.
  summary: {minWidth: 140, maxWidth: '100%'},
});
