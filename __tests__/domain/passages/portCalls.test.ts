import { portCatalog } from '../../../src/catalog/ports';
import { computeLegs } from '../../../src/domain/passages/legs';
import { listPortCalls, predictPortTide } from '../../../src/domain/passages/portCalls';
import { findNextHighWater } from '../../../src/domain/tides/tideExtremes';
import { HOUR_MS } from '../../../src/domain/time';

const MUSCAT = portCatalog.getById('muscat');
const APPROACH = { lat: MUSCAT.lat + 0.05, lon: MUSCAT.lon };
const OFFSHORE = { lat: MUSCAT.lat + 1, lon: MUSCAT.lon };

test('a round trip calls at its port twice, at the nearest waypoints', () => {
  const legs = computeLegs([MUSCAT, APPROACH, OFFSHORE, APPROACH, MUSCAT]);
  expect(listPortCalls(portCatalog.listAll(), legs)).toMatchObject([
    { port: { id: 'muscat' }, waypointIndex: 0 },
    { port: { id: 'muscat' }, waypointIndex: 4 },
  ]);
});

test('an hour before high water, the tide rises towards the tide table’s high water', () => {
  const highWater = findNextHighWater(MUSCAT, Date.UTC(2027, 0, 8));
  const tide = predictPortTide(MUSCAT, highWater.timeMs - HOUR_MS);
  expect(tide).toMatchObject({
    isRising: true,
    nextExtremes: [{ kind: 'high', timeMs: highWater.timeMs }, { kind: 'low' }],
  });
});

test('no tide is predicted outside the supported years', () => {
  expect(predictPortTide(MUSCAT, Date.UTC(2100, 0, 1))).toBeNull();
});
