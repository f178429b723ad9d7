import type {ReminderLeadDays} from '@domain/forecast/reminder';
import {useServices} from '@services/ServicesContext';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {selectLocalSettings} from '@store/householdSelectors';
import {updateLocalSettings} from '@store/storageThunks';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

interface ReminderSetting {
  leadDays: ReminderLeadDays | null;
  /** Null unless a notification is still to fire. */
  nextTime: number | null;
  /** True if the reminder is on and the system does not allow notifications. */
  isBlocked: boolean;
  changeLeadDays: (leadDays: ReminderLeadDays | null) => Promise<void>;
}

export function useReminderSetting(): ReminderSetting {
  const {clock, notifications} = useServices();
  const dispatch = useAppDispatch();
  const {reminderLeadDays, reminder} = useAppSelector(selectLocalSettings);
  const [hasPermission, setHasPermission] = useState(true);

  // The permission can change in the system's settings while the app is in the background.
  useEffect(() => {
    function checkPermission(): void {
      notifications.hasPermission().then(setHasPermission, console.warn);
    }
    checkPermission();
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [notifications]);

  async function changeLeadDays(
    leadDays: ReminderLeadDays | null,
  ): Promise<void> {
    if (leadDays) {
      setHasPermission(
        await notifications.requestPermission().catch(() => false),
      );
    }
    await dispatch(updateLocalSettings({reminderLeadDays: leadDays}));
  }

  return {
    leadDays: reminderLeadDays,
    nextTime:
      reminder && reminder.time > clock.getTime() ? reminder.time : null,
    isBlocked: reminderLeadDays !== null && !hasPermission,
    changeLeadDays,
  };
}
