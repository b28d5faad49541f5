import {
  createWaypoint,
  MAX_STAY_MS,
  MAX_WAYPOINT_COUNT,
  waypointsSchema,
} from '../../../src/domain/passages/passage';
import {
  createDraft,
  createEmptyPlan,
  parseDraft,
} from '../../../src/domain/passages/passageDraft';
import { DEFAULT_UNITS } from '../../../src/domain/units/unitPreferences';
import { passageDraftsFormat } from '../../../src/store/passages/passageDraftsSlice';
import { encodeStoredValue, isValueOversized } from '../../../src/store/persistence/storageFormat';

const WAYPOINTS = [createWaypoint({ lat: 25, lon: 54 }), createWaypoint({ lat: 26, lon: 54 })];
const PLAN = { ...createEmptyPlan(0), waypoints: WAYPOINTS };

function parseSpeed(text, speedUnit = 'kn') {
  const draft = createDraft(PLAN, { ...DEFAULT_UNITS, speed: speedUnit });
  return parseDraft({ ...draft, fieldTexts: { ...draft.fieldTexts, speedKn: text } })?.speedKn;
}

test.each([
  ['0.5', 0.5],
  ['40', 40],
  ['١٢٫٥', 12.5],
  ['12,5', 12.5],
])('the speed %s is accepted', (text, expectedSpeedKn) => {
  expect(parseSpeed(text)).toBe(expectedSpeedKn);
});

test.each(['', '0', '0.49', '40.1', 'fast'])('the speed "%s" is refused', text => {
  expect(parseSpeed(text)).toBeUndefined();
});

test('the greatest speed in another unit is stored as 40 kn', () => {
  expect(parseSpeed('20.58', 'mps')).toBe(40);
});

test.each(['ض', 'ﻻ', '"', '🚢', 'a\u0001', 'a\ud800'])(
  'the largest draft, with names of %j, fits one stored value',
  text => {
    const waypoint = createWaypoint({ lat: -12.123456789, lon: -123.123456789 }, text.repeat(500));
    const waypoints = Array(MAX_WAYPOINT_COUNT).fill(waypoint);
    const draft = createDraft({ ...PLAN, name: waypoint.name, waypoints }, DEFAULT_UNITS);
    expect(isValueOversized(encodeStoredValue(passageDraftsFormat, draft))).toBe(false);
  },
);

test('showing a saved passage in other units does not change its speed or limits', () => {
  const draft = createDraft(PLAN, { ...DEFAULT_UNITS, speed: 'mps', depth: 'ft' });
  expect(parseDraft(draft, PLAN)).toEqual(PLAN);
});

test('the largest draft with Arabic names fits one stored value with every option set', () => {
  const options = { isGreatCircle: true, speedKn: 12.3456, stayMs: MAX_STAY_MS };
  const waypoint = createWaypoint({ lat: -12.123456, lon: -123.123456 }, 'ض'.repeat(500), options);
  const draft = createDraft(
    { ...PLAN, waypoints: Array(MAX_WAYPOINT_COUNT).fill(waypoint) },
    DEFAULT_UNITS,
  );
  expect(isValueOversized(encodeStoredValue(passageDraftsFormat, draft))).toBe(false);
});

test.each([
  null,
  { lat: 1, lon: 1 },
  { name: '', lat: 91, lon: 1 },
  { name: '', lat: 1, lon: 1, speedKn: 0 },
])('the stored waypoint %j is invalid', waypoint => {
  expect(waypointsSchema.safeParse([waypoint]).success).toBe(false);
});
