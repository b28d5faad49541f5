import { getShownText, openApp, openTab, pressButton } from './app';
import { expect, test } from './fixtures';

test('an Arabic search finds a station offline', async ({ page, context }) => {
  await openApp(page);
  await context.setOffline(true);
  await openTab(page, 'Tools');
  await pressButton(page, 'VHF directory');
  await page.getByRole('searchbox').pressSequentially('راس تنوره');
  await pressButton(page, 'Ras Tanura');
  await expect(getShownText(page, 'Saudi Aramco, Ports and Terminals')).toBeVisible();
});
