import { getShownText, openApp, openTab, pressButton } from './app';
import { expect, test } from './fixtures';
import { addSight, openSights, STAR_SIGHTS } from './sights';

test('an officer finds the gyro error offline from a typed position', async ({ page, context }) => {
  await page.clock.setSystemTime('2027-02-10T05:30:00Z');
  await openApp(page);
  await context.setOffline(true);
  await openTab(page, 'Tools');
  await pressButton(page, 'Sun & Moon');
  await pressButton(page, 'Phone GPS');
  await page.getByRole('radio', { name: /^Type/ }).click();
  await page.getByRole('textbox').fill('24 40 N 58 20 E');
  await page.keyboard.press('Enter');

  await pressButton(page, 'Compass error');
  await page.getByLabel('Time (UT)').fill('052436');
  await page.getByLabel('Gyro bearing').fill('128.5');
  await pressButton(page, 'Find the error');

  await expect(getShownText(page, '1.0° high')).toBeVisible();
});

test('three stars give a fix that becomes the ship’s position', async ({ page }) => {
  await openSights(page);
  for (const sight of STAR_SIGHTS) await addSight(page, sight);
  await pressButton(page, 'Enter your course and speed');
  await page.getByRole('button', { name: 'Stopped', exact: true }).click();

  await pressButton(page, 'Use this fix');
  await pressButton(page, 'Use as my position');

  await expect(page.getByRole('button', { name: /DR.*24°31\.7′N 058°33\.[12]′E/ })).toBeVisible();
});
