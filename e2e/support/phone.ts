import {setTimeout} from 'node:timers/promises';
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
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'onLine', {
      value: !sessionStorage.getItem('offline'),
    });
  });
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

function abortRequest(route: Route): Promise<void> {
  return route.abort('internetdisconnected');
}

/** Playwright's own offline mode would also block the app's files, which a phone has installed. */
export async function goOffline(page: Page): Promise<void> {
  await page.route('**/api/**', abortRequest);
  await page.evaluate(() => {
    sessionStorage.setItem('offline', 'true');
    dispatchEvent(new Event('offline'));
  });
}

export async function goOnline(page: Page): Promise<void> {
  await page.unroute('**/api/**', abortRequest);
  await page.evaluate(() => {
    sessionStorage.removeItem('offline');
    dispatchEvent(new Event('online'));
  });
}

const POOR_CONNECTION = {
  delayMs: 50,
  cycleLength: 30,
  lostResponseIndex: 1,
  lostRequestIndex: 8,
};

/** Delays each request, and loses one request and one response in each cycle of requests. */
export async function degradeConnection(page: Page): Promise<void> {
  const {delayMs, cycleLength, lostResponseIndex, lostRequestIndex} =
    POOR_CONNECTION;
  let requestCount = 0;
  await page.route('**/api/**', async route => {
    const index = requestCount++ % cycleLength;
    await setTimeout(delayMs);
    if (index === lostResponseIndex) {
      await route.fetch();
    }
    const isLost = index === lostResponseIndex || index === lostRequestIndex;
    await (isLost ? abortRequest(route) : route.continue());
  });
}

export function restoreConnection(page: Page): Promise<void> {
  return page.unrouteAll({behavior: 'wait'});
}

/** Restarts the app on the evening of `isoDate`. */
export async function restartOnDate(
  page: Page,
  isoDate: string,
): Promise<void> {
  await page.clock.setSystemTime(new Date(`${isoDate}T18:00`));
  await restartApp(page);
}
