import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { findStudyItem } from '../../../src/catalog/studyItems';
import { SEARCHABLE_TOOLS } from '../../../src/catalog/tools';
import { toolsMessages } from '../../../src/i18n/messages/tools';
import { toggleBookmark } from '../../../src/store/study/bookmarksSlice';
import { advanceTime, launchApp, pressButton, pressStudyHomeRow } from '../../support/app';

async function searchFor(query) {
  await launchApp();
  await pressButton('Search');
  fireEvent.changeText(screen.getByLabelText('English or Arabic'), query);
  await advanceTime(100);
}

test('a chapter result opens the reader at the match', async () => {
  await searchFor('called augmentation');
  await pressButton(/Altitude corrections/);
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  expect(screen.getByText('called augmentation')).toBeOnTheScreen();
});

test('a row that stays in view is highlighted for the longer query', async () => {
  await searchFor('vertak');

  fireEvent.changeText(screen.getByLabelText('English or Arabic'), 'vertaki');

  expect(screen.getAllByText('vertaki').length).toBeGreaterThan(0);
  expect(screen.queryByText('vertak')).toBeNull();
});

describe('with the keyboard open', () => {
  const countRows = () => screen.getAllByRole('button', { name: /vessel/i }).length;
  const emitKeyboardEvent = (eventName, height) =>
    act(() => {
      DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 844 - height, height } });
    });
  let typingRowCount;

  beforeEach(async () => {
    await searchFor('v');
    emitKeyboardEvent('keyboardDidShow', 300);
    fireEvent.changeText(screen.getByLabelText('English or Arabic'), 'vessel');
    typingRowCount = countRows();
  });

  test('the rows below it mount when typing pauses', async () => {
    await advanceTime(400);
    expect(countRows()).toBeGreaterThan(typingRowCount);
  });

  test('the rows below it mount when it hides', () => {
    emitKeyboardEvent('keyboardDidHide', 0);
    expect(countRows()).toBeGreaterThan(typingRowCount);
  });

  test('the rows below it mount when the list is dragged', () => {
    fireEvent(screen.getAllByRole('button', { name: /vessel/i })[0], 'scrollBeginDrag', {
      nativeEvent: {},
    });
    expect(countRows()).toBeGreaterThan(typingRowCount);
  });
});

test('a row that stays in view opens at the longer query', async () => {
  await searchFor('called augment');
  fireEvent.changeText(screen.getByLabelText('English or Arabic'), 'called augmentation');

  await pressButton(/Altitude corrections/);

  expect(screen.getByText('called augmentation')).toBeOnTheScreen();
});

test('a row that receives another result opens that result', async () => {
  await searchFor('safe speed');
  fireEvent.changeText(screen.getByLabelText('English or Arabic'), 'morse lamp');

  expect(screen.queryByRole('button', { name: /Rule 6 ·/ })).toBeNull();
  await pressButton(/^Morse trainer/);

  expect(screen.getByRole('heading', { name: 'Morse trainer' })).toBeOnTheScreen();
});

test("a rule's related topics lead to its sound signals", async () => {
  await searchFor('34');
  await pressButton(/Rule 34 ·/);
  await pressButton('Altering to starboard');
  expect(screen.getByText(/I am altering my course to starboard/)).toBeOnTheScreen();
});

test.each([
  { type: 'rule', id: 'rule-15' },
  { type: 'term', id: 'abaft-the-beam' },
  { type: 'vessel', id: 'anchored-50m-or-more' },
  { type: 'shape', id: 'cylinder' },
  { type: 'signal', id: 'doubt' },
  { type: 'buoy', id: 'port-hand-b' },
  { type: 'flag', id: 'letter-a' },
  { type: 'flag', id: 'signal-nc' },
  { type: 'distress', id: 'orange-smoke' },
  { type: 'lifeSaving', id: 'shore-green-star' },
  { type: 'chapter', id: 'weather-tides' },
])('the bookmark of $type $id opens that item', async item => {
  const { store } = await launchApp();
  act(() => void store.dispatch(toggleBookmark(item)));
  await pressStudyHomeRow(/Bookmarks/);
  await pressButton(new RegExp(findStudyItem(item).titleEn));
  expect(screen.getByRole('button', { name: 'Remove bookmark' })).toBeOnTheScreen();
});

test('an Arabic result opens its chapter in Arabic while the app is in English', async () => {
  await searchFor('الانكسار');
  await pressButton(/Altitude corrections/);
  expect(screen.getByText(/^\d+ of \d+$/)).toBeOnTheScreen();
  expect(screen.getAllByText('الانكسار')).not.toHaveLength(0);
});

test("a match in a flag's Arabic meaning is shown at the top of its page", async () => {
  await searchFor('الغواص');
  await pressButton(/Flag A, Alfa/);
  expect(screen.getByText('From your search')).toBeOnTheScreen();
  expect(screen.getByText('غواص')).toBeOnTheScreen();
});

test('"morse lamp" opens the Morse trainer', async () => {
  await searchFor('morse lamp');
  await pressButton(/^Morse trainer/);
  expect(screen.getByRole('heading', { name: 'Morse trainer' })).toBeOnTheScreen();
});

test.each(SEARCHABLE_TOOLS)('search names $id as the Tools tab does', ({ id, nameEn, nameAr }) => {
  expect([nameEn, nameAr]).toEqual([
    toolsMessages.en[`tool.${id}`],
    toolsMessages.ar[`tool.${id}`],
  ]);
});
