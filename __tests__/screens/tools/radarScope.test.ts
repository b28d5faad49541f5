import fc from 'fast-check';
import { recordShapes } from '../../../src/components/diagrams/recordShapes';
import { createVector, ZERO_VECTOR } from '../../../src/domain/radar/planeVector';
import { buildTargetLayers } from '../../../src/screens/tools/Radar/scope/buildTargetLayers';
import {
  findNearestBoxPoint,
  layOutCallouts,
} from '../../../src/screens/tools/Radar/scope/layOutCallouts';
import {
  listBearingLabels,
  selectRangeLabelAngleDeg,
} from '../../../src/screens/tools/Radar/scope/layOutScaleLabels';
import { packTargets } from '../../../src/screens/tools/Radar/scope/packTargets';
import { recordMarks } from '../../../src/screens/tools/Radar/scope/recordMarks';
import {
  computeApproachOffsets,
  createCenteredView,
  createFramedView,
  createViewProjection,
  getOuterRadius,
  getUncoveredBounds,
} from '../../../src/screens/tools/Radar/scope/scopeView';
import { RADAR_COLORS } from '../../../src/styles/radarColors';
import { assertProperty } from '../../support/assertProperty';
import { copyToUiRuntime, loadSkiaApi } from '../../support/skia';

const AREA = { width: 388, height: 600, insets: { top: 56, bottom: 20, left: 0, right: 0 } };
const BOUNDS = getUncoveredBounds(AREA);
const VECTOR_MINUTES = 6;
const TARGET = {
  report: { shipTypeCode: 80, sogKn: 30, cogDeg: 270, headingDeg: 270 },
  offsetNm: createVector(90, 3),
  velocityKn: createVector(270, 30),
  risk: 'closing',
  isStale: false,
};

function buildLayers(targets, view, vectorMode = 'true') {
  const packedTargets = packTargets(targets, vectorMode);
  return copyToUiRuntime(buildTargetLayers)(packedTargets, view, VECTOR_MINUTES);
}

function isInsideBox({ x, y }, { left, top, right, bottom }) {
  return x >= left && x <= right && y >= top && y <= bottom;
}

test.each([
  ['north-up', 0, 'M284 360L194 360'],
  ['course-up on 090°', 90, 'M194 270L194 360'],
])(
  '%s, a vector runs from the target to her position after the vector time',
  (_name, upBearingDeg, expectedPath) => {
    const view = createCenteredView(AREA, 6, upBearingDeg);
    expect(buildLayers([TARGET], view)).toMatchObject([
      { colorName: 'tanker', vessels: expect.stringContaining(expectedPath) },
    ]);
  },
);

test('targets of one appearance share a layer, and the riskiest is drawn last', () => {
  const targets = [{ ...TARGET, risk: 'close' }, TARGET, TARGET, { ...TARGET, isStale: true }];
  const layers = buildLayers(targets, createCenteredView(AREA, 6, 0));
  expect(layers.map(layer => layer.id)).toEqual(['tanker-stale', 'tanker', 'danger']);
});

test('a stale close approach keeps its ring, in a layer of its own', () => {
  const target = { ...TARGET, risk: 'close', isStale: true };
  expect(buildLayers([target], createCenteredView(AREA, 6, 0))).toMatchObject([
    { id: 'danger-stale', outlines: expect.stringContaining('a17 17') },
  ]);
});

test('a relative vector follows the relative velocity', () => {
  const target = { ...TARGET, relativeVelocityKn: createVector(180, 10) };
  const [layer] = buildLayers([target], createCenteredView(AREA, 6, 0), 'relative');
  expect(layer.vessels).toContain('M284 360L284 390');
});

test.each([
  ['closing', 'M194 180L226 148'],
  ['close', 'M194 180L284 90'],
])('the vector of a %s target that points into the top captions is %s', (risk, expectedPath) => {
  const target = {
    ...TARGET,
    risk,
    offsetNm: createVector(0, 6),
    velocityKn: { east: 30, north: 30 },
  };
  expect(buildLayers([target], createCenteredView(AREA, 6, 0))).toMatchObject([
    { vessels: expect.stringContaining(expectedPath) },
  ]);
});

