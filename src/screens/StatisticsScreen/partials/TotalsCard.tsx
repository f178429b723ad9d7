import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {HeroCard} from '@components/organisms/HeroCard';
import type {Statistics} from '@domain/statistics/statistics';
import {RADII, SIZES, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  getPreSeasonCents,
  mapBurnedCost,
  mapOverline,
  mapSpendingFigures,
} from '../mappers/totals';
import {useWording} from '../useWording';
import {useShowExplanation} from './ExplanationProvider';

export function TotalsCard({
  statistics,
}: {
  statistics: Statistics;
}): ReactElement {
  const {colors} = useTheme();
  const wording = useWording();
  const showExplanation = useShowExplanation();
  const {t, formatter} = wording;
  const {burned} = statistics.totals;
  const burnedCost = mapBurnedCost(statistics, wording);
  const preSeasonCents = getPreSeasonCents(statistics);
  return (
    <HeroCard
      testID="totals-card"
      overline={mapOverline(statistics, wording)}
      value={formatter.formatWeightValue(burned.grams)}
      unit={formatter.weightUnit}
      aside={formatter.formatBags(burned.bags)}
      figures={mapSpendingFigures(statistics, wording).map(
        ({explanation, ...figure}) => ({
          ...figure,
          onPress: () => showExplanation(explanation),
        }),
      )}>
      {preSeasonCents > 0 && (
        <Text variant="caption" color="heroSecondaryText" style={styles.note}>
          {t('totals.excludesPreSeason', {
            amount: formatter.formatRoundedMoney(preSeasonCents),
          })}
        </Text>
      )}
      <Touchable
        aria-label={`${burnedCost.label}, ${burnedCost.value}`}
        onPress={() => showExplanation(burnedCost.explanation)}
        style={[styles.row, {backgroundColor: colors.accentOverlay}]}>
        <View style={styles.labelRow}>
          <Text variant="caption" color="accent" style={styles.label}>
            {burnedCost.label}
          </Text>
          <Icon name="information-outline" size={13} color="accent" />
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
    marginHorizontal: -SPACING.small,
    marginBottom: -SPACING.tiny,
    padding: SPACING.small,
    borderRadius: RADII.tile,
  },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    maxWidth: '100%',
  },
  label: {flexShrink: 1},
});
