import {Divider} from '@components/atoms/Divider';
import {Text} from '@components/atoms/Text';
import {useFormatter} from '@i18n/FormatterContext';
import {useAppSelector} from '@store/hooks';
import {selectToday} from '@store/householdSelectors';
import {RADII, SHADOWS, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

/** Keeps the height of a line. */
const EMPTY_CELL = '\u00A0';

interface SampleColumnProps {
  name: string;
  cells: string[];
  align?: 'right';
}

function SampleColumn({name, cells, align}: SampleColumnProps): ReactElement {
  const textProps = {align, maxFontSizeMultiplier: 1, style: styles.cell};
  return (
    <View style={styles.column}>
      <Text {...textProps} variant="footnote" color="accent">
        {name}
      </Text>
      {cells.map((cell, index) => (
        <Fragment key={index}>
          <Divider color="heroOverlay" />
          <Text {...textProps} variant="label" color="onHero">
            {cell}
          </Text>
        </Fragment>
      ))}
    </View>
  );
}

/** A picture of a sheet that the import reads. */
export function SampleSheet(): ReactElement {
  const {t} = useTranslation('import');
  const {colors} = useTheme();
  const today = useAppSelector(selectToday);
  const {formatDayWithYear, formatNumber, formatRoundedMoney} = useFormatter();
  return (
    <View aria-hidden style={[styles.card, {backgroundColor: colors.hero}]}>
      <SampleColumn
        name={t('columns.date')}
        cells={[today - 2, today - 1, today].map(day => formatDayWithYear(day))}
      />
      <SampleColumn
        align="right"
        name={t('intro.sampleBought')}
        cells={[formatNumber(66), EMPTY_CELL, EMPTY_CELL]}
      />
      <SampleColumn
        align="right"
        name={t('intro.sampleBurned')}
        cells={[EMPTY_CELL, formatNumber(2), formatNumber(1.5)]}
      />
      <SampleColumn
        align="right"
        name={t('intro.samplePrice')}
        cells={[formatRoundedMoney(46_200), EMPTY_CELL, EMPTY_CELL]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
    borderRadius: RADII.hero,
    boxShadow: SHADOWS.hero,
  },
  column: {flexGrow: 1},
  cell: {paddingVertical: SPACING.gap},
});
