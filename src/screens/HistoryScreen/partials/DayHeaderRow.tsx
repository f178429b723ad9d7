import {Text} from '@components/atoms/Text';
import type {DayHeader} from '@domain/history';
import {useFormatter} from '@i18n/FormatterContext';
import {useAppSelector} from '@store/hooks';
import {selectToday} from '@store/householdSelectors';
import {SPACING} from '@theme/metrics';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

export const DayHeaderRow = memo(function DayHeaderRow({
  day,
  burnedGrams,
}: Omit<DayHeader, 'kind'>): ReactElement {
  const {t} = useTranslation('history');
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  return (
    <View accessible role="heading" style={styles.header}>
      <Text variant="label">{formatter.formatRelativeDay(day, today)}</Text>
      {burnedGrams > 0 && (
        <Text variant="caption" color="secondaryText" isTabular>
          {t('day.burned', {weight: formatter.formatWeight(burnedGrams)})}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    paddingHorizontal: SPACING.tiny,
    paddingTop: SPACING.gap + 2,
    paddingBottom: SPACING.small - 2,
  },
});
