import { screen } from '@testing-library/react-native';
import { launchApp, pressButton } from '../../support/app';
import { renderAllTiles } from '../../support/tileList';

async function openSignal(name) {
  const app = await launchApp();
  await pressButton(/Annex IV, illustrated/);
  await renderAllTiles();
  await pressButton(name);
  return app;
}

test('a distress signal can be bookmarked', async () => {
  const { store } = await openSignal(/Orange smoke/);
  await pressButton('Add bookmark');
  expect(Object.keys(store.getState().bookmarks)).toEqual(['distress:orange-smoke']);
});

test('N over C links to its two-flag signal', async () => {
  await openSignal(/Flags N over C/);
  await pressButton('See the flags');
  expect(screen.getByRole('heading', { name: 'Signal NC' })).toBeOnTheScreen();
});
