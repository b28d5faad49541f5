import { getShownText, pressButton, updatePreferences } from './app';
import { expect, test } from './fixtures';
import { getTideCurve, openPort, openTools } from './tides';

test.use({ timezoneId: 'Pacific/Auckland' });

test('the curve and the working appear with the network blocked', async ({ page, context }) => {
  await openTools(page);
  await context.setOffline(true);

  await pressButton(page, /^Tides$/);
  await openPort(page, 'Muscat');
  await pressButton(page, 'Show working');

  await expect(getTideCurve(page).locator('polyline')).toBeVisible();
  await expect(getShownText(page, 'h = Z₀ + Σ f·H·cos θ')).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: /^M2/ })).toContainText('V₀+u');
});

for (const language of ['en', 'ar']) {
  test(`the cursor follows a drag, with time running left to right (${language})`, async ({
    page,
  }) => {
    await openTools(page);
    await pressButton(page, /^Tides$/);
    await openPort(page, 'Dover');
    await updatePreferences(page, { language });
    const curve = getTideCurve(page);
    await curve.hover();
    const { x, y, width, height } = await curve.boundingBox();

    await page.mouse.down();
    await page.mouse.move(x + width * 0.8, y + height / 2, { steps: 8 });

    await expect(curve).toHaveAttribute('aria-valuetext', /^19:12/);
  });
}
