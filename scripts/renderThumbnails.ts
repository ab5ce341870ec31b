// Renders the template picker's thumbnails from the pages of a running server.
// Usage: npm run generate:thumbnails [-- template-id ...]
import { writeFileSync } from 'node:fs';

import { chromium, type Page } from '@playwright/test';

import { LAUNCH_OPTIONS } from './chromium';
import { getPreviewUrl, listCategories, listTemplateIds } from './templatePreviews';

const OUTPUT_DIRECTORY = 'server/larkline/static/thumbnails';
const THUMBNAIL_WIDTH = 585;
const ASPECT_RATIO = 390 / 440;
const WEBP_QUALITY = 72;
const MIN_VIEWPORT_WIDTH = 390;
const MAX_VIEWPORT_WIDTH = 500;
const VIEWPORT_WIDTH_STEP = 5;
const VIEWPORT_HEIGHT = 844;
const MIN_BOTTOM_MARGIN = 8;

function isContentClipped(page: Page, clipHeight: number): Promise<boolean> {
  return page
    .locator('h1, h2, p, li, .button, .field')
    .evaluateAll(
      (elements, { edge, margin }) =>
        elements
          .map((element) => element.getBoundingClientRect())
          .some(({ top, bottom }) => top < edge && bottom + margin > edge),
      { edge: clipHeight, margin: MIN_BOTTOM_MARGIN },
    );
}

/** Widens the viewport until the bottom edge crosses no text or control, and returns the width. */
async function fitViewportWidth(page: Page): Promise<number> {
  for (let width = MIN_VIEWPORT_WIDTH; ; width += VIEWPORT_WIDTH_STEP) {
    await page.setViewportSize({ width, height: VIEWPORT_HEIGHT });
    if (width >= MAX_VIEWPORT_WIDTH || !(await isContentClipped(page, width / ASPECT_RATIO))) {
      return width;
    }
  }
}

async function main(): Promise<void> {
  const requestedIds = process.argv.slice(2);
  const templateIds =
    requestedIds.length > 0 ? requestedIds : listCategories().flatMap(listTemplateIds);
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const page = await browser.newPage();
  const devTools = await page.context().newCDPSession(page);
  for (const templateId of templateIds) {
    const response = await page.goto(getPreviewUrl(templateId));
    if (!response?.ok()) {
      throw new Error(`Preview of templateId=${templateId} returned status=${response?.status()}`);
    }
    await page.evaluate('document.fonts.ready');
    const width = await fitViewportWidth(page);
    const { data } = await devTools.send('Page.captureScreenshot', {
      format: 'webp',
      quality: WEBP_QUALITY,
      clip: { x: 0, y: 0, width, height: width / ASPECT_RATIO, scale: THUMBNAIL_WIDTH / width },
    });
    writeFileSync(`${OUTPUT_DIRECTORY}/${templateId}.webp`, data, 'base64');
  }
  await browser.close();
}

void main();
