import { STEERING_ANSWERS, STEERING_EXERCISE } from '../__tests__/support/problems';
import { getShownText, openApp, pressButton, seedRandom } from './app';
import { expect, test } from './fixtures';
import { openProblemList, setExercise, submitCourse } from './problems';

test.beforeEach(async ({ page }) => {
  await seedRandom(page);
  await openApp(page);
  await setExercise(page, STEERING_EXERCISE);
  await openProblemList(page);
});

test('a wrong course is named, drawn on the plot and counted in Stats', async ({ page }) => {
  await pressButton(page, /^Course to steer/);

  await submitCourse(page, STEERING_ANSWERS.downstreamCourse, STEERING_ANSWERS.speed);

  await expect(getShownText(page, 'you turned down the stream')).toBeVisible();
  await expect(getShownText(page, 'Your 092°')).toBeVisible({ timeout: 15_000 });
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Stats');
  await expect(getShownText(page, '1 of 2 answers within tolerance')).toBeVisible();
});

test('a paper keeps its answers between problems, and ends in their solutions', async ({
  page,
}) => {
  await pressButton(page, 'Start a paper');
  await page.getByRole('textbox', { name: 'Compass error' }).fill('40');
  await page.getByRole('radio', { name: 'West' }).click();
  await pressButton(page, 'Next problem');

  await pressButton(page, 'Hand in');
  await pressButton(page, 'Mark my paper');

  await expect(getShownText(page, 'Not passed')).toBeVisible();
  await pressButton(page, /^Error by/);
  await expect(page.getByLabel('Compass error: 40.0°W. Wrong.')).toBeVisible();
});
