import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './app';

const BATCH_COUNT = 5;

/** Mounts every batch of the list in front. A virtualized one first needs a viewport. */
export async function renderAllTiles() {
  const list = screen.queryByTestId('tile-list');
  if (list) {
    fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
    fireEvent(list, 'contentSizeChange', 390, 844);
  }
  for (let index = 0; index < BATCH_COUNT; index++) await advanceTime(60);
}
