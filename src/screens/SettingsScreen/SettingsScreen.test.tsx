import {screen} from '@testing-library/react-native';
import {pressButton, selectRadio, typeText} from '@dev/testing/entryActions';
import {renderApp} from '@dev/testing/renderApp';
import {openSettings} from '@dev/testing/settingsSteps';
import {version} from '../../../package.json';

beforeEach(() => renderApp());

test('shows the email address and the version', async () => {
  await openSettings();

  expect(screen.getByText('home@example.com')).toBeVisible();
  expect(screen.getByText(`Pelletry ${version}`)).toBeVisible();
});

test.each([
  [/^Export/, 'Export'],
  [/^Import/, 'Import CSV'],
  ['Privacy', 'Privacy'],
  ['Sign out', /^Sign out/],
  ['Delete account', 'Delete account'],
])('the row %s opens %s', async (rowName, heading) => {
  await openSettings(rowName);

  expect(await screen.findByRole('heading', {name: heading})).toBeVisible();
});

test('a language applies at once', async () => {
  await openSettings('Language, English');

  await selectRadio('Français');

  expect(
    await screen.findByRole('button', {name: 'Saison, Oct – Avr'}),
  ).toBeVisible();
});

test('pounds apply to bag weights', async () => {
  await openSettings('Weight unit, Kilograms');

  await selectRadio('Pounds');
  await pressButton(/^Bag types/);

  expect(
    screen.getByRole('button', {name: /^Standard, 33.07 lb/}),
  ).toBeVisible();
});

test('the season screen previews the months, and Save applies them', async () => {
  await openSettings('Season, Oct – Apr', 'Ends in, April');

  await selectRadio('May');
  expect(
    await screen.findByRole('img', {name: 'Season, 8 months'}),
  ).toBeVisible();
  await pressButton('Save');

  expect(
    await screen.findByRole('button', {name: 'Season, Oct – May'}),
  ).toBeVisible();
});

test('a currency can be found by name and chosen', async () => {
  await openSettings('Currency, EUR');

  await typeText('Search by name or code', 'czech');
  await selectRadio('Czech koruna, CZK');

  expect(
    await screen.findByRole('button', {name: 'Currency, CZK'}),
  ).toBeVisible();
});

test('a currency search without a match says what to try', async () => {
  await openSettings('Currency, EUR');

  await typeText('Search by name or code', 'zzz');

  expect(await screen.findByText('No currency found')).toBeVisible();
});
