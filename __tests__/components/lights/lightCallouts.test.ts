import fc from 'fast-check';
import { vesselCatalog } from '../../../src/catalog/vessels';
import { listBearingsDeg } from '../../../src/components/diagrams/polarGeometry';
import { crossesBox, isBoxClear } from '../../../src/components/lights/layOutCallouts';
import { layOutScene } from '../../../src/components/lights/layOutScene';
import {
  buildLightCallouts,
  listLightNames,
  listPartBoxes,
} from '../../../src/components/lights/lightCallouts';
import { LAMP_RADIUS, SCENE_FRAME } from '../../../src/components/lights/sceneFrame';
import { fitVessel, getCanvasPoint } from '../../../src/components/lights/vesselPlacement';
import { projectLights } from '../../../src/domain/lights/getVisibleLights';
import { isBearingInArc, listArcSpans } from '../../../src/domain/lights/light';
import { getTranslator } from '../../../src/i18n/getTranslator';
import { assertProperty } from '../../support/assertProperty';

const t = getTranslator('en').getFixedT(null, 'lights');
const INSETS = { top: 56, bottom: 16, left: 0, right: 0 };
const PHONE_LAYOUT = layOutScene({ width: 390, height: 347, insets: INSETS });
const vessels = fc
  .constantFrom(...vesselCatalog.listAll().map(({ id }) => id))
  .map(vesselCatalog.getById);
const bearings = fc.integer({ min: 1, max: 359 });

function buildCallouts(vessel, bearingDeg, layout = PHONE_LAYOUT, fontSize = 12) {
  const view = { vessel, bearingDeg, isMakingWay: true };
  const names = listLightNames(t, view, light => `${light.rangeNm} NM`);
  return buildLightCallouts(view, names, layout, fontSize);
}

test("on a large ship's starboard bow, the callouts name three lights and their ranges", () => {
  const callouts = buildCallouts(vesselCatalog.getById('power-driven-50m-or-more'), 60);
  expect(callouts.map(({ request }) => [request.name, request.detail])).toEqual([
    ['After masthead light', '6 NM'],
    ['Forward masthead light', '6 NM'],
    ['Starboard sidelight', '3 NM'],
  ]);
});

test.each([
  { width: 390, height: 347, fontSize: 12 },
  { width: 320, height: 297, fontSize: 11 },
  { width: 288, height: 196, fontSize: 11 },
])(
  "at $width points, no callout touches a large ship's deckhouse or cargo",
  ({ fontSize, ...size }) => {
    const layout = layOutScene({ ...size, insets: INSETS });
    const vessel = vesselCatalog.getById('power-driven-50m-or-more');
    const { hullBoxes } = listPartBoxes(
      { vessel, bearingDeg: 60 },
      fitVessel(vessel, 60, layout.frame),
    );

    const overlaps = buildCallouts(vessel, 60, layout, fontSize).filter(
      ({ box }) => !isBoxClear(box, hullBoxes),
    );

    expect(overlaps).toEqual([]);
  },
);

