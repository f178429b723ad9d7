import {Divider} from '@components/atoms/Divider';
import {Text} from '@components/atoms/Text';
import {useFormatter} from '@i18n/FormatterContext';
import {useAppSelector} from '@store/hooks';
import {selectToday} from '@store/householdSelectors';
import {RADII, SHADOWS, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {Fragment, type ComponentProps, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

interface SampleRowProps extends ComponentProps<typeof Text> {
  cells: string[];
}

function SampleRow({cells, ...textProps}: SampleRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          {...textProps}
          isTabular
          align={index > 0 ? 'right' : undefined}
          maxFontSizeMultiplier={1}
          style={index > 0 ? styles.cell : styles.dateCell}>
          {cell}
        </Text>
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
  const header = [
    t('columns.date'),
    t('intro.sampleBought'),
    t('intro.sampleBurned'),
    t('intro.samplePrice'),
  ];
  const rows = [
    [formatNumber(66), '', formatRoundedMoney(46_200)],
    ['', formatNumber(2), ''],
    ['', formatNumber(3.5), ''],
  ];
  return (
    <View aria-hidden style={[styles.card, {backgroundColor: colors.hero}]}>
      <SampleRow cells={header} variant="footnote" color="accent" />
      {rows.map((cells, index) => (
        <Fragment key={index}>
          <Divider color="heroOverlay" />
          <SampleRow
            cells={[formatDayWithYear(today - rows.length + index), ...cells]}
            variant="label"
            color="onHero"
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small,
    borderRadius: RADII.hero,
    boxShadow: SHADOWS.hero,
  },
  row: {flexDirection: 'row', paddingVertical: SPACING.gap},
  dateCell: {flex: 1.75},
  cell: {flex: 1},
});
