import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Text} from 'react-native-svg';
import {MONTHS_OF_YEAR, MONTHS_PER_YEAR} from '@domain/calendar';
import {listSeasonMonths, type SeasonMonths} from '@domain/season';
import {useFormatter} from '@i18n/FormatterContext';
import {FONTS} from '@theme/typography';
import {useTheme} from '@theme/useTheme';

const RADIUS = 83;
const BAND_WIDTH = 32;
const LETTER_BASELINE_OFFSET = 5;

/** January is at the top. */
function getMonthPoint(monthOfYear: number): {x: number; y: number} {
  const angle = ((monthOfYear - 1) / MONTHS_PER_YEAR) * 2 * Math.PI;
  return {x: RADIUS * Math.sin(angle), y: -RADIUS * Math.cos(angle)};
}

/** Returns a clockwise path through `monthsOfYear`. It starts with a tiny line, so that one month is a dot. */
function createSeasonPath(monthsOfYear: number[]): string {
  return monthsOfYear
    .map(getMonthPoint)
    .map(({x, y}, index) =>
      index === 0 ? `M${x} ${y}h0.01` : `A${RADIUS} ${RADIUS} 0 0 1 ${x} ${y}`,
    )
    .join('');
}

interface SeasonWheelProps {
  months: SeasonMonths;
  size: number;
}

/** The year as a ring, with the heating months highlighted. It needs the hero colour behind it. */
export function SeasonWheel({months, size}: SeasonWheelProps): ReactElement {
  const {t} = useTranslation('settings');
  const {colors} = useTheme();
  const formatter = useFormatter();
  const seasonMonths = listSeasonMonths(months);
  const count = seasonMonths.length;
  const unit = t('season.monthUnit', {count});
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('season.title')}, ${count} ${unit}`}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <G
          fill="none"
          strokeWidth={BAND_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Circle r={RADIUS} stroke={colors.heroOverlay} />
          <Path d={createSeasonPath(seasonMonths)} stroke={colors.accent} />
        </G>
        <G fontFamily={FONTS.bold} fontSize={14} textAnchor="middle">
          {MONTHS_OF_YEAR.map(month => {
            const {x, y} = getMonthPoint(month);
            return (
              <Text
                key={month}
                x={x}
                y={y + LETTER_BASELINE_OFFSET}
                fill={
                  seasonMonths.includes(month) ? colors.onAccent : colors.onHero
                }>
                {formatter.formatMonthOfYear(month, 'narrow')}
              </Text>
            );
          })}
          <Text
            y={8}
            fontFamily={FONTS.extraBold}
            fontSize={48}
            fill={colors.onHero}>
            {count}
          </Text>
          <Text
            y={30}
            fontFamily={FONTS.medium}
            fontSize={16}
            fill={colors.heroSecondaryText}>
            {unit}
          </Text>
        </G>
      </Svg>
    </View>
  );
}