test('a vessel without a heading or a course is a dot without a vector', () => {
  const report = { sogKn: null, cogDeg: null, headingDeg: null };
  const [layer] = buildLayers(
    [{ ...TARGET, report, velocityKn: null }],
    createCenteredView(AREA, 6, 0),
  );
  expect(layer.vessels).toMatch(/^M284 360m-4.5 0a[^L]*$/);
});

test("own ship's transponder is not drawn", () => {
  expect(buildLayers([{ ...TARGET, risk: 'ownShip' }], createCenteredView(AREA, 6, 0))).toEqual([]);
});

test('the UI thread paints a target in the colour of her type', async () => {
  const skia = await loadSkiaApi();
  const picture = copyToUiRuntime(recordMarks)(skia, {
    underlay: recordShapes(skia, []),
    targets: packTargets([TARGET], 'true'),
    view: createCenteredView(AREA, 6, 0),
    vectorMinutes: VECTOR_MINUTES,
    colors: RADAR_COLORS.dark,
  });
  const surface = skia.Surface.Make(AREA.width, AREA.height);
  surface.getCanvas().drawPicture(picture);
  const imageInfo = { width: 1, height: 1, colorType: 4, alphaType: 3 };
  const pixel = Buffer.from(surface.makeImageSnapshot().readPixels(284, 361, imageInfo));
  expect(`#${pixel.toString('hex', 0, 3).toUpperCase()}`).toBe(RADAR_COLORS.dark.tanker);
});

test('at the CPA, each ship has run her own velocity for the TCPA', () => {
  const target = { ...TARGET, approach: { tcpaMinutes: 5.4 } };
  expect(computeApproachOffsets(target, createVector(0, 10))).toEqual({
    ownNm: { east: expect.closeTo(0), north: expect.closeTo(0.9) },
    targetNm: { east: expect.closeTo(0.3), north: expect.closeTo(0) },
  });
});

test('a framed view shows own ship and every framed offset', () => {
  const bearingArbitrary = fc.integer({ min: 0, max: 359 });
  const offsetArbitrary = fc
    .tuple(bearingArbitrary, fc.double({ min: 0, max: 40, noNaN: true }))
    .map(([bearingDeg, rangeNm]) => createVector(bearingDeg, rangeNm));
  assertProperty(
    fc.property(fc.array(offsetArbitrary), bearingArbitrary, (offsetsNm, upBearingDeg) => {
      const { getPoint } = createViewProjection(createFramedView(AREA, offsetsNm, upBearingDeg));
      for (const offsetNm of [ZERO_VECTOR, ...offsetsNm])
        expect(isInsideBox(getPoint(offsetNm), BOUNDS)).toBe(true);
    }),
  );
});

test('two dangerous targets are both labelled, and no label covers one of them or own ship', () => {
  const ownPoint = { x: 194, y: 360 };
  const pointArbitrary = fc.record({
    x: fc.integer({ min: 14, max: 374 }),
    y: fc.integer({ min: 180, max: 540 }),
  });
  const space = { bounds: BOUNDS, ownPoint, reservedBoxes: [], avoidedPoints: [], textScale: 1 };
  assertProperty(
    fc.property(fc.tuple(pointArbitrary, pointArbitrary), anchors => {
      const callouts = anchors.map(anchor => ({
        anchor,
        gap: 25,
        title: 'ARABIAN DAWN',
        detail: 'CPA 0.35 NM · 14 min',
      }));
      const coveredPoints = layOutCallouts(callouts, space).map(({ box }) =>
        [ownPoint, ...anchors].filter(point => isInsideBox(point, box)),
      );
      expect(coveredPoints).toEqual([[], []]);
    }),
  );
});

test.each([
  ['closing', 0],
  ['close', 1],
])('under the readings, a target whose risk is %s has %i layers', (risk, expectedCount) => {
  const target = { ...TARGET, risk, offsetNm: createVector(0, 8) };
  expect(buildLayers([target], createCenteredView(AREA, 6, 0))).toHaveLength(expectedCount);
});

test.each([1, 1.4, 2])('at text scale %f, a target on the outer ring is drawn', textScale => {
  const target = { ...TARGET, offsetNm: createVector(0, 6) };
  expect(buildLayers([target], createCenteredView(AREA, 6, 0, textScale))).toHaveLength(1);
});

