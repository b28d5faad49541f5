import { getShownText, openApp, openTab, pressButton } from './app';
import { expect, test } from './fixtures';
import { drawBookConstruction, openBookPlot, pressScope, submitPlotAnswers } from './trainers';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openBookPlot(page);
});

test('a drawn plot earns every mark, is explained, and completes the plan’s step', async ({
  page,
}) => {
  await drawBookConstruction(page);

  await submitPlotAnswers(page);

  await expect(getShownText(page, '9 of 9')).toBeVisible();
  await pressButton(page, 'See the solution');
  await page.getByRole('radio', { name: 'Step 6' }).click();
  await expect(getShownText(page, 'an alteration of 39° to starboard')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Close');
  await openTab(page, 'Study');
  await expect(page.getByRole('button', { name: 'Done: Trainer' })).toBeVisible();
});

test('the magnifier is shown until the finger lifts', async ({ page }) => {
  await pressScope(page, 'whole', { east: 0, north: 1 });
  await expect(page.getByTestId('magnifier')).toBeVisible();

  await page.mouse.up();

  await expect(page.getByTestId('magnifier')).toBeHidden();
});
