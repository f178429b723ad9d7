import {screen} from '@testing-library/react-native';
import {pressButton, selectRadio, typeText} from '@dev/testing/entryActions';
import {loadHousehold} from '@dev/testing/loadHousehold';
import {
  buildBagType,
  buildProfile,
  buildPurchase,
} from '@dev/testing/recordBuilders';
import {renderApp} from '@dev/testing/renderApp';
import {openSettings} from '@dev/testing/settingsSteps';

async function saveAndLoadBagTypes(services) {
  await pressButton('Save');
  await screen.findByText(/saved$/);
  return (await loadHousehold(services)).bagTypes;
}

async function changeWeightWithStock() {
  const services = await renderApp({
    records: [buildPurchase('2027-01-04', {bags: 12})],
  });
  await openSettings(/^Bag types/, /^Standard/);
  await selectRadio('10 kg');
  await pressButton('Save');
  return services;
}

test('the 40 lb preset is converted to kilograms', async () => {
  const services = await renderApp();
  await openSettings(/^Bag types/, 'Add bag type');

  await typeText('Name', 'Import');
  await selectRadio('40 lb');

  expect((await saveAndLoadBagTypes(services))[1]).toMatchObject({
    name: 'Import',
    weightKg: 18.144,
  });
});

test.each([0.5, 15, 100])(
  'renaming in pounds leaves %d kg unchanged',
  async weightKg => {
    const services = await renderApp({
      records: [buildProfile({weightUnit: 'lb'}), buildBagType({weightKg})],
    });
    await openSettings(/^Bag types/, /^Standard/);

    await typeText('Name', 'Renamed');

    expect(await saveAndLoadBagTypes(services)).toMatchObject([
      {name: 'Renamed', weightKg},
    ]);
  },
);

test('without stock, a new weight is saved at once', async () => {
  const services = await renderApp();
  await openSettings(/^Bag types/, /^Standard/);

  await typeText('Weight of one bag', '12,5');

  expect(await saveAndLoadBagTypes(services)).toMatchObject([{weightKg: 12.5}]);
});

test('with stock, a new weight can become a new bag type', async () => {
  const services = await changeWeightWithStock();

  await pressButton('Create new bag type');
  await screen.findByRole('heading', {name: 'New bag type'});

  expect(await saveAndLoadBagTypes(services)).toMatchObject([
    {name: 'Standard', weightKg: 15},
    {name: 'Standard 10 kg', weightKg: 10},
  ]);
});

test('with stock, the weight can be changed anyway, and entries keep theirs', async () => {
  const services = await changeWeightWithStock();

  await pressButton('Change weight anyway');
  await screen.findByText('“Standard” saved');

  expect(await loadHousehold(services)).toMatchObject({
    bagTypes: [{weightKg: 10}],
    entries: [{weightKgPerBag: 15}],
  });
});