test("the rings' labels avoid own course and a target", () => {
  const view = createCenteredView(AREA, 6, 0);
  const symbolPoints = [createViewProjection(view).getPoint(createVector(30, 4))];
  expect(selectRangeLabelAngleDeg(view, 0, { coveredBoxes: [], symbolPoints }, 1)).toBe(-30);
});

test("where every direction has a target, the rings' labels cover the fewest", () => {
  const view = createCenteredView(AREA, 6, 0);
  const { getPoint } = createViewProjection(view);
  const bearingsDeg = [0, 0, 30, 60, 120, 150, 180, 210, 240, 300, 330];
  const symbolPoints = bearingsDeg.map(bearingDeg => getPoint(createVector(bearingDeg, 4)));
  expect(selectRangeLabelAngleDeg(view, null, { coveredBoxes: [], symbolPoints }, 1)).toBe(30);
});

test.each([1, 2])('at text scale %i, no bearing label touches the outer ring', textScale => {
  const view = createCenteredView(AREA, 6, 17, textScale);
  const center = { x: view.centerX, y: view.centerY };
  const distances = listBearingLabels(view, textScale).map(({ box }) => {
    const { x, y } = findNearestBoxPoint(box, center);
    return Math.hypot(x - center.x, y - center.y);
  });
  expect(distances.length).toBeGreaterThanOrEqual(6);
  expect(Math.min(...distances)).toBeGreaterThan(getOuterRadius(view));
});

test('in a narrow picture, a callout is shortened instead of leading across own ship', () => {
  const bounds = { left: 8, top: 140, right: 312, bottom: 410 };
  const callout = {
    anchor: { x: 154, y: 352 },
    gap: 25,
    title: 'ARABIAN DAWN',
    detail: 'CPA 0.38 NM · 15 min',
    shortDetail: 'CPA 0.38 NM',
  };
  const [{ box, detail }] = layOutCallouts([callout], {
    bounds,
    ownPoint: { x: 160, y: 287 },
    reservedBoxes: [{ ...bounds, top: 380 }],
    avoidedPoints: [],
    textScale: 1,
  });
  expect(detail).toBe('CPA 0.38 NM');
  expect(box.top).toBeGreaterThan(287);
});

test('the most urgent target keeps its callout when other dangerous targets surround it', () => {
  const anchors = [
    { x: 200, y: 380 },
    { x: 200, y: 362 },
    { x: 182, y: 385 },
    { x: 218, y: 385 },
  ];
  const callouts = anchors.map((anchor, index) => ({
    id: `${index}`,
    anchor,
    gap: 25,
    title: 'A',
  }));
  const [firstCallout] = layOutCallouts(callouts, {
    bounds: BOUNDS,
    ownPoint: { x: 200, y: 400 },
    reservedBoxes: [],
    avoidedPoints: anchors,
    textScale: 1,
  });
  expect(firstCallout.id).toBe('0');
});

test('of two adjacent targets, each callout is nearer to its own', () => {
  const callouts = [
    { title: 'ARABIAN DAWN', anchor: { x: 204, y: 297 } },
    { title: 'CORAL BAY', anchor: { x: 175, y: 318 } },
  ].map(callout => ({
    ...callout,
    gap: 25,
    detail: 'CPA 0.38 NM · 15 min',
    shortDetail: 'CPA 0.38 NM',
  }));
  const positionedCallouts = layOutCallouts(callouts, {
    bounds: { left: 8, top: 56, right: 412, bottom: 366 },
    ownPoint: { x: 210, y: 223 },
    reservedBoxes: [8, 352].map(left => ({ left, top: 306, right: left + 60, bottom: 366 })),
    avoidedPoints: [],
    textScale: 1,
  });
  const nearestIndexes = positionedCallouts.map(({ box }) => {
    const distances = callouts.map(({ anchor }) => {
      const { x, y } = findNearestBoxPoint(box, anchor);
      return Math.hypot(x - anchor.x, y - anchor.y);
    });
    return distances.indexOf(Math.min(...distances));
  });
  expect(nearestIndexes).toEqual([0, 1]);
});

test('a framed view draws no ordinary target under its captions', () => {
  const view = createFramedView(AREA, [createVector(180, 3)], 0);
  const offsetNm = createViewProjection(view).getOffsetNm({ x: 60, y: BOUNDS.top + 10 });
  expect(buildLayers([{ ...TARGET, offsetNm }], view)).toEqual([]);
});
