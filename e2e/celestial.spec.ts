import { getShownText, openApp, openTab, pressButton } from './app';
import { expect, test } from './fixtures';

test('an officer finds the gyro error offline from a typed position', async ({ page, context }) => {
  await page.clock.setSystemTime('2027-02-10T05:30:00Z');
  await openApp(page);
  await context.setOffline(true);
  await openTab(page, 'Tools');
  await pressButton(page, 'Sun & Moon');
  await pressButton(page, 'GPS position');
  await page.getByRole('radio', { name: /^Type/ }).click();
  await page.getByRole('textbox').fill('24 40 N 58 20 E');
  await page.keyboard.press('Enter');

  await pressButton(page, 'Compass error');
  await page.getByLabel('Time (UT)').fill('052436');
  await page.getByLabel('Gyro bearing').fill('128.5');
  await pressButton(page, 'Find the error');

  await expect(getShownText(page, '1.0° high')).toBeVisible();
});
