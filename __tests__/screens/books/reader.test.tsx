import { fireEvent, screen } from '@testing-library/react-native';
import { COLORS_BY_THEME } from '../../../src/styles/colors';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressElement,
  restartApp,
} from '../../support/app';
import { doubleTapButton } from '../../support/taps';

const ANSWER_PATTERN = /Add 2.0′ and subtract a dip/;

async function openChapter(
  bookTitle = /Celestial Navigation/,
  chapterTitle = /Altitude corrections/,
) {
  const app = await launchApp();
  await openTab('Books');
  await pressButton(bookTitle);
  await pressButton(chapterTitle);
  return app;
}

async function searchChapter(query) {
  await openChapter();
  await pressButton('Search this chapter');
  fireEvent.changeText(screen.getByLabelText('Search this chapter'), query);
  await advanceTime(100);
}

test('search highlights every match, and the current one more strongly', async () => {
  await searchChapter('1.7');
  const { warning, warningTint } = COLORS_BY_THEME.light;
  const [currentMatch, ...otherMatches] = screen.getAllByText('1.7');
  expect(currentMatch).toHaveStyle({ backgroundColor: warning });
  expect(otherMatches).toHaveLength(2);
  for (const match of otherMatches) expect(match).toHaveStyle({ backgroundColor: warningTint });
});

test('search steps through the matches and wraps round', async () => {
  await searchChapter('1.7');
  await pressButton('Previous match');
  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  await pressButton('Next match');
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('search counts both taps of a double tap on "Next match"', async () => {
  await searchChapter('1.7');
  await doubleTapButton('Next match');
  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

test('search waits for a second letter, and then highlights only the nearest matches', async () => {
  await searchChapter('t');
  expect(screen.queryByText(/^\d+ of \d+$|No matches/)).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Search this chapter'), 'th');
  await advanceTime(100);
  expect(screen.getAllByText(/^th$/i)).toHaveLength(100);
});

test('search says when nothing matches', async () => {
  await searchChapter('(((');
  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test("a review question's answer is hidden until it is asked for", async () => {
  await openChapter();
  expect(screen.queryByText(ANSWER_PATTERN)).toBeNull();
  await pressElement(screen.getAllByLabelText('Show answer')[0]);
  expect(screen.getByText(ANSWER_PATTERN)).toBeOnTheScreen();
});

test('a chapter mounts the blocks in view first, and then the rest', async () => {
  await launchApp();
  await openTab('Books');
  fireEvent.press(screen.getByRole('button', { name: /Start reading/ }));
  expect(screen.getAllByTestId('chapter-block')).toHaveLength(9);
  await advanceTime(1000);
  expect(screen.getByRole('heading', { name: 'Sources' })).toBeOnTheScreen();
});

test('a rule reference opens that rule', async () => {
  await openChapter(/Handbook/, /Keeping the watch/);
  await pressElement(screen.getAllByRole('link', { name: 'Rule 5' })[0]);
  expect(screen.getByRole('heading', { name: 'Rule 5' })).toBeOnTheScreen();
});

test('the end of a chapter leads to the next one', async () => {
  await openChapter();
  await pressButton(/Sight reduction/);
  expect(screen.getByRole('heading', { name: 'Chapter 5' })).toBeOnTheScreen();
});

test('after a restart, reading continues in the same chapter at the chosen text size', async () => {
  const app = await openChapter();
  await pressButton('Text size');
  await pressButton('Larger text');
  await restartApp(app);
  await openTab('Books');
  await pressButton(/Continue reading/);
  expect(screen.getByText(/^The navigational triangle/)).toHaveStyle({ fontSize: 17 * 1.1 });
});
