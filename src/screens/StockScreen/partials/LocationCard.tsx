import {Badge} from '@components/atoms/Badge';
import {Card} from '@components/atoms/Card';
import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {useOverlay} from '@components/organisms/useOverlay';
import type {LocationStock} from '@domain/locationStock';
import {useFormatter} from '@i18n/FormatterContext';
import {AddEntrySheet} from '@screens/shared/AddEntrySheet';
import {SPACING} from '@theme/metrics';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {mapLocationTexts} from '../locationMappers';

/** Two cards share a line on a 320-point screen at normal text size. */
const MIN_CARD_WIDTH = 136;

export function LocationCard({stock}: {stock: LocationStock}): ReactElement {
  const {t} = useTranslation(['stock', 'entries']);
  const formatter = useFormatter();
  const {fontScale} = useWindowDimensions();
  const menu = useOverlay();
  const {location, bags} = stock;
  const texts = mapLocationTexts(stock, t, formatter);

  return (
    <>
      <Card
        aria-label={texts.spokenLabel}
        onPress={menu.open}
        style={[styles.card, {flexBasis: MIN_CARD_WIDTH * fontScale}]}>
        <View style={styles.header}>
          <Icon name="warehouse" size={18} color="secondaryText" />
          <Text variant="label" style={styles.name}>
            {location.name}
          </Text>
        </View>
        {bags < 0 ? (
          <Text variant="row" color="dangerText">
            {texts.bags}
          </Text>
        ) : (
          <Text variant="figure">
            {formatter.formatNumber(bags)}{' '}
            <Text variant="label" style={styles.unit}>
              {formatter.formatBagUnit(bags)}
            </Text>
          </Text>
        )}
        <Text variant="caption" color="secondaryText">
          {texts.weight}
        </Text>
        {texts.breakdown.map(({id, text, isNegative}) => (
          <Text
            key={id}
            variant="caption"
            color={isNegative ? 'dangerText' : 'text'}>
            {text}
          </Text>
        ))}
        {location.archived && (
          <View style={styles.badge}>
            <Badge label={t('locations.archived')} icon="archive-outline" />
          </View>
        )}
      </Card>
      <AddEntrySheet
        overlay={menu}
        title={location.name}
        locationId={location.id}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, flexShrink: 1, gap: 2},
  header: {flexDirection: 'row', alignItems: 'center', gap: 6},
  name: {flex: 1},
  // Android applies a nested span's line height to the whole line.
  unit: {lineHeight: undefined},
  badge: {alignItems: 'flex-start', marginTop: SPACING.tiny},
});
