import type {BrowserContext, Page, Route} from '@playwright/test';
import type {PhoneSeed} from '@dev/testing/seedPhone';

/** Those of a phone with a notch and a home indicator. */
const SAFE_AREA_INSETS = {top: 47, bottom: 34};
/** Phones this short have a status bar and a hardware button instead. */
const SHORT_PHONE = {maxHeight: 700, insets: {top: 20, bottom: 0}};

async function waitForLaunch(page: Page): Promise<void> {
  await page.waitForFunction(
    () => window.previewServices?.splashScreen.isVisible === false,
  );
}

async function applySafeAreaInsets(page: Page): Promise<void> {
  const isShort = Number(page.viewportSize()?.height) <= SHORT_PHONE.maxHeight;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: isShort ? SHORT_PHONE.insets : SAFE_AREA_INSETS,
  });
}

/** Opens the app in `context`, signed out unless `seed` is given. */
export async function launchApp(
  context: BrowserContext,
  url: URL,
  seed?: PhoneSeed,
): Promise<Page> {
  const page = await context.newPage();
  await applySafeAreaInsets(page);
  if (seed) {
    url.searchParams.set('seed', 'test');
    await page.route('**/seeds/test', route => route.fulfill({json: seed}), {
      times: 1,
    });
  }
  await page.goto(url.href);
  await waitForLaunch(page);
  return page;
}

/** Works offline too. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await waitForLaunch(page);
}

/** On a phone the app's own files need no network, so they bypass the simulated outage. */
async function routeWhileOffline(route: Route): Promise<void> {
  if (new URL(route.request().url()).pathname.startsWith('/api/')) {
    await route.abort('internetdisconnected');
  } else {
    await route.fulfill({response: await route.fetch()});
  }
}

export async function goOffline(page: Page): Promise<void> {
  await page.context().route('**', routeWhileOffline);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().unroute('**', routeWhileOffline);
  await page.context().setOffline(false);
}
