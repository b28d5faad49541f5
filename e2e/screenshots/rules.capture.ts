import { openApp, pressButton } from '../app';
import { test } from '../fixtures';
import { captureScreen } from './captureScreen';

test.beforeEach(({ page }) => openApp(page));

test('rules', async ({ page }) => {
  await pressButton(page, '41 rules');
  await captureScreen(page, 'rules-list');
  await pressButton(page, 'Crossing situation');
  await captureScreen(page, 'rules-explanation');
  await page
    .getByRole('heading', { name: 'Related topics' })
    .evaluate(node => node.scrollIntoView());
  await captureScreen(page, 'rules-related');
  await pressButton(page, 'Next rule');
  await pressButton(page, 'Next rule');
  await page.getByRole('radio', { name: /text$/ }).first().click();
  await captureScreen(page, 'rules-text');
  await page.getByRole('radio', { name: 'English +' }).click();
  await captureScreen(page, 'rules-bilingual');
  await page.getByRole('link', { name: 'give-way vessel' }).first().click();
  await captureScreen(page, 'rules-term');
});

test('annex table', async ({ page }) => {
  await pressButton(page, '41 rules');
  await pressButton(page, 'sound signal appliances');
  await page.getByRole('radio', { name: 'Full text' }).click();
  await page.getByRole('table').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'rules-table');
});

test('search', async ({ page }) => {
  await pressButton(page, 'Search');
  await captureScreen(page, 'search-empty');
  await page.getByRole('searchbox').fill('safe speed');
  await captureScreen(page, 'search-results');
  await page.getByRole('searchbox').fill('zzzz');
  await captureScreen(page, 'search-no-match');
});

test('glossary and bookmarks', async ({ page }) => {
  await pressButton(page, 'Bookmarks');
  await captureScreen(page, 'bookmarks-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Glossary');
  await captureScreen(page, 'glossary');
  await pressButton(page, 'Abaft the beam');
  await pressButton(page, 'Add bookmark');
  await pressButton(page, /^Close$/);
  await pressButton(page, 'Back');
  await pressButton(page, 'Bookmarks');
  await captureScreen(page, 'bookmarks');
});
