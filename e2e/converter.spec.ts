import { openApp, openTab, pressButton } from './app';
import { expect, test } from './fixtures';

test('a depth with a decimal comma is converted offline', async ({ page, context }) => {
  await openApp(page);
  await context.setOffline(true);
  await openTab(page, 'Tools');
  await pressButton(page, 'Converter');
  await page.getByRole('radio', { name: 'Depth' }).click();
  await page.getByRole('radio', { name: 'Fathoms' }).click();
  await page.getByRole('textbox', { name: 'Value' }).fill('2,5');
  await expect(page.getByRole('radio', { name: 'Metres: 4.572' })).toBeVisible();
});
