import {Divider} from '@components/atoms/Divider';
import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {HeroCard} from '@components/organisms/HeroCard';
import type {Statistics} from '@domain/statistics/statistics';
import {SIZES, SPACING} from '@theme/metrics';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {mapBurnedCost, mapMainQuantity, mapSpending} from '../mappers/totals';
import {useWording} from '../useWording';
import {useShowExplanation} from './ExplanationProvider';

export function TotalsCard({
  statistics,
}: {
  statistics: Statistics;
}): ReactElement {
  const wording = useWording();
  const showExplanation = useShowExplanation();
  const {formatter} = wording;
  const quantity = mapMainQuantity(statistics, wording);
  const spending = mapSpending(statistics, wording);
  const burnedCost = mapBurnedCost(statistics, wording);
  return (
    <HeroCard
      testID="totals-card"
      overline={quantity.label}
      value={formatter.formatWeightValue(quantity.grams)}
      unit={formatter.weightUnit}
      aside={formatter.formatBags(quantity.bags)}
      figuresCaption={spending.caption}
      figures={spending.figures.map(({explanation, ...figure}) => ({
        ...figure,
        onPress: () => showExplanation(explanation),
      }))}>
      {spending.note && (
        <Text variant="caption" color="heroSecondaryText" style={styles.note}>
          {spending.note}
        </Text>
      )}
      <Divider color="heroOverlay" />
      <Touchable
        aria-label={`${burnedCost.label}, ${burnedCost.value}`}
        onPress={() => showExplanation(burnedCost.explanation)}
        style={styles.row}>
        <View style={styles.labelRow}>
          <Text
            variant="caption"
            color="heroSecondaryText"
            style={styles.label}>
            {burnedCost.label}
          </Text>
          <Icon
            name="information-outline"
            size={13}
            color="heroSecondaryText"
          />
        </View>
        <Text variant="button" color="onHero">
          {burnedCost.value}
        </Text>
      </Touchable>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  note: {marginTop: -SPACING.small},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    minHeight: SIZES.touchTarget,
    marginVertical: -SPACING.small,
    paddingVertical: SPACING.small,
  },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    maxWidth: '100%',
  },
  label: {flexShrink: 1},
});
