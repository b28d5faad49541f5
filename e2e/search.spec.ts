import { getShownText, openApp, pressButton } from './app';
import { expect, test } from './fixtures';

test.beforeEach(({ page }) => openApp(page));

for (const [query, resultName] of [
  ['overtaking', 'Rule 12 ·'],
  ['overtaking', 'Rule 15 ·'],
  ['overtaking', 'Rule 21 ·'],
  ['معلومات شحيحة', '7 ·'],
]) {
  test(`"${query}" opens ${resultName} with the match in view`, async ({ page }) => {
    await pressButton(page, 'Search');
    await page.getByRole('searchbox').fill(query);

    await pressButton(page, resultName);

    await expect(page.getByRole('button', { name: 'Learn by heart' })).toBeVisible();
    // Only a highlight is an element whose whole text is the query.
    await expect(getShownText(page, new RegExp(`^${query}$`, 'i'))).toBeInViewport();
  });
}

for (const [resultIndex, itemType] of ['vessel', 'term'].entries()) {
  test(`"hovercraft" opens the ${itemType} with the match in view`, async ({ page }) => {
    await pressButton(page, 'Search');
    await page.getByRole('searchbox').fill('hovercraft');

    await page.getByRole('button', { name: 'Air-cushion vessel' }).nth(resultIndex).click();

    await expect(getShownText(page, '2 results')).toBeHidden();
    await expect(getShownText(page, /^hovercraft$/)).toBeInViewport();
  });
}

test('a filtered list returns to its top', async ({ page }) => {
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('vessel');
  await page
    .getByRole('button', { name: /vessel/i })
    .nth(8)
    .evaluate(node => node.scrollIntoView());

  await page.getByRole('searchbox').fill('safe speed');

  await expect(page.getByRole('button', { name: 'Rule 6 ·' })).toBeInViewport({ ratio: 1 });
});

test('the next buoy opens at its top', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await pressButton(page, 'IALA A and B');
  await pressButton(page, 'North cardinal');
  const nightOption = page.getByRole('radio', { name: 'Night' });
  await nightOption.hover();
  await page.mouse.wheel(0, 2000);
  await expect(nightOption).not.toBeInViewport();

  await pressButton(page, 'Next mark');

  await expect(nightOption).toBeInViewport();
});
