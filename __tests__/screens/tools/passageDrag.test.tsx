import { act, screen } from '@testing-library/react-native';
import { MapTouchArea } from '../../../src/map/MapTouchArea';
import { advanceTime, launchApp } from '../../support/app';
import { importFile } from '../../support/passages';
import { createWeatherServices } from '../../support/weather';

const DESTINATION_HANDLE = { kind: 'waypoint', index: 1 };
const OPEN_SEA = { lat: 26.6, lon: 52.4 };
const QATAR = { lat: 25.5, lon: 51.2 };

async function openCalmPassage() {
  const app = await launchApp(createWeatherServices(() => ({ windKn: 10 })));
  await importFile(app, { name: 'Calm.csv', text: 'Lat,Lon\n26,53\n26.5,52.5' });
  await advanceTime(1000);
  expect(screen.getAllByText('Within limits')).toHaveLength(2);
}

function emitHandleEvent(eventName, position) {
  const { handleEvents } = screen.UNSAFE_getByType(MapTouchArea).props;
  act(() => handleEvents[eventName](position && { handle: DESTINATION_HANDLE, position }));
}

beforeEach(openCalmPassage);

test('nothing is within limits while a waypoint moves', () => {
  emitHandleEvent('onDragChange', OPEN_SEA);

  expect(screen.queryByText(/within limits/i)).toBeNull();
  expect(screen.getByRole('adjustable', { name: 'Departure' })).toHaveAccessibilityValue({
    text: /Not checked/,
  });
});

test('a pause in a drag checks the dragged route', async () => {
  emitHandleEvent('onDragChange', QATAR);
  await advanceTime(200);
  await advanceTime(200);

  expect(screen.getByText('Crosses land')).toBeOnTheScreen();
});

test('a cancelled drag restores the verdicts', () => {
  emitHandleEvent('onDragChange', QATAR);
  emitHandleEvent('onDragChange', null);

  expect(screen.getAllByText('Within limits')).toHaveLength(2);
});

test('a leg is not within limits before its land check', () => {
  emitHandleEvent('onDrop', OPEN_SEA);

  // The one that remains is the departure strip's legend, which describes the weather only.
  expect(screen.getAllByText('Within limits')).toHaveLength(1);
});
