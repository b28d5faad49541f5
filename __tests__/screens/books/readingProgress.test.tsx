import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { advanceTime, launchApp, openTab, pressButton } from '../../support/app';

const CHAPTER_ID = 'celestial-altitude-corrections';
const BLOCK_HEIGHT = 200;
const VIEWPORT_HEIGHT = 600;

let store;
const getProgress = () => store.getState().readingProgress[CHAPTER_ID];
const getContentHeight = () => screen.getAllByTestId('chapter-block').length * BLOCK_HEIGHT;

beforeEach(async () => {
  ({ store } = await launchApp());
  await openTab('Books');
});

async function openListedChapter(measuredBlockCount = Infinity) {
  await pressButton(/Altitude corrections/);
  const setHeight = (view, height) =>
    fireEvent(view, 'layout', { nativeEvent: { layout: { height } } });
  setHeight(screen.getByTestId('chapter'), VIEWPORT_HEIGHT);
  for (const block of screen.getAllByTestId('chapter-block').slice(0, measuredBlockCount))
    setHeight(block, BLOCK_HEIGHT);
  fireEvent(screen.getByTestId('chapter'), 'contentSizeChange', 390, getContentHeight());
  await advanceTime(500);
}

async function openFromBook() {
  await pressButton(/Celestial Navigation/);
  await openListedChapter();
}

async function openFromSearch(query) {
  await pressButton('Search');
  fireEvent.changeText(screen.getByLabelText('English or Arabic'), query);
  await advanceTime(100);
  await openListedChapter();
}

async function scrollToOffset(y) {
  const nativeEvent = { contentOffset: { y }, contentSize: { height: getContentHeight() } };
  fireEvent.scroll(screen.getByTestId('chapter'), { nativeEvent });
  await advanceTime(500);
}

const scrollToFraction = fraction =>
  scrollToOffset(1 + fraction * (getContentHeight() - VIEWPORT_HEIGHT));

test('a jump to the last section moves the position and reads nothing', async () => {
  await openFromBook();
  await pressButton('Contents');
  await pressButton('Sources');
  await advanceTime(500);
  expect(getProgress().position.blockIndex).toBeGreaterThan(30);
  expect(getProgress().readFraction).toBe(0);
});

test('scrolling past the blocks that are laid out so far does not finish the chapter', async () => {
  await pressButton(/Celestial Navigation/);
  await openListedChapter(5);
  await scrollToOffset(3 * BLOCK_HEIGHT);
  expect(getProgress().readFraction).toBe(0);
});

test('a resumed chapter scrolls once, after the heights of a frame are reported', async () => {
  await openFromBook();
  await scrollToOffset(20.5 * BLOCK_HEIGHT);
  await pressButton('Back');
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  await openListedChapter();
  expect(scrollTo.mock.calls).toEqual([[{ y: 20.5 * BLOCK_HEIGHT, animated: false }]]);
});

test('Contents marks the section to which the reader has scrolled', async () => {
  await openFromBook();
  await scrollToFraction(1);
  await pressButton('Contents');
  expect(screen.getByRole('button', { name: /You are here/ })).toHaveTextContent(
    /^Review questions/,
  );
});

test('scrolling back to the top keeps what was read', async () => {
  await openFromBook();
  await scrollToFraction(0.63);
  await scrollToOffset(0);
  expect(getProgress()).toMatchObject({ readFraction: 0.63, position: { blockIndex: 0 } });
});

test('a finished chapter can be marked as unread', async () => {
  await openFromBook();
  await scrollToFraction(1);
  await pressButton('Contents');
  await pressButton('Mark as unread');
  expect(getProgress().readFraction).toBe(0);
});

test('a search result that is scrolled a little stores nothing', async () => {
  await openFromSearch('The navigational triangle');
  await scrollToOffset(BLOCK_HEIGHT + 40);
  await pressButton('Back');
  expect(getProgress()).toBeUndefined();
});

test('reading on from a search result counts from there', async () => {
  await openFromSearch('called augmentation');
  await scrollToFraction(1);
  expect(getProgress().readFraction).toBeGreaterThan(0);
  expect(getProgress().readFraction).toBeLessThan(0.8);
});

test('Done makes the current match the position, and reads nothing', async () => {
  await openFromBook();
  await pressButton('Search this chapter');
  fireEvent.changeText(screen.getByLabelText('Search this chapter'), 'called augmentation');
  await advanceTime(500);
  expect(getProgress().position.blockIndex).toBe(0);
  await pressButton('Done');
  await advanceTime(500);
  expect(getProgress().position.blockIndex).toBeGreaterThan(10);
  expect(getProgress().readFraction).toBe(0);
});
