import { getShownText, pressButton, updatePreferences } from './app';
import { expect, test } from './fixtures';
import { getTideCurve, openPort, openTools } from './tides';

test.use({ timezoneId: 'Pacific/Auckland' });

test('the curve and the working appear with the network blocked', async ({ page, context }) => {
  await openTools(page);
  await context.setOffline(true);

  await pressButton(page, 'Tide ports');
  await openPort(page, 'Muscat');
  await pressButton(page, 'Show working');

  await expect(getTideCurve(page).locator('canvas').first()).toBeVisible();
  await expect(getShownText(page, 'h = Z₀ + Σ f·H·cos θ')).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: /^M2/ })).toContainText('V₀+u');
});

for (const language of ['en', 'ar']) {
  test(`a drag to the left brings later times under the cursor, past midnight (${language})`, async ({
    page,
  }) => {
    await openTools(page);
    await pressButton(page, 'Tide ports');
    await openPort(page, 'Dover');
    await updatePreferences(page, { language });
    const curve = getTideCurve(page);
    await curve.hover({ position: { x: 360, y: 300 } });
    const { x, y } = await curve.boundingBox();

    await page.mouse.down();
    await page.mouse.move(x + 60, y + 300, { steps: 30 });

    // A day is 351 points wide, so 300 points from 07:30 are about 20 hours.
    await expect(curve).toHaveAttribute('aria-valuetext', /^0[2-4]:/);
    await expect(page.getByRole('radio', { name: /^(Sat|السبت) 9/ })).toBeChecked();
  });
}

test('a scroll selects the time at which it ends, and "Now" returns', async ({ page }) => {
  await openTools(page);
  await pressButton(page, 'Tide ports');
  await openPort(page, 'Dover');
  const curve = getTideCurve(page);

  await curve.dragTo(curve, {
    sourcePosition: { x: 300, y: 300 },
    targetPosition: { x: 240, y: 300 },
    steps: 6,
  });

  await expect(async () => {
    const [time] = (await curve.getAttribute('aria-valuetext')).split(',');
    expect(time).not.toMatch(/^07:3/);
    expect(await getShownText(page, /Jan 2027 · /).textContent()).toContain(time);
  }).toPass();
  await pressButton(page, /^Now$/);
  await expect(curve).toHaveAttribute('aria-valuetext', /^07:3/);
});

test('the whole curve is in view on a phone in landscape', async ({ page }) => {
  await openTools(page);
  await pressButton(page, 'Tide ports');
  await openPort(page, 'Muscat');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(getTideCurve(page)).toBeInViewport({ ratio: 1 });
});

test('a tap on the map selects a port, whose row opens its tide', async ({ page }) => {
  await openTools(page);
  await pressButton(page, 'Tide ports');
  await pressButton(page, 'Choose on the map');
  await getShownText(page, /^Tap the map/).hover();
  const row = page.getByRole('button', { name: /\d\.\d\d\sm$/ });
  const initialText = await row.textContent();

  await expect(async () => {
    await page.mouse.click(300, 180);
    expect(await row.textContent()).not.toBe(initialText);
  }).toPass();
  await row.click();

  await expect(getTideCurve(page)).toBeVisible();
});
