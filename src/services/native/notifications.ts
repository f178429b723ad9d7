import {Linking, Platform} from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import type {Notifications} from '../services';

const ANDROID_CHANNEL_ID = 'reminders';
const ANDROID_ICON = {smallIcon: 'ic_notification', color: '#EC6F14'};

async function hasPermission(): Promise<boolean> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(ANDROID_CHANNEL_ID))
  );
}

export function createNotifications(): Notifications {
  // The library requires a handler. A tap only has to open the app.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    hasPermission,

    async requestPermission() {
      await notifee.requestPermission({badge: false, carPlay: false});
      return hasPermission();
    },

    // openNotificationSettings does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),

    async schedule({id, time, title, body, channelName}) {
      // Creating an existing channel renames it, so it follows the language.
      await notifee.createChannel({
        id: ANDROID_CHANNEL_ID,
        name: channelName,
        sound: 'default',
      });
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          android: {channelId: ANDROID_CHANNEL_ID, ...ANDROID_ICON},
          ios: {sound: 'default'},
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: time,
          // An inexact alarm needs no permission and still fires in Doze.
          alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        },
      );
    },

    cancel: id => notifee.cancelNotification(id),
  };
}
