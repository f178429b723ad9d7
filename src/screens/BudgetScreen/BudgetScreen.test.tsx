import {screen} from '@testing-library/react-native';
import {pressButton, typeText} from '@dev/testing/entryActions';
import {loadHousehold} from '@dev/testing/loadHousehold';
import {buildProfile, buildPurchase} from '@dev/testing/recordBuilders';
import {renderApp} from '@dev/testing/renderApp';
import {openSettings} from '@dev/testing/settingsSteps';

test('saves a budget with grouped digits and a decimal comma', async () => {
  await renderApp();
  await openSettings('Annual budget, Not set');

  await typeText('Amount', '1 200,50');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', {name: 'Annual budget, €1,200.50'}),
  ).toBeVisible();
});

test('previews what is left of the typed budget, and its monthly share', async () => {
  await renderApp({records: [buildPurchase('2026-08-01', {totalPrice: 400})]});
  await openSettings(/^Annual budget/);

  await typeText('Amount', '1400');

  expect(screen.getByTestId('budget-preview')).toHaveTextContent(
    /Spent€400Left€1,000Per heating month€200/,
  );
});

test('refuses a budget of zero', async () => {
  await renderApp();
  await openSettings(/^Annual budget/);

  await typeText('Amount', '0');
  await pressButton('Save');

  expect(await screen.findByText('Enter 0.01 or more')).toBeVisible();
});

test('Undo brings a removed budget back', async () => {
  const services = await renderApp({
    records: [buildProfile({annualBudget: 1000})],
  });
  await openSettings('Annual budget, €1,000', 'Remove budget');
  expect((await loadHousehold(services)).profile?.annualBudget).toBeNull();

  await pressButton('Undo');

  expect((await loadHousehold(services)).profile?.annualBudget).toBe(1000);
});
