import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {OptionSheet} from '@components/organisms/OptionSheet';
import {useOverlay} from '@components/organisms/useOverlay';
import type {BurnSource} from '@domain/quickBurn';
import {useFormatter} from '@i18n/FormatterContext';
import {RADII, SIZES, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useQuickBurn} from '../useQuickBurn';

function getSourceLabel(source: BurnSource, sources: BurnSource[]): string {
  const hasSeveralTypes = sources.some(
    other => other !== source && other.location === source.location,
  );
  return hasSeveralTypes
    ? `${source.location.name} · ${source.bagType.name}`
    : source.location.name;
}

export function QuickBurnCard(): ReactElement | null {
  const {t} = useTranslation('stock');
  const {colors} = useTheme();
  const formatter = useFormatter();
  const picker = useOverlay();
  const {sources, source, lastBurnText, selectSource, burnBag} = useQuickBurn();
  if (!source) {
    return null;
  }
  const sourceLabel = getSourceLabel(source, sources);

  return (
    <Card style={styles.card}>
      <View style={styles.controls}>
        <Button
          variant="consumption"
          icon="fire"
          label={t('quickBurn.button')}
          onPress={burnBag}
          style={styles.button}
        />
        <Touchable
          aria-label={t('quickBurn.sourceLabel', {source: sourceLabel})}
          onPress={picker.open}
          style={[styles.picker, {backgroundColor: colors.background}]}>
          <Text variant="label" style={styles.pickerLabel}>
            {sourceLabel}
          </Text>
          <Icon name="chevron-down" size={20} />
        </Touchable>
      </View>
      <Text variant="caption" color="secondaryText" style={styles.caption}>
        {lastBurnText}
      </Text>
      <OptionSheet
        {...picker.props}
        title={t('quickBurn.sourceTitle')}
        options={sources.map(option => ({
          value: option,
          label: getSourceLabel(option, sources),
          description: formatter.formatBags(option.bagsInStock),
        }))}
        value={source}
        onChange={selectSource}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.small, padding: SPACING.gap},
  controls: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small},
  // Takes nearly all spare width on a shared line.
  button: {flexGrow: 100, maxWidth: '100%'},
  picker: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.small,
    paddingLeft: 14,
    paddingRight: SPACING.small,
    borderRadius: RADII.button,
  },
  pickerLabel: {flexShrink: 1},
  caption: {paddingHorizontal: SPACING.tiny},
});
