import { getShownText, openApp, openTab, pressButton } from './app';
import { expect, test } from './fixtures';

test('choosing a port replaces the GPS position and stops the receiver', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Tools');
  await pressButton(page, 'Sun & Moon');
  await pressButton(page, '25°21.0′N 055°06.0′E');
  await page.getByRole('searchbox').fill('مسقط');
  await pressButton(page, 'Muscat');
  await expect(getShownText(page, /^23°3\d\.\d′N/)).toBeVisible();
  expect(await page.evaluate(() => window.preview.services.location.isWatching())).toBe(false);
});

test('the preview controls set the position and switch location off', async ({ page }) => {
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await pressButton(app, 'Start studying');
  await openTab(app, 'Tools');
  await pressButton(app, 'Sun & Moon');
  await page.getByLabel('Position (press Enter)').fill('26.575, 56.25');
  await page.keyboard.press('Enter');
  await expect(app.getByText('26°34.5′N 056°15.0′E')).toBeVisible();
  await page.getByLabel('Location is off').check();
  await expect(app.getByText('Location is switched off')).toBeVisible();
});
