import { getShownText, openApp, openTab, pressButton } from './app';
import { expect, test } from './fixtures';
import { openBookPlot, submitPlotAnswers } from './trainers';

test('a plot is graded, drawn step by step, and completes the plan’s step', async ({ page }) => {
  await openApp(page);
  await openBookPlot(page);

  await submitPlotAnswers(page);

  await expect(getShownText(page, '6 of 6')).toBeVisible();
  await pressButton(page, 'Draw the triangle');
  for (let stepNumber = 1; stepNumber < 7; stepNumber++) await pressButton(page, 'Next step');
  await expect(getShownText(page, 'an alteration of 39° to starboard')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Study');
  await expect(page.getByRole('button', { name: /Solve a radar plot.*Done/ })).toBeVisible();
});
