import { HOUR_MS, SECOND_MS } from '../../src/domain/time';
import { NAUTICAL_MILE_M } from '../../src/domain/units/convertUnits';
import { createFakeLocation, type FakeLocation } from './fakeLocation';

const FIX_INTERVAL_MS = SECOND_MS;

interface SimulatedLocation extends FakeLocation {
  /** With false the periodic fixes stop, so that only `emitFix` delivers one. */
  setSignalAvailable(isAvailable: boolean): void;
}

/** A fake location that advances by its speed and course and delivers a fix every second. */
export function createSimulatedLocation(): SimulatedLocation {
  const location = createFakeLocation();
  let isSignalAvailable = true;

  setInterval(() => {
    const { sogKn, cogDeg } = location.getReading();
    if (sogKn !== null && cogDeg !== null) {
      location.movePosition(cogDeg, (sogKn * NAUTICAL_MILE_M * FIX_INTERVAL_MS) / HOUR_MS);
    }
    if (isSignalAvailable) location.emitFix();
  }, FIX_INTERVAL_MS);

  return {
    ...location,
    setSignalAvailable(isAvailable) {
      isSignalAvailable = isAvailable;
    },
  };
}
