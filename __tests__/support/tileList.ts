import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './app';

const BATCH_COUNT = 5;

/** Gives the `TileList` in front a viewport, without which it renders only its first rows. */
export async function renderAllTiles() {
  const list = screen.getByTestId('tile-list');
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  fireEvent(list, 'contentSizeChange', 390, 844);
  for (let index = 0; index < BATCH_COUNT; index++) await advanceTime(60);
}
