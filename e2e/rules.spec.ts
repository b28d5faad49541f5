import { getShownText, openApp, pressButton } from './app';
import { expect, test } from './fixtures';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await pressButton(page, '41 rules');
});

test('the part bar scrolls to a part that is not yet rendered', async ({ page }) => {
  await page.getByRole('radio', { name: 'Part D' }).click();

  await expect(getShownText(page, 'Rule 32')).toBeInViewport();
});

test('an encounter plays to its end and starts again', async ({ page }) => {
  await pressButton(page, 'Crossing situation');

  await pressButton(page, 'Play the encounter');

  await expect(getShownText(page, /^Past and clear$/)).toBeVisible({ timeout: 20_000 });
  await expect(getShownText(page, /^Turn boldly/)).toBeVisible({ timeout: 20_000 });
});

test('a language switch keeps the paragraph', async ({ page }) => {
  await pressButton(page, 'Traffic separation schemes');
  await page.getByRole('radio', { name: 'Full text' }).click();
  await getShownText(page, /^\(d\)\(i\)$/).evaluate(node => node.scrollIntoView());

  await pressButton(page, 'Switch to Arabic');

  await expect(getShownText(page, 'إذا كانت السفينة تستطيع أن تستخدم')).toBeInViewport({
    ratio: 1,
  });
  await expect(getShownText(page, 'يجب تجنب عبور')).not.toBeInViewport();
});
