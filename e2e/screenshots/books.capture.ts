import { openApp, openTab, pressButton } from '../app';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Books');
});

async function openSection(page, title) {
  await pressButton(page, 'Contents');
  await pressButton(page, title);
  await page.getByRole('button', { name: 'All chapters' }).waitFor({ state: 'detached' });
}

test('shelf', async ({ page }) => {
  await captureScreen(page, 'books-shelf');
  await page.getByRole('button', { name: 'Blind Pilotage' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'books-shelf-end');
});

test('reader', async ({ page }) => {
  await pressButton(page, 'Celestial Navigation');
  await pressButton(page, 'Altitude corrections');
  await captureScreen(page, 'books-reader');
  await openSection(page, /^Dip/);
  await captureScreen(page, 'books-figure');
  await openSection(page, 'Review questions');
  await pressButton(page, 'Show answer');
  await captureScreen(page, 'books-review');
  await openSection(page, 'Sources');
  await captureScreen(page, 'books-chapter-end');
  await openSection(page, 'Worked examples');
  await pressButton(page, 'Text size');
  await captureScreen(page, 'books-formula');
  await pressButton(page, 'Done');
  await pressButton(page, 'Contents');
  await captureScreen(page, 'books-contents');
  await pressButton(page, /^Close$/);
  await pressButton(page, 'Search this chapter');
  await page.getByRole('searchbox').fill('1.7');
  await pressButton(page, 'Next match');
  await captureScreen(page, 'books-search');
  await pressButton(page, 'Back');
  await captureScreen(page, 'books-chapters');
});

test('search result', async ({ page }) => {
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('squat');
  await captureScreen(page, 'books-results');
  await pressButton(page, 'Squat and interaction');
  await page.waitForTimeout(1000);
  await page
    .getByRole('table')
    .first()
    .evaluate(node => node.scrollIntoView({ block: 'center' }));
  await page.waitForTimeout(300);
  await captureScreen(page, 'books-table');
});

test('worked example', async ({ page }) => {
  await pressButton(page, 'Weather and Water');
  await pressButton(page, /\bTides\b.*min/);
  await openSection(page, 'Worked example: the height at a given time');
  await captureScreen(page, 'books-tidal-curve');
  await openSection(page, 'Worked example: a secondary port');
  await captureScreen(page, 'books-secondary-port');
});
