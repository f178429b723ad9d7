import {Icon} from '@components/atoms/Icon';
import {SectionTitle} from '@components/atoms/SectionTitle';
import {Text} from '@components/atoms/Text';
import type {ForecastBasis} from '@domain/forecast/baseRate';
import {useFormatter} from '@i18n/FormatterContext';
import {SPACING} from '@theme/metrics';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {mapBasisLines} from '../mappers';

export function BasisList({basis}: {basis: ForecastBasis}): ReactElement {
  const {t} = useTranslation('forecast');
  const formatter = useFormatter();
  return (
    <>
      <SectionTitle variant="overline" title={t('basis.title')} />
      <View style={styles.list}>
        {mapBasisLines(basis, t, formatter).map(line => (
          <View key={line} style={styles.line}>
            <Icon name="check" size={16} color="secondaryText" />
            <Text
              variant="label"
              weight="regular"
              color="secondaryText"
              style={styles.text}>
              {line}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.tiny, paddingHorizontal: SPACING.tiny},
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACING.small},
  text: {flex: 1},
});
