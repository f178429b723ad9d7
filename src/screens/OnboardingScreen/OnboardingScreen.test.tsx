import {screen} from '@testing-library/react-native';
import {pressButton, selectRadio, typeText} from '@dev/testing/entryActions';
import {loadHousehold} from '@dev/testing/loadHousehold';
import {buildProfile} from '@dev/testing/recordBuilders';
import {launchApp, renderApp} from '@dev/testing/renderApp';

const records = [buildProfile({onboardingDone: false})];

async function continueToStep(stepNumber: number) {
  await pressButton('Continue');
  await screen.findByText(`Step ${stepNumber} of 3`);
}

async function finishOnboarding() {
  await pressButton('Get started');
  await screen.findByRole('tab', {name: 'Stock'});
}

test('saves the answers of all three steps', async () => {
  const services = await renderApp({records});

  await typeText('Name', 'Premium');
  await typeText('Weight of one bag', '12,5');
  await continueToStep(2);
  await pressButton('Cellar');
  await continueToStep(3);
  await pressButton('Starts in, October');
  await selectRadio('September');
  await typeText('Annual budget', '1200');
  await finishOnboarding();

  expect(await loadHousehold(services)).toMatchObject({
    bagTypes: [{name: 'Premium', weightKg: 12.5}],
    locations: [{name: 'Cellar'}],
    profile: {
      onboardingDone: true,
      seasonStartMonth: 9,
      seasonEndMonth: 4,
      annualBudget: 1200,
      currency: 'EUR',
      weightUnit: 'kg',
    },
  });
});

test('skipping creates the defaults in the language of the profile', async () => {
  const services = await renderApp({
    records: [buildProfile({onboardingDone: false, locale: 'es'})],
  });

  await pressButton('Omitir');
  await pressButton('Omitir');
  await pressButton('Omitir');
  await screen.findByRole('tab', {name: 'Ajustes'});

  expect(await loadHousehold(services)).toMatchObject({
    bagTypes: [{name: 'Estándar', weightKg: 15}],
    locations: [{name: 'Almacén principal'}],
  });
});

test('the 40 lb preset makes pounds the unit', async () => {
  const services = await renderApp({records});

  await selectRadio('40 lb');
  expect(screen.getByLabelText('Weight of one bag')).toHaveDisplayValue('40');
  await continueToStep(2);
  await continueToStep(3);
  await finishOnboarding();

  expect(await loadHousehold(services)).toMatchObject({
    bagTypes: [{weightKg: 18.144}],
    profile: {weightUnit: 'lb'},
  });
});

test('the currency can be changed beside the budget', async () => {
  const services = await renderApp({records});
  await continueToStep(2);
  await continueToStep(3);

  await pressButton('Currency, EUR');
  await selectRadio('Swiss franc, CHF');
  await finishOnboarding();

  expect((await loadHousehold(services)).profile?.currency).toBe('CHF');
});

test('an invalid weight gets a message and stays on its step', async () => {
  await renderApp({records});

  await typeText('Weight of one bag', '150');
  await pressButton('Continue');

  expect(await screen.findByText('Enter 100 or less')).toBeVisible();
  expect(screen.getByText('Step 1 of 3')).toBeVisible();
});

test('going back keeps what was typed in the later step', async () => {
  await renderApp({records});
  await continueToStep(2);
  await typeText('Name', 'Barn');

  await pressButton('Back');
  await continueToStep(2);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Barn');
});

test('a restart in the middle leaves one bag type and one location', async () => {
  const services = await renderApp({records});
  await continueToStep(2);
  await continueToStep(3);

  screen.unmount();
  await launchApp(services);
  await continueToStep(2);
  await continueToStep(3);
  await finishOnboarding();

  expect(await loadHousehold(services)).toMatchObject({
    bagTypes: [{name: 'Standard'}],
    locations: [{name: 'Main storage'}],
  });
});
