import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { runCommand } from '@tapsheet/server/cli/run-command';
import { startDevApi } from '../../dev/server/dev-api';
import { getLaunchOptions } from '../../dev/testing/find-chromium';
import { openApp } from '../support/app-driver';
import startPreview from '../support/start-preview';
import { createCaptureActions, OUTPUT_DIRECTORY, VIEWPORTS } from './capture-actions';

const SCENE_DIRECTORY = join(__dirname, 'scenes');
const SCENE_START_MS = Date.parse('2026-06-17T13:10:00+02:00');
const ACTION_TIMEOUT_MS = 20_000;

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    language: { type: 'string', multiple: true, default: ['cs', 'en'] },
    variant: {
      type: 'string',
      multiple: true,
      default: ['phone-dark', 'phone-light', 'tablet-light', 'tablet-dark'],
    },
  },
});

/** Each function that a file in scenes/ exports is a scene, named `<file>/<function>`. */
async function loadScenes() {
  const scenes = [];
  for (const fileName of readdirSync(SCENE_DIRECTORY)) {
    const moduleExports = await import(join(SCENE_DIRECTORY, fileName));
    for (const [functionName, playScene] of Object.entries(moduleExports)) {
      scenes.push({ name: `${fileName}/${functionName}`, playScene });
    }
  }
  return scenes.filter(scene => new RegExp(options.only, 'i').test(scene.name));
}

/** Plays one scene on a new device and a new in-memory server with the sample company. */
async function runScene(browser, { name, playScene }, language) {
  const clockOffsetMs = SCENE_START_MS - Date.now();
  const clock = { getNowMs: () => Date.now() + clockOffsetMs };
  const api = await startDevApi({ port: 0, clock });
  const page = await browser.newPage({
    viewport: VIEWPORTS.phone,
    locale: language,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', error => console.error(`${name}: ${error.stack}`));
  try {
    await page.clock.install({ time: clock.getNowMs() });
    const app = await openApp(page, api.url, language);
    await playScene({ ...app, ...createCaptureActions(app, options.variant, language), api });
    console.log(`captured ${name} (${language})`);
  } catch (error) {
    const path = join(OUTPUT_DIRECTORY, 'failed', `${name}.png`);
    await page.screenshot({ path });
    console.error(`failed ${name} (${language}), see ${path}: ${error.message}`);
    process.exitCode = 1;
  } finally {
    await page.context().close();
    await api.app.close();
  }
}

runCommand(async () => {
  const stopPreview = await startPreview();
  const browser = await chromium.launch(getLaunchOptions());
  for (const scene of await loadScenes()) {
    for (const language of options.language) {
      await runScene(browser, scene, language);
    }
  }
  await browser.close();
  stopPreview();
});