describe.each(['en', 'ar'])('in language %s, for every vessel and bearing', language => {
  const translate = getTranslator(language).getFixedT(null, 'lights');

  function listScenes({ fontSize, ...size }) {
    const layout = layOutScene({ ...size, insets: INSETS });
    return vesselCatalog.listAll().flatMap(vessel => {
      const names = listLightNames(translate, { vessel, isMakingWay: true }, () => '3 NM');
      return listBearingsDeg(5).map(bearingDeg => {
        const view = { vessel, bearingDeg, isMakingWay: true };
        return {
          id: `${vessel.id} at ${bearingDeg}°`,
          callouts: buildLightCallouts(view, names, layout, fontSize),
          visibleCount: names.filter(({ light }) => isBearingInArc(light, bearingDeg)).length,
          ...listPartBoxes(view, fitVessel(vessel, bearingDeg, layout.frame)),
        };
      });
    });
  }

  test.each([
    { width: 320, height: 297, fontSize: 11 },
    { width: 390, height: 347, fontSize: 12 },
    { width: 820, height: 650, fontSize: 14 },
  ])('at $width points, no callout is within a point of the hull', size => {
    const touchesHull = ({ box }, hullBoxes) =>
      !isBoxClear({ ...box, top: box.top - 1, bottom: box.bottom + 1 }, hullBoxes);

    const failedScenes = listScenes(size).filter(({ callouts, hullBoxes }) =>
      callouts.some(callout => touchesHull(callout, hullBoxes)),
    );

    expect(failedScenes.map(({ id }) => id)).toEqual([]);
  });

  test.each([
    ['no leader crosses another callout', (first, second) => crossesBox(first.leader, second.box)],
    [
      'the callouts on one side of a mast are in the order of their lights',
      (first, second) =>
        first.isLeftOfLamp === second.isLeftOfLamp &&
        first.request.anchor.x === second.request.anchor.x &&
        first.request.anchor.y < second.request.anchor.y &&
        first.box.top > second.box.top,
    ],
  ])('at 390 points, %s', (_description, hasConflict) => {
    const failedScenes = listScenes({ width: 390, height: 347, fontSize: 12 }).filter(
      ({ callouts }) =>
        callouts.some(first =>
          callouts.some(second => first !== second && hasConflict(first, second)),
        ),
    );

    expect(failedScenes.map(({ id }) => id)).toEqual([]);
  });

  test('at 390 points, each light in sight has a callout', () => {
    const failedScenes = listScenes({ width: 390, height: 347, fontSize: 12 }).filter(
      ({ callouts, visibleCount }) => callouts.length < visibleCount,
    );

    expect(failedScenes.map(({ id }) => id)).toEqual([]);
  });
});

test("each of a dredger's seven callouts is within 30 points of its lamp's height", () => {
  const callouts = buildCallouts(vesselCatalog.getById('dredging'), 60);

  const distantNames = callouts
    .filter(({ request: { anchor }, box }) => Math.abs((box.top + box.bottom) / 2 - anchor.y) > 30)
    .map(({ request }) => request.name);

  expect(callouts).toHaveLength(7);
  expect(distantNames).toEqual([]);
});

test('no callout covers a light or another callout', () => {
  assertProperty(
    fc.property(vessels, bearings, (vessel, bearingDeg) => {
      const placement = fitVessel(vessel, bearingDeg, PHONE_LAYOUT.frame);
      const obstacles = projectLights(vessel, bearingDeg)
        .map(light => getCanvasPoint(light, placement))
        .map(({ x, y }) => ({ left: x - 4, right: x + 4, top: y - 4, bottom: y + 4 }));
      for (const { box } of buildCallouts(vessel, bearingDeg)) {
        expect(isBoxClear(box, obstacles)).toBe(true);
        obstacles.push(box);
      }
    }),
  );
});

test('a scene of any size keeps its lamps at least as far apart as a NightScene does', () => {
  const sizes = fc.integer({ min: 150, max: 1400 });
  assertProperty(
    fc.property(sizes, sizes, (width, height) => {
      const { frame, lampRadius } = layOutScene({ width, height, insets: INSETS });
      const scale = lampRadius / LAMP_RADIUS;
      expect(frame.width).toBeGreaterThan(SCENE_FRAME.width * scale - 0.001);
      expect(frame.height).toBeGreaterThan(SCENE_FRAME.height * scale - 0.001);
    }),
  );
});

test("the slider's spans cover exactly the bearings from which a light is seen", () => {
  assertProperty(
    fc.property(vessels, bearings, (vessel, bearingDeg) => {
      for (const light of vessel.lights) {
        const isInSpan = listArcSpans(light).some(
          ({ startDeg, endDeg }) => startDeg <= bearingDeg && bearingDeg <= endDeg,
        );
        expect(isInSpan).toBe(isBearingInArc(light, bearingDeg));
      }
    }),
  );
});
