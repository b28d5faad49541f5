import fc from 'fast-check';
import powerDrivenRecords from '../../../content/vessels/1-power.json';
import { vesselCatalog } from '../../../src/catalog/vessels';
import { getAspect } from '../../../src/domain/lights/aspect';
import { getVisibleLights, projectLights } from '../../../src/domain/lights/getVisibleLights';
import { isLightOn } from '../../../src/domain/lights/light';
import { assertProperty } from '../../support/assertProperty';

const [ship] = powerDrivenRecords;
const MASTHEADS = ['masthead', 'masthead'];

test.each([
  [0, [...MASTHEADS, 'starboardSidelight', 'portSidelight']],
  [1, [...MASTHEADS, 'starboardSidelight']],
  [112, [...MASTHEADS, 'starboardSidelight']],
  [113, ['sternlight']],
  [247, ['sternlight']],
  [248, [...MASTHEADS, 'portSidelight']],
  [359, [...MASTHEADS, 'portSidelight']],
  [360, [...MASTHEADS, 'starboardSidelight', 'portSidelight']],
  [-1, [...MASTHEADS, 'portSidelight']],
])('from %d° a power-driven vessel shows %j', (bearingDeg, expectedKinds) => {
  expect(getVisibleLights(ship, bearingDeg).map(light => light.kind)).toEqual(expectedKinds);
});

test.each([
  [112, false],
  [113, true],
  [247, true],
  [248, false],
])('from %d° the towing light is visible: %s', (bearingDeg, isExpected) => {
  const lights = getVisibleLights(vesselCatalog.getById('towing-short-tow'), bearingDeg);
  expect(lights.some(light => light.kind === 'towing')).toBe(isExpected);
});

test('no vessel is dark from any bearing, making way or stopped', () => {
  assertProperty(
    fc.property(
      fc.double({ min: -720, max: 720, noNaN: true }),
      fc.boolean(),
      (bearingDeg, isMakingWay) =>
        vesselCatalog
          .listAll()
          .every(vessel => getVisibleLights(vessel, bearingDeg, isMakingWay).length > 0),
    ),
  );
});

test.each([
  [0, 0],
  [30, 22],
  [90, 44],
  [270, -44],
])(
  'from %d° the lower masthead light is %d m to the right of the higher',
  (bearingDeg, expectedOffsetM) => {
    const [higher, lower] = projectLights(ship, bearingDeg).sort(
      (left, right) => right.heightM - left.heightM,
    );
    expect(lower.rightM - higher.rightM).toBeCloseTo(expectedOffsetM);
  },
);

test('a purse seiner’s yellow lights alternate every second', () => {
  const lights = vesselCatalog.getById('purse-seining').lights.filter(light => light.flash);
  const states = [0, 999, 1000, 1999].map(timeMs => lights.map(light => isLightOn(light, timeMs)));
  expect(states).toEqual([
    [true, false],
    [true, false],
    [false, true],
    [false, true],
  ]);
});

test.each([
  [0, 'ahead'],
  [1, 'starboardBow'],
  [90, 'starboardBeam'],
  [135, 'starboardQuarter'],
  [180, 'astern'],
  [225, 'portQuarter'],
  [270, 'portBeam'],
  [359, 'portBow'],
])('the aspect from %d° is %s', (bearingDeg, expectedAspect) => {
  expect(getAspect(bearingDeg)).toBe(expectedAspect);
});
