import { act } from '@testing-library/react-native';
import chapterLoaders from '../../../generated/chapters/loaders';
import { toggleBookmark } from '../../../src/store/study/bookmarksSlice';
import { launchApp, openTab, pressButton, pressStudyHomeRow } from '../../support/app';

test('only the reader loads chapter text, and only its own', async () => {
  const moduleNames = Object.keys(chapterLoaders);
  for (const name of moduleNames) jest.spyOn(chapterLoaders, name);
  const { store } = await launchApp();
  act(() => void store.dispatch(toggleBookmark({ type: 'chapter', id: 'weather-tides' })));
  await pressStudyHomeRow(/Bookmarks/);
  await pressButton('Back');
  await pressButton(/41 rules/);
  await pressButton(/Crossing situation/);
  await pressButton('Back');
  await openTab('Books');
  await pressButton(/Ship Handling/);
  await pressButton(/Anchoring/);

  const loadedNames = moduleNames.filter(name => chapterLoaders[name].mock.calls.length > 0);
  expect(loadedNames).toEqual(['handling-anchoring.en']);
});
