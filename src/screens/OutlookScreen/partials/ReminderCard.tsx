import {Text} from '@components/atoms/Text';
import {ListCard} from '@components/molecules/ListCard';
import {Notice} from '@components/molecules/Notice';
import {PickerRow} from '@components/organisms/PickerRow';
import {getLocalDay} from '@domain/calendar';
import {REMINDER_LEAD_DAYS} from '@domain/forecast/reminder';
import {useFormatter} from '@i18n/FormatterContext';
import {useServices} from '@services/ServicesContext';
import {useAppSelector} from '@store/hooks';
import {selectToday} from '@store/householdSelectors';
import {SPACING} from '@theme/metrics';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useReminderSetting} from '../useReminderSetting';

export function ReminderCard(): ReactElement {
  const {t} = useTranslation('forecast');
  const formatter = useFormatter();
  const {notifications} = useServices();
  const today = useAppSelector(selectToday);
  const {leadDays, nextTime, isBlocked, changeLeadDays} = useReminderSetting();
  const options = REMINDER_LEAD_DAYS.map(dayCount => ({
    value: dayCount,
    label: t('reminder.daysBefore', {days: formatter.formatDayCount(dayCount)}),
  }));

  return (
    <>
      <ListCard>
        <PickerRow
          icon="bell-outline"
          label={t('reminder.label')}
          options={[{value: null, label: t('reminder.off')}, ...options]}
          value={leadDays}
          onChange={changeLeadDays}
        />
      </ListCard>
      {isBlocked && (
        <Notice
          isAlert
          tone="warning"
          icon="bell-off-outline"
          message={t('reminder.refused')}
          action={{
            label: t('reminder.openSettings'),
            onPress: () => notifications.openSystemSettings(),
          }}
        />
      )}
      {nextTime !== null && !isBlocked && (
        <Text variant="caption" color="secondaryText" style={styles.caption}>
          {t('reminder.scheduled', {
            day: formatter.formatRelativeDay(getLocalDay(nextTime), today),
          })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: {marginTop: -SPACING.tiny, paddingHorizontal: SPACING.tiny},
});
