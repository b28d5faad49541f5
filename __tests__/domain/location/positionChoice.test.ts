import {
  resolveChosenPosition,
  resolveOwnPosition,
} from '../../../src/domain/location/positionChoice';

const FIX = { lat: 25, lon: 55 };
const DOVER = { lat: 51.1, lon: 1.3, portId: 'dover' };

function createArguments(source, status) {
  const fix = status === 'tracking' ? FIX : null;
  return [
    { source, manualPosition: DOVER },
    { fix, lastGoodFix: FIX, location: { status, fix } },
  ];
}

test.each([
  ['manual', 'tracking', DOVER],
  ['fallback', 'denied', DOVER],
  ['fallback', 'tracking', FIX],
  ['gps', 'tracking', FIX],
  ['gps', 'searching', FIX],
  ['gps', 'blocked', null],
])('the chosen position for %s while %s is %j', (source, status, expectedPosition) => {
  expect(resolveChosenPosition(...createArguments(source, status)).position).toBe(expectedPosition);
});

test.each([
  ['manual', 'tracking', FIX],
  ['manual', 'searching', null],
  ['manual', 'denied', DOVER],
  ['gps', 'denied', null],
])('the own position for %s while %s is %j', (source, status, expectedPosition) => {
  expect(resolveOwnPosition(...createArguments(source, status)).position).toBe(expectedPosition);
});
