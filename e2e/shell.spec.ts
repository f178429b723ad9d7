import {expect} from '@playwright/test';
import {buildProfile} from '@dev/testing/recordBuilders';
import {test} from './support/fixtures';
import {goOffline, restartApp} from './support/phone';

test('a signed-in user opens straight to Stock with no network', async ({
  openApp,
}) => {
  const page = await openApp();
  await goOffline(page);

  await restartApp(page);

  await expect(
    page.getByRole('tab', {name: 'Stock', selected: true}),
  ).toBeVisible();
});

test("the language is the profile's, not the phone's", async ({openApp}) => {
  const page = await openApp([buildProfile({locale: 'fr'})], {locale: 'de-DE'});

  await expect(page.getByRole('tab', {name: 'Statistiques'})).toBeVisible();
});
