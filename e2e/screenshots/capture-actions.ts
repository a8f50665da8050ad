import { join } from 'node:path';

export const OUTPUT_DIRECTORY = 'screenshots';
export const VIEWPORTS = {
  phone: { width: 360, height: 640 },
  tablet: { width: 1024, height: 640 },
  portrait: { width: 800, height: 1280 },
};

const RENDER_DELAY_MS = 350;
const HIDDEN_TOAST_STYLE = '[role=status] { visibility: hidden }';

async function pauseTimers(page) {
  const nowMs = await page.evaluate(() => Date.now());
  // `pauseAt` rejects a past time, so the clock is fixed first.
  await page.clock.setFixedTime(nowMs);
  await page.clock.pauseAt(nowMs);
  await page.clock.setSystemTime(nowMs);
}

/** Each of `variants` is `<key of VIEWPORTS>-<colour scheme>`. */
export function createCaptureActions({ page, t, pressControl }, variants, language) {
  /**
   * Waits until no skeleton is shown unless `isLoading`, and hides a toast unless `hasToast`.
   * `hasTimer` pauses the page's timers, for a view that closes itself.
   */
  async function captureScreen(name, { isLoading, hasToast, hasTimer } = {}) {
    const skeleton = page.getByRole('progressbar', { name: t('common.loading') }).first();
    await skeleton.waitFor({ state: isLoading ? 'visible' : 'hidden' });
    if (hasTimer) {
      await pauseTimers(page);
    }
    for (const variant of variants) {
      const [size, colorScheme] = variant.split('-');
      await page.setViewportSize(VIEWPORTS[size]);
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RENDER_DELAY_MS);
      if (hasTimer) {
        await page.clock.runFor(RENDER_DELAY_MS);
      }
      await page.screenshot({
        path: join(OUTPUT_DIRECTORY, `${name}.${variant}.${language}.png`),
        style: hasToast ? undefined : HIDDEN_TOAST_STYLE,
      });
    }
    await page.setViewportSize(VIEWPORTS.phone);
    await page.clock.resume();
  }

  /** Opens a sheet by the control `label`, captures it and closes it. */
  async function captureSheet(label, name) {
    await pressControl(label);
    await captureScreen(name);
    await pressControl(t('common.close'));
  }

  return { captureScreen, captureSheet };
}
