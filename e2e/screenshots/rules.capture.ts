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

test('encounters', async ({ page }) => {
  await pressButton(page, '41 rules');
  for (const ruleNumber of [7, 10, 12, 13, 16, 19]) {
    await pressButton(page, `Rule ${ruleNumber}`);
    await captureScreen(page, `rules-scene-${ruleNumber}`);
    await pressButton(page, 'Back');
  }
});

test('learn by heart', async ({ page }) => {
  await pressButton(page, '41 rules');
  await pressButton(page, 'Rule 16');
  await pressButton(page, 'Learn by heart');
  await pressButton(page, 'keep out of the way');
  await pressButton(page, 'well clear');
  await captureScreen(page, 'recall-terms');
  for (const option of ['early', 'substantial', 'well clear']) await pressButton(page, option);
  await pressButton(page, 'Continue');
  await captureScreen(page, 'recall-finished');
  await pressButton(page, /^Done$/);
  await pressButton(page, 'Back');
  await pressButton(page, 'Rule 18');
  await pressButton(page, 'Learn by heart');
  await pressButton(page, 'Show this word');
  await pressButton(page, 'Continue');
  for (const name of ['underway', 'power-driven', 'keep out of the way', 'Next round', 'next item'])
    await pressButton(page, name);
  await captureScreen(page, 'recall-list');
});

test('annex table', async ({ page }) => {
  await pressButton(page, '41 rules');
  await page.getByRole('radio', { name: 'Part C' }).click();
  await captureScreen(page, 'rules-list-lights');
  await page.getByRole('radio', { name: 'Annexes' }).click();
  await captureScreen(page, 'rules-list-annexes');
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
