import type { Locator, Page } from '@playwright/test';

const HOLD_DURATION_MS = 600;

/** Presses `source`, holds until the drag starts, and moves to `targetY` without releasing. */
export async function holdAndMove(page: Page, source: Locator, targetY: number) {
  // react-native-sortables ignores touches until it has measured and positioned its items.
  await source
    .locator('xpath=ancestor::*[contains(@style, "position: absolute")]')
    .first()
    .waitFor();
  await source.hover();
  const box = (await source.boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
  await page.mouse.move(box.x + box.width / 2, targetY, { steps: 25 });
}
