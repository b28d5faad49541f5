import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/app';
import { openPlanner, typeWaypoint } from '../support/passages';
import { pressText } from '../support/tides';

test('saving a passage with one waypoint is blocked, with an error', async () => {
  const { store } = await launchApp();
  await openPlanner();
  await pressText('New passage');
  await typeWaypoint('26 34.5 N 56 15 E');

  await pressText('Save passage');

  expect(screen.getByText('26°34.5′N 056°15.0′E')).toBeOnTheScreen();
  expect(screen.getByText('A passage needs at least 2 waypoints.')).toBeOnTheScreen();
  expect(store.getState().passages).toEqual({});
});
