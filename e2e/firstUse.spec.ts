import { getAnswerOptions, getShownText, openApp, openTab, pressButton, seedRandom } from './app';
import { expect, test } from './fixtures';

test('the preview shows the app in a phone frame', async ({ page }) => {
  await page.goto('/');

  await pressButton(page.frameLocator('iframe'), 'Start studying');

  await expect(page.frameLocator('iframe').getByRole('tab')).toHaveCount(5);
});

test('the language chip mirrors the layout', async ({ page }) => {
  await openApp(page);

  await pressButton(page, 'Switch to Arabic');

  const firstTab = await page.getByRole('tab', { name: 'الدراسة' }).boundingBox();
  const lastTab = await page.getByRole('tab', { name: 'الإعدادات' }).boundingBox();
  expect(firstTab.x).toBeGreaterThan(lastTab.x);
});

test('a mock exam is still in the history after a restart', async ({ page }) => {
  await seedRandom(page);
  await openApp(page);
  await openTab(page, 'Quiz');
  await pressButton(page, 'Mock exam');
  await pressButton(page, 'Start exam');
  await getAnswerOptions(page).first().click();
  await pressButton(page, 'Answer sheet');
  await pressButton(page, 'Hand in the exam');
  await getShownText(page, 'Not passed').waitFor();

  await page.reload();
  await openTab(page, 'Quiz');
  await pressButton(page, 'Stats');

  await expect(getShownText(page, /\/50 · Not passed/)).toBeVisible();
});

test('a search result opens its rule at the paragraph', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('2187.5 8414.5 kHz');

  await pressButton(page, 'Annex IV');

  await expect(getShownText(page, /2187\.5/)).toBeInViewport();
});
