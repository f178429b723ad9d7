import {Divider} from '@components/atoms/Divider';
import {Text} from '@components/atoms/Text';
import {createMonth, getFirstDay} from '@domain/calendar';
import {useFormatter} from '@i18n/FormatterContext';
import {RADII, SHADOWS, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {Fragment, type ComponentProps, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

const FIRST_DAY = getFirstDay(createMonth(2000, 10));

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
          style={styles.cell}>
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
  const {formatDay, formatNumber, formatRoundedMoney} = useFormatter();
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
            cells={[
              formatDay(FIRST_DAY + 7 * index, FIRST_DAY, 'dayMonth'),
              ...cells,
            ]}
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
  cell: {flex: 1},
});
