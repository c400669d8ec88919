import path from 'node:path';

import type { Page } from '@playwright/test';

import { expectAccessible, expectSufficientContrast } from './accessibility';
import { runWithTextScale } from './text-scale';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../screenshots');
const NARROW_VIEWPORT = { width: 320, height: 568 };
const LARGE_TEXT_SCALE = 2;
/** React renders a change, measures the layout and renders again, one frame each. */
const RENDER_FRAME_COUNT = 4;

async function waitForRendering(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
    await document.fonts.ready;
  }, RENDER_FRAME_COUNT);
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, bottom, left, right } = image.getBoundingClientRect();
      const isOnScreen = bottom > 0 && top < innerHeight && right > 0 && left < innerWidth;
      return image.complete || !isOnScreen;
    }),
  );
}

async function writeScreenshot(page: Page, fileName: string): Promise<void> {
  await waitForRendering(page);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`),
    animations: 'disabled',
  });
}

async function writeLayoutVariants(page: Page, name: string): Promise<void> {
  await runWithTextScale(page, LARGE_TEXT_SCALE, () => writeScreenshot(page, `${name}-large-text`));
  const viewport = page.viewportSize();
  await page.setViewportSize(NARROW_VIEWPORT);
  await writeScreenshot(page, `${name}-narrow`);
  if (viewport) await page.setViewportSize(viewport);
}

/**
 * Checks the screen's accessibility and writes `<name>-light.png` and `<name>-dark.png`. With
 * `hasLayoutVariants`, it also writes `<name>-large-text.png` and `<name>-narrow.png`.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { hasLayoutVariants = process.env.SCREENSHOT_VARIANTS === 'all' } = {},
): Promise<void> {
  await writeScreenshot(page, `${name}-light`);
  await expectAccessible(page);

  await page.emulateMedia({ colorScheme: 'dark' });
  await writeScreenshot(page, `${name}-dark`);
  await expectSufficientContrast(page);
  await page.emulateMedia({ colorScheme: 'light' });
  await waitForRendering(page);

  if (hasLayoutVariants) await writeLayoutVariants(page, name);
}
