import {getLocalDay} from '@domain/calendar';
import {REMINDER_ID} from '@domain/forecast/reminder';
import {useFormatter} from '@i18n/FormatterContext';
import {useServices} from '@services/ServicesContext';
import {selectShortage} from '@store/forecastSelectors';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {replanReminder} from '@store/reminderThunks';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

/** Keeps the system's low-stock notification in line with the entries. It renders nothing. */
export function ReminderScheduler(): null {
  const {t} = useTranslation('forecast');
  const formatter = useFormatter();
  const {clock, notifications} = useServices();
  const dispatch = useAppDispatch();
  const leadDays = useAppSelector(
    state => state.storage.settings.reminderLeadDays,
  );
  const shortage = useAppSelector(state => leadDays && selectShortage(state));
  const reminder = useAppSelector(state => state.storage.settings.reminder);

  useEffect(() => {
    dispatch(replanReminder());
  }, [dispatch, leadDays, shortage]);

  // A rejected call is repeated at the next change or launch.
  useEffect(() => {
    if (!reminder) {
      notifications.cancel(REMINDER_ID).catch(console.warn);
    } else if (reminder.time > clock.getTime()) {
      const day = formatter.formatDay(
        reminder.runOutDay,
        getLocalDay(reminder.time),
        'long',
      );
      notifications
        .schedule({
          id: REMINDER_ID,
          time: reminder.time,
          title: t('notification.title'),
          body: t('notification.body', {day}),
          channelName: t('notification.channel'),
        })
        .catch(console.warn);
    }
  }, [clock, formatter, notifications, reminder, t]);

  return null;
}
