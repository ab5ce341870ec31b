// Renders the app icon, adaptive icon, notification icon and splash image from assets/mark.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { LAUNCH_OPTIONS } from './chromium';
import { HEADER_COLORS } from '../utils/theme';

const IMAGE_SIZE = 1024;
const IMAGES = [
  { path: 'assets/icon.png', markSize: 700, background: HEADER_COLORS.header },
  // Android masks everything outside the central 61% of an adaptive icon or splash image.
  { path: 'assets/adaptive-icon.png', markSize: 470, background: 'transparent' },
  { path: 'assets/splash-icon.png', markSize: 720, background: 'transparent' },
  // Android draws only the alpha channel of this one.
  { path: 'assets/notification-icon.png', markSize: 940, background: 'transparent' },
];

async function main(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { path, markSize, background } of IMAGES) {
    await page.setContent(`
      <style>
        body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
        svg { width: ${markSize}px; height: ${markSize}px }
      </style>${mark}`);
    await page.screenshot({ path, omitBackground: background === 'transparent' });
  }
  await browser.close();
}

void main();
