import {FakeNotifications} from '@dev/fakes/FakeNotifications';
import {
  buildDailyConsumptions,
  buildProfile,
  buildPurchase,
} from '@dev/testing/recordBuilders';
import {renderApp} from '@dev/testing/renderApp';
import {act, fireEvent, screen} from '@testing-library/react-native';

/** One bag a day for four weeks with 10 left. The forecast needs 25 more, or 175.00. */
const MARCH = {
  now: '2027-03-01T12:00',
  records: [
    buildPurchase('2027-01-20', {bags: 38}),
    ...buildDailyConsumptions('2027-03-01', 28),
  ],
};

async function press(role, name) {
  await act(async () => fireEvent.press(screen.getByRole(role, {name})));
}

async function openOutlook(options = MARCH) {
  const services = await renderApp(options);
  await press('button', 'Outlook');
  return services;
}

async function turnReminderOn(options = MARCH) {
  const services = await openOutlook(options);
  await press('button', /^Remind me/);
  await press('radio', '7 days before');
  return services;
}

test('with too little data, says what is needed', async () => {
  await openOutlook({records: [buildPurchase('2027-01-04')]});
  expect(screen.getByText('Too early for an outlook')).toBeOnTheScreen();
});

test('compares likely spending with the budget', async () => {
  await openOutlook({
    ...MARCH,
    records: [buildProfile({annualBudget: 400}), ...MARCH.records],
  });
  expect(
    screen.getByText('Likely €41 over your €400 budget'),
  ).toBeOnTheScreen();
});

test('opens a purchase prefilled with the bags to buy', async () => {
  await openOutlook();
  await press('button', 'Add purchase');
  expect(screen.getByDisplayValue('25')).toBeOnTheScreen();
});

describe('reminder', () => {
  test('asks for no permission before it is turned on', async () => {
    const {notifications} = await openOutlook();
    expect(notifications.permissionRequestCount).toBe(0);
  });

  test('is scheduled the lead time before the earlier run-out date', async () => {
    const {notifications} = await turnReminderOn();
    expect(notifications.scheduled).toMatchObject([
      {
        time: Date.parse('2027-03-04T09:00'),
        body: expect.stringContaining('11'),
      },
    ]);
  });

  test('moves when a bag is burned', async () => {
    const {notifications} = await turnReminderOn();
    await press('button', 'Back');
    await press('button', '−1 bag burned');
    expect(notifications.scheduled).toMatchObject([
      {time: Date.parse('2027-03-02T09:00')},
    ]);
  });

  test('is cancelled when it is turned off', async () => {
    const {notifications} = await turnReminderOn();
    await press('button', /^Remind me/);
    await press('radio', 'Off');
    expect(notifications.scheduled).toEqual([]);
  });

  test('stays silent when stock outlasts the season', async () => {
    const {notifications} = await turnReminderOn({
      ...MARCH,
      records: [...MARCH.records, buildPurchase('2027-03-01', {bags: 66})],
    });
    expect(notifications.scheduled).toEqual([]);
  });

  test('after a refused permission, leads to the system settings', async () => {
    const notifications = new FakeNotifications();
    notifications.grantsPermission = false;
    await turnReminderOn({...MARCH, services: {notifications}});
    await press('button', 'Open settings');
    expect(notifications.settingsOpenCount).toBe(1);
  });
});
