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

test('parts', async ({ page }) => {
  await pressButton(page, '41 rules');
  await page.getByRole('radio', { name: 'Part C' }).click();
  await captureScreen(page, 'rules-list-lights');
  await page.getByRole('radio', { name: 'Annexes' }).click();
  await captureScreen(page, 'rules-list-annexes');
});

test('annexes', async ({ page }) => {
  await pressButton(page, 'Search');
  const showTable = () =>
    page
      .getByRole('table')
      .last()
      .evaluate(node => node.scrollIntoView({ block: 'center' }));
  for (const [query, name, preparePage] of [
    ['Annex I 8', 'rules-formula'],
    ['Annex I 8 b', 'rules-table-lights', showTable],
    ['Annex III 1 c', 'rules-table-whistles', showTable],
    ['Annex IV 1', 'rules-distress'],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await pressButton(page, `${query.split(' ', 2).join(' ')} ·`);
    await captureScreen(page, name, preparePage);
    await pressButton(page, 'Back');
  }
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
  await captureScreen(page, 'glossary-term');
  await pressButton(page, /^Close$/);
  await pressButton(page, 'Back');
  await pressButton(page, 'Bookmarks');
  await captureScreen(page, 'bookmarks');
});
