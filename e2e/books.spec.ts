import { getShownText, openApp, openTab, pressButton, updatePreferences } from './app';
import { expect, test } from './fixtures';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Books');
});

test('the reader keeps its position across a language switch and reopening', async ({ page }) => {
  await pressButton(page, 'Celestial Navigation');
  await pressButton(page, 'Altitude corrections');
  await expect(async () => {
    await page.getByRole('heading', { name: 'Refraction' }).evaluate(node => node.scrollIntoView());
    await page
      .getByRole('heading', { name: 'Worked examples' })
      .evaluate(node => node.scrollIntoView());
    await expect(getShownText(page, '5 min left')).toBeVisible({ timeout: 1000 });
  }).toPass();

  const arabicHeading = page.getByRole('heading', { name: 'أمثلة محلولة' });
  const getHeadingTop = async () => Math.abs((await arabicHeading.boundingBox()).y);
  await pressButton(page, 'Switch to Arabic');
  await expect.poll(getHeadingTop).toBeLessThan(120);
  await pressButton(page, 'رجوع');
  await pressButton(page, 'تابع القراءة');
  await expect.poll(getHeadingTop).toBeLessThan(120);
});

test('a search result scrolls its chapter to the match', async ({ page }) => {
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('400 times further');
  await pressButton(page, 'Altitude corrections');
  await expect(getShownText(page, '1 of 1')).toBeVisible();
  await expect(getShownText(page, /^400 times further$/)).toBeInViewport();
});

test('the instructor answers, and its link opens the excerpt', async ({ page }) => {
  await pressButton(page, 'Celestial Navigation');
  await pressButton(page, 'The sextant');
  await pressButton(page, 'Ask instructor');
  await page.getByLabel('Your question').fill('What do mirages tell me about dip?');
  await pressButton(page, 'Send question');
  await expect(getShownText(page, 'This is a stand-in')).toBeVisible();
  await pressButton(page, /When the horizon misleads/);
  await expect(getShownText(page, /^Mirages, distorted ships/)).toBeInViewport();
});

test('at 200% text, a formula scrolls sideways to its match', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await updatePreferences(page, { reader: { textScale: 2 } });
  await pressButton(page, 'Celestial Navigation');
  await pressButton(page, 'Altitude corrections');
  await pressButton(page, 'Search this chapter');
  await page.getByRole('searchbox').fill('cos altitude');
  await expect(getShownText(page, /^cos altitude$/)).toBeInViewport({ ratio: 1 });
});
