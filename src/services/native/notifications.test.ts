import {Linking, Platform} from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import {createNotifications} from './notifications';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

const REMINDER = {
  id: 'restock',
  time: Date.UTC(2030, 0, 15, 9),
  title: 'Time to order',
  body: 'Your pellets run out in 14 days.',
  channelName: 'Reminders',
};

const notifications = createNotifications();

function setAuthorizationStatus(status) {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });
}

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('maps status %s to permission %s', async (status, expected) => {
  setAuthorizationStatus(status);

  expect(await notifications.hasPermission()).toBe(expected);
});

test('has no permission when the user blocked the channel', async () => {
  notifee.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await notifications.hasPermission()).toBe(false);
});

test('reports a refused permission request', async () => {
  setAuthorizationStatus('DENIED');

  expect(await notifications.requestPermission()).toBe(false);
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

test('schedules an inexact alarm at the given time', async () => {
  await notifications.schedule(REMINDER);

  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: REMINDER.time,
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

test('posts to the named channel with the monochrome icon', async () => {
  await notifications.schedule(REMINDER);

  const [channel] = notifee.createChannel.mock.lastCall;
  const [notification] = notifee.createTriggerNotification.mock.lastCall;
  expect(channel.name).toBe('Reminders');
  expect(notification).toMatchObject({
    id: REMINDER.id,
    title: REMINDER.title,
    body: REMINDER.body,
    android: {channelId: channel.id, smallIcon: 'ic_notification'},
  });
});

test('cancels a pending or displayed notification by id', async () => {
  await notifications.cancel('restock');

  expect(notifee.cancelNotification).toHaveBeenCalledWith('restock');
});

test("opens the app's settings on iOS", async () => {
  await notifications.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('opens the notification settings on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await notifications.openSystemSettings();
  platform.restore();

  expect(notifee.openNotificationSettings).toHaveBeenCalledTimes(1);
});
