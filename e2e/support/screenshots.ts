import { expect, type Page } from '@playwright/test';

import { API_URL } from './environment';

const OUTPUT_DIRECTORY = 'screenshots';
const PHONE_VIEWPORT = { width: Number(process.env.SCREENSHOT_WIDTH ?? 390), height: 844 };
const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
const PHONE_INSETS = { top: 47, bottom: 24 };
// Reanimated runs in JavaScript here, so Playwright cannot wait for its animations.
const ANIMATION_DURATION_MS = 500;

/** Saves the app's current screen as `<name>.light.png` and `<name>.dark.png`. */
export async function captureScreen(page: Page, name: string, { isLoading = false } = {}) {
  await page.setViewportSize(PHONE_VIEWPORT);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true }).first()).toBeVisible(
    { visible: isLoading },
  );
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}.png` });
  }
}

/** Saves a whole public page or email as `<name>.desktop.png` and `<name>.phone.png`. */
export async function capturePublicPage(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  for (const [suffix, viewport] of Object.entries({
    desktop: DESKTOP_VIEWPORT,
    phone: PHONE_VIEWPORT,
  })) {
    await page.setViewportSize(viewport);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${suffix}.png`, fullPage: true });
  }
}

/** Answers API requests for `path` with status 500, to show an error state. */
export function failRequests(page: Page, path: string) {
  return page.route(matchApiPath(path), (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

/** Leaves API requests for `path` unanswered, to show a loading state. */
export function stallRequests(page: Page, path: string) {
  return page.route(matchApiPath(path), () => {});
}

function matchApiPath(path: string) {
  return (url: URL) => url.origin === API_URL && url.pathname === path;
}
