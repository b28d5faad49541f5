import { updatePreferences } from '../app';

const SETTLE_DELAY_MS = 450;
const REDRAW_FRAME_COUNT = 6;
/** SCREENSHOT_NAMES is a regular expression that selects among a test's pictures. */
const NAME_PATTERN = new RegExp(process.env.SCREENSHOT_NAMES ?? '');
const PHONE = { width: 390, height: 844, theme: 'light', textScale: 1 };
const VARIANTS = {
  phone: PHONE,
  dark: { ...PHONE, width: 430, height: 932, theme: 'dark' },
  night: { ...PHONE, width: 320, height: 640, theme: 'night' },
  'large-text': { ...PHONE, textScale: 2 },
  tablet: { ...PHONE, width: 820, height: 1180 },
  landscape: { ...PHONE, width: 844, height: 390 },
  'tablet-landscape': { ...PHONE, width: 1180, height: 820 },
  projector: { ...PHONE, width: 1280, height: 720 },
};

/** SCREENSHOT_VARIANTS is a comma-separated list of variant names, or "all". */
function listVariantNames() {
  const setting = process.env.SCREENSHOT_VARIANTS ?? 'phone';
  return setting === 'all' ? Object.keys(VARIANTS) : setting.split(',');
}

async function applyVariant(page, { width, height, ...settings }, language) {
  await page.setViewportSize({ width, height });
  await updatePreferences(page, { ...settings, language });
}

/** A map's canvas is redrawn several frames after a commit, however long those frames take. */
async function waitForMapRedraw(page) {
  if ((await page.locator('canvas').count()) === 0) return;
  for (let frameIndex = 0; frameIndex < REDRAW_FRAME_COUNT; frameIndex++) {
    await page.evaluate(() => new Promise(resolve => requestAnimationFrame(resolve)));
  }
}

/**
 * Saves screenshots/<variant>/<name>.<language>.png, and leaves the app in English. `preparePage`
 * runs before each picture, for a scroll position that a language switch does not keep.
 */
export async function captureScreen(page, name, preparePage?) {
  if (!NAME_PATTERN.test(name)) return;
  for (const variantName of listVariantNames()) {
    if (!(variantName in VARIANTS)) throw new Error(`Unknown screenshot variant "${variantName}"`);
    for (const language of ['en', 'ar']) {
      await applyVariant(page, VARIANTS[variantName], language);
      await waitForMapRedraw(page);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.locator('[data-testid=score][aria-busy=true]').waitFor({ state: 'detached' });
      await preparePage?.();
      await page.screenshot({ path: `screenshots/${variantName}/${name}.${language}.png` });
    }
  }
  await applyVariant(page, PHONE, 'en');
}
