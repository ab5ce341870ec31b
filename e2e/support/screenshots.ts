import { expect, type Page } from '@playwright/test';

import { listSeriousViolations } from './accessibility';
import { API_URL } from './environment';

const OUTPUT_DIRECTORY = 'screenshots';
const VIEWPORT_HEIGHT = 844;
// Each list ends with the value that the test continues in.
const PHONE_WIDTHS = [320, 390];
const PUBLIC_PAGE_WIDTHS = [1280, ...PHONE_WIDTHS];
const COLOR_SCHEMES = ['dark', 'light'] as const;
const PHONE_INSETS = { top: 47, bottom: 24 };
// Reanimated runs in JavaScript here, so Playwright cannot wait for its animations.
const ANIMATION_DURATION_MS = 500;
// The browser preview has no system text size. On a phone, that setting does not scale icons.
const LARGE_TEXT_CSS = '[dir="auto"]:not(input, textarea, [style*="ionicons"]) { zoom: 1.3 }';

/** Call it before the app loads: an open sheet does not follow a change of the insets. */
export async function emulatePhoneInsets(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
}

/**
 * Saves the app's current screen as `<name>.<width>.<colorScheme>.png`, and at 130% text size as
 * `<name>.large-text.png`. A serious axe violation fails the test.
 */
export async function captureScreen(page: Page, name: string, { isLoading = false } = {}) {
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true }).first()).toBeVisible(
    { visible: isLoading },
  );
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const width of PHONE_WIDTHS) {
      await page.setViewportSize({ width, height: VIEWPORT_HEIGHT });
      await saveScreenshot(page, `${name}.${width}.${colorScheme}`);
    }
    expect.soft(await listSeriousViolations(page), `${name}.${colorScheme}`).toEqual([]);
  }
  const largeTextStyle = await page.addStyleTag({ content: LARGE_TEXT_CSS });
  await saveScreenshot(page, `${name}.large-text`);
  await largeTextStyle.evaluate((element: Element) => element.remove());
}

/** Saves a whole public page or email as `<name>.<width>.png`. A serious axe violation fails the test. */
export async function capturePublicPage(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  for (const width of PUBLIC_PAGE_WIDTHS) {
    await page.setViewportSize({ width, height: VIEWPORT_HEIGHT });
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${width}.png`, fullPage: true });
  }
  expect.soft(await listSeriousViolations(page), name).toEqual([]);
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

async function saveScreenshot(page: Page, fileName: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
}

function matchApiPath(path: string) {
  return (url: URL) => url.origin === API_URL && url.pathname === path;
}
