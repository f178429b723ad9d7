import {
  openEntry,
  pressButton,
  readStoredEntries,
  selectRadio,
  typeText,
} from '@dev/testing/entryActions';
import {buildAdjustment} from '@dev/testing/recordBuilders';
import {renderApp} from '@dev/testing/renderApp';
import {screen} from '@testing-library/react-native';

async function editAdjustment(bags) {
  const services = await renderApp({
    records: [buildAdjustment('2027-01-04', {bags})],
  });
  await openEntry(/^Corrected/);
  return services;
}

it('keeps the sign when the number of bags changes', async () => {
  const services = await editAdjustment(-2);
  await typeText('Bags removed', '3');
  await pressButton('Save changes');

  expect(await readStoredEntries(services)).toMatchObject([{bags: -3}]);
});

it('changes the sign', async () => {
  const services = await editAdjustment(-2);
  await selectRadio('Bags added');
  await pressButton('Save changes');

  expect(await readStoredEntries(services)).toMatchObject([{bags: 2}]);
});

it('refuses zero bags', async () => {
  await editAdjustment(40);
  await typeText('Bags added', '0');
  await pressButton('Save changes');

  expect(screen.getByText('Enter 0.5 or more')).toBeOnTheScreen();
});

it('warns when it removes more bags than there are', async () => {
  await editAdjustment(40);
  await selectRadio('Bags removed');

  expect(screen.getByText(/This takes Garage to −40 bags/)).toBeOnTheScreen();
});
