import { fireEvent, screen } from '@testing-library/react-native';
import { loadOfficialText } from '../../../src/catalog/officialText';
import { getByArabicText, launchApp, pressButton, pressRadio } from '../../support/app';
import { renderAllTiles } from '../../support/tileList';

async function openFlags() {
  const app = await launchApp();
  await pressButton(/Meanings and phonetics/);
  await renderAllTiles();
  return app;
}

async function typeHoist(text) {
  await openFlags();
  await pressRadio('Spell a word');
  fireEvent.changeText(screen.getByLabelText('Word, call sign or number'), text);
}

test('a flag shows its pronunciation and Morse code', async () => {
  await openFlags();
  await pressButton('Flag A, Alfa');
  expect(screen.getByLabelText('Pronounced: AL FAH')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^dot dash$/i })).toBeOnTheScreen();
});

test('an imported meaning and its credit come before the study wording', async () => {
  const official = loadOfficialText().flags.en;
  const expectedTexts = [
    ...(official ? [official.meanings.Y, official.credit] : []),
    'My anchor is dragging.',
  ];
  await openFlags();
  await pressButton('Flag Y, Yankee');

  const shownTexts = screen.getAllByText(/./).map(element => element.children.join(''));
  expect(shownTexts.filter(text => expectedTexts.includes(text))).toEqual(expectedTexts);
});

test('a flag shows its meaning in Arabic', async () => {
  await openFlags();
  await pressButton('Flag O, Oscar');
  await pressButton('Switch to Arabic');
  expect(getByArabicText('سقط شخص في البحر.')).toBeOnTheScreen();
});

test('a two-flag signal can be bookmarked', async () => {
  const { store } = await openFlags();
  await pressRadio('Two flags');
  await pressButton(/Signal NC/);
  await pressButton('Add bookmark');
  expect(Object.keys(store.getState().bookmarks)).toEqual(['flag:signal-nc']);
});

test('a typed word shows which letter a substitute repeats', async () => {
  await typeHoist('Rubban');
  expect(screen.getByRole('button', { name: /Third substitute/ })).toHaveTextContent(/Repeats B/);
});

test('a typed character that has no flag is named beside the field', async () => {
  await typeHoist('Køge');
  expect(screen.getByText(/There is no flag for “ø”/)).toBeOnTheScreen();
});

test('a typed signal shows its meaning', async () => {
  await typeHoist('nc');
  expect(screen.getByText(/I am in distress/)).toBeOnTheScreen();
});

test('a word that one set cannot spell in one hoist is explained', async () => {
  await typeHoist('Abdullah');
  expect(screen.getByText('This needs another hoist')).toBeOnTheScreen();
});

test('text over the length limit is refused', async () => {
  await typeHoist('A'.repeat(41));
  expect(screen.getByText('Type at most 40 characters.')).toBeOnTheScreen();
});
