import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { getVisibleText } from './app';

const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR =
  'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=slider], [role=switch], [role=tab]';

const PHONE_SIZES = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
  { width: 390, height: 844 },
];

/** Saves the screen at each phone size when SCREENSHOT_DIRECTORY is set; otherwise audits it. */
export async function inspectScreen(page: Page, name: string): Promise<void> {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (outputDirectory) await captureScreenshots(page, `${outputDirectory}/${name}`);
  else {
    await checkAxeRules(page, name);
    await checkTargetSizes(page, name);
  }
}

/** Waits until `text` is visible, then calls `inspectScreen`. */
export async function inspectText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await inspectScreen(page, name);
}

/** Waits until a skeleton is visible, then calls `inspectScreen`. */
export async function inspectSkeleton(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await inspectScreen(page, name);
}

async function checkTargetSizes(page: Page, name: string) {
  const smallTargets = await page.locator(TARGET_SELECTOR).evaluateAll(
    (targets: HTMLElement[], minSize) =>
      targets
        .filter((target) => target.checkVisibility() && !target.closest('[aria-hidden=true]'))
        .filter((target) => target.ariaLabel !== 'Open dev panel')
        .filter((target) => Math.min(target.offsetWidth, target.offsetHeight) < minSize)
        .map(
          (target) =>
            `${target.ariaLabel ?? target.textContent}: ${target.offsetWidth}x${target.offsetHeight}`,
        ),
    MIN_TARGET_SIZE,
  );
  expect.soft(smallTargets, `targets under ${MIN_TARGET_SIZE} points on "${name}"`).toEqual([]);
}

async function checkAxeRules(page: Page, name: string) {
  // Evaluating axe's source takes longer than its rules, so each document gets it once.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const { violations } = await new AxeBuilder({ page, axeSource: isAxeLoaded ? ';' : undefined })
    .options({ resultTypes: ['violations'], selectors: false })
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
  expect.soft(findings, `serious axe findings on "${name}"`).toEqual([]);
}

async function captureScreenshots(page: Page, pathPrefix: string) {
  const initialSize = page.viewportSize() ?? { width: 390, height: 844 };
  const isLandscape = initialSize.width > initialSize.height;
  for (const { width, height } of PHONE_SIZES) {
    await page.setViewportSize(isLandscape ? { width: height, height: width } : { width, height });
    await waitForStableFrame(page);
    await page.screenshot({
      path: `${pathPrefix}-${width}.png`,
      style: '[aria-label="Open dev panel"] { display: none }',
    });
  }
  await page.setViewportSize(initialSize);
}

/** Waits, for 3 s at most, until visible images have loaded and the DOM is unchanged for 12 frames. */
function waitForStableFrame(page: Page) {
  return page.evaluate(async () => {
    const deadline = performance.now() + 3_000;
    let previousHtml = '';
    let stableFrameCount = 0;
    while (stableFrameCount < 12 && performance.now() < deadline) {
      await new Promise(requestAnimationFrame);
      const html = document.body.innerHTML;
      // A lazy image on a hidden screen never loads.
      const isLoading = [...document.images].some(
        (image) => !image.complete && image.checkVisibility(),
      );
      const isStable = html === previousHtml && !isLoading;
      stableFrameCount = isStable ? stableFrameCount + 1 : 0;
      previousHtml = html;
    }
  });
}
