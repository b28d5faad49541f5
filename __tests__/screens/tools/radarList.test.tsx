import { act, fireEvent, screen } from '@testing-library/react-native';
import { SECOND_MS } from '../../../src/domain/time';
import { createReport, emitFix, openRadar, serveVessels } from '../../support/radar';

const TOUCH_EVENT = { nativeEvent: { pageX: 100, pageY: 600 } };

/** Touches the first row, which shows NORTH, and then turns own ship so that it shows SOUTH. */
async function reorderDuringTouch() {
  const motion = { sogKn: 0, ts: Date.now() / SECOND_MS };
  const { services } = await openRadar(
    serveVessels([
      createReport({ ...motion, mmsi: '470000001', name: 'NORTH', lat: 25.35 + 2 / 60 }),
      createReport({ ...motion, mmsi: '470000002', name: 'SOUTH', lat: 25.35 - 2 / 60 }),
    ]),
  );
  await emitFix(services, { sogKn: 10, cogDeg: 0 });
  fireEvent(screen.getByRole('button', { name: /^NORTH · Close/ }), 'pressIn', TOUCH_EVENT);
  await emitFix(services, { sogKn: 10, cogDeg: 180 });
  return screen.getByRole('button', { name: /^SOUTH · Close/ });
}

test('a touch opens the target on which it began, although the order changes', async () => {
  const firstRow = await reorderDuringTouch();
  await act(async () => fireEvent.press(firstRow, TOUCH_EVENT));
  expect(screen.getByRole('heading', { name: /NORTH/ })).toBeOnTheScreen();
});

test("after a cancelled touch, a screen reader's press opens the row's current target", async () => {
  const firstRow = await reorderDuringTouch();
  await act(async () => fireEvent.press(firstRow, { nativeEvent: {} }));
  expect(screen.getByRole('heading', { name: /SOUTH/ })).toBeOnTheScreen();
});
