import { getShownText, openApp, pressButton, updatePreferences } from './app';
import { expect, test } from './fixtures';

test.beforeEach(({ page }) => openApp(page));

test('the wreck buoy alternates blue and yellow at night', async ({ page }) => {
  await pressButton(page, 'IALA A and B');
  await pressButton(page, 'Emergency wreck');
  await page.getByRole('radio', { name: 'Night' }).click();
  await page.emulateMedia({ reducedMotion: 'no-preference' });

  const readOpacities = () =>
    page.getByTestId(/^flash-/).evaluateAll(lights => lights.map(light => light.style.opacity));
  await expect.poll(readOpacities, { intervals: [100] }).toEqual(['0', '1']);
  await expect.poll(readOpacities, { intervals: [100] }).toEqual(['1', '0']);
});

test('in Arabic the port-hand mark stays on the left', async ({ page }) => {
  await pressButton(page, 'IALA A and B');

  await updatePreferences(page, { language: 'ar' });

  const getTileX = async name => (await page.getByRole('button', { name }).boundingBox()).x;
  await expect
    .poll(async () => (await getTileX('علامة الميمنة')) - (await getTileX('علامة الميسرة')))
    .toBeGreaterThan(0);
});

test('a typed hoist leads to its substitute and keeps the text', async ({ page }) => {
  await pressButton(page, 'Meanings and phonetics');
  await page.getByRole('radio', { name: 'Spell a word' }).click();
  await page.getByRole('textbox').fill('L2330');
  await pressButton(page, 'Second substitute');
  await expect(getShownText(page, 'Repeats the second flag from the top')).toBeVisible();

  await pressButton(page, 'Back');

  await expect(page.getByRole('textbox')).toHaveValue('L2330');
});
