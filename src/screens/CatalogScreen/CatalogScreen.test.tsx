import {screen} from '@testing-library/react-native';
import {pressButton} from '@dev/testing/entryActions';
import {loadHousehold} from '@dev/testing/loadHousehold';
import {buildPurchase, CELLAR, GARAGE} from '@dev/testing/recordBuilders';
import {renderApp} from '@dev/testing/renderApp';
import {openSettings} from '@dev/testing/settingsSteps';

test('a bag type shows its weight and its stock', async () => {
  await renderApp({records: [buildPurchase('2027-01-04', {bags: 66})]});

  await openSettings('Bag types, 1');

  expect(
    screen.getByRole('button', {name: 'Standard, 15 kg · 66 bags in stock'}),
  ).toBeVisible();
});

test('an archived location can be restored from the list', async () => {
  const services = await renderApp({
    records: [GARAGE, {...CELLAR, archived: true}],
  });

  await openSettings('Locations, 1');
  await pressButton('Restore Cellar');

  expect((await loadHousehold(services)).locations).toMatchObject([
    {archived: false},
    {archived: false},
  ]);
  expect(screen.queryByText('Archived')).toBeNull();
});

test('says what to do when other phones have archived every location', async () => {
  await renderApp({records: [{...GARAGE, archived: true}]});

  await openSettings('Locations, 0');

  expect(screen.getByText(/^Restore or add a location/)).toBeVisible();
});
