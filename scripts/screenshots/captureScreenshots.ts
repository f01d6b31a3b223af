import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { PreviewDriver, type LaunchOptions } from '../../dev/driver/PreviewDriver';
import type { Language } from '../../src/model/settings';
import { MAX_FONT_SCALE } from '../../src/theme/metrics';
import { createStateContext } from './createStateContext';
import type { ScreenState } from './ScreenState';

interface Variant {
  theme?: 'light';
  language?: Language;
  viewport?: LaunchOptions['viewport'];
  fontScale?: number;
}

const THEME_VARIANTS: Record<string, Variant> = { dark: {}, light: { theme: 'light' } };
const VARIANTS: Record<string, Variant> = {
  ...THEME_VARIANTS,
  small: { viewport: 'small' },
  tablet: { viewport: 'tablet' },
  german: { language: 'de' },
  'small-german': { viewport: 'small', language: 'de' },
  'large-text': { fontScale: MAX_FONT_SCALE },
};

const STATES_DIRECTORY = path.resolve('scripts/screenshots/states');
const OUTPUT_DIRECTORY = path.resolve('build/screenshots');
const ANIMATION_MS = 500;

/** Runs in the page. The browser has no system text size, so the app's text styles are scaled. */
function scaleText(fontScale: number) {
  for (const { style } of document.querySelectorAll<HTMLElement>('[style*="Inter"]')) {
    style.fontSize = `${parseFloat(style.fontSize) * fontScale}px`;
    style.lineHeight = `${parseFloat(style.lineHeight) * fontScale}px`;
  }
}

async function loadStates(): Promise<ScreenState[]> {
  const paths = readdirSync(STATES_DIRECTORY).map(name => path.join(STATES_DIRECTORY, name));
  const modules = await Promise.all(paths.map(modulePath => import(modulePath)));
  return modules.flatMap(module => module.states ?? []);
}

/** Writes the picture even if the state was not reached, to show what went wrong. */
async function captureState(driver: PreviewDriver, state: ScreenState, variantName: string) {
  const { theme = 'dark', language = 'en', viewport, fontScale } = VARIANTS[variantName];
  const app = await driver.launchApp({
    ...state,
    viewport: state.viewport ?? viewport,
    settings: { theme, language, ...state.settings },
  });
  const context = createStateContext(app, language);
  try {
    await state.reachState(context);
    if (fontScale) await context.page.evaluate(scaleText, fontScale);
    await context.page.waitForTimeout(ANIMATION_MS);
  } finally {
    mkdirSync(path.join(OUTPUT_DIRECTORY, variantName), { recursive: true });
    await context.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, variantName, `${state.name}.png`),
    });
    app.pageErrors.forEach(error => console.error(error));
  }
  if (app.pageErrors.length > 0) throw new Error('The page had uncaught errors');
}

/** Usage: npm run screenshots -- [NAME_PATTERN] [--variant NAME]... */
async function captureScreenshots() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string', multiple: true } },
  });
  const namePattern = new RegExp(positionals[0] ?? '');
  const states = (await loadStates()).filter(state => namePattern.test(state.name));
  const driver = await PreviewDriver.start();
  for (const state of states) {
    const defaultVariants = Object.keys(state.isMainScreen ? VARIANTS : THEME_VARIANTS);
    for (const variantName of values.variant ?? defaultVariants) {
      try {
        await captureState(driver, state, variantName);
      } catch (error) {
        console.error(`${variantName}/${state.name} failed: ${error}`);
        process.exitCode = 1;
      }
    }
  }
  await driver.close();
  console.log(`Captured ${states.length} states in ${path.relative('.', OUTPUT_DIRECTORY)}`);
}

captureScreenshots();
