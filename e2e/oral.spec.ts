import { getShownText, openApp, openTab, pressButton, seedRandom } from './app';
import { expect, test } from './fixtures';
import { completeOral } from './trainers';

test('a mock oral runs to its report and reaches Stats', async ({ page }) => {
  test.slow();
  await seedRandom(page);
  await openApp(page);
  await openTab(page, 'Quiz');
  await pressButton(page, 'Oral examiner');
  await pressButton(page, 'Start mock oral');

  const madeCount = await completeOral(page);

  const scorePattern = new RegExp(`^${madeCount} of \\d+ points made`);
  await expect(getShownText(page, scorePattern)).toBeVisible();
  await expect(getShownText(page, 'What you missed')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getShownText(page, /points? to say again/)).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Stats');
  await expect(getShownText(page, scorePattern)).toBeVisible();
});
