import { openApp, openTab, pressButton } from './app';
import { expect, test } from './fixtures';

/** The list never unmounts its first ten rows. */
const ROW_INDEX = 12;

test('an expanded licence is still expanded after it scrolls out of the list', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'About');
  await pressButton(page, 'Open-source software');
  const expandedRow = page.getByRole('button', { expanded: true });
  const scrollUntilRowCount = (deltaY, rowCount) =>
    expect(async () => {
      await page.mouse.wheel(0, deltaY);
      await expect(expandedRow).toHaveCount(rowCount, { timeout: 200 });
    }).toPass({ intervals: [0], timeout: 30_000 });
  const row = page.getByRole('button', { expanded: false }).nth(ROW_INDEX);
  await row.hover();
  // A real click would focus the row, and the list keeps a focused row mounted.
  await row.dispatchEvent('click');
  await expect(expandedRow).toHaveCount(1);

  await scrollUntilRowCount(500, 0);

  await scrollUntilRowCount(-500, 1);
});
