import fc from 'fast-check';
import { vesselCatalog } from '../../../src/catalog/vessels';
import { areBoxesOverlapping } from '../../../src/components/lights/layOutCallouts';
import { buildLightCallouts, listPartBoxes } from '../../../src/components/lights/lightCallouts';
import { SCENE_FRAME } from '../../../src/components/lights/sceneFrame';
import { fitVessel, getCanvasPoint } from '../../../src/components/lights/vesselPlacement';
import { projectLights } from '../../../src/domain/lights/getVisibleLights';
import { isBearingInArc, listArcSpans } from '../../../src/domain/lights/light';
import { getTranslator } from '../../../src/i18n/getTranslator';
import { assertProperty } from '../../support/assertProperty';

const TEXT = {
  t: getTranslator('en').getFixedT(null, 'lights'),
  formatRange: light => `${light.rangeNm} NM`,
  fontSize: 10.5,
};
const vessels = fc
  .constantFrom(...vesselCatalog.listAll().map(({ id }) => id))
  .map(vesselCatalog.getById);
const bearings = fc.integer({ min: 1, max: 359 });

const buildCallouts = (vessel, bearingDeg) =>
  buildLightCallouts({ vessel, bearingDeg, isMakingWay: true }, TEXT);

test("on a large ship's starboard bow, the callouts name three lights and their ranges", () => {
  const callouts = buildCallouts(vesselCatalog.getById('power-driven-50m-or-more'), 60);
  expect(callouts.map(({ labels }) => labels.map(({ text }) => text))).toEqual([
    ['After masthead light', '6 NM'],
    ['Forward masthead light', '6 NM'],
    ['Starboard sidelight', '3 NM'],
  ]);
});

test("on a large ship's starboard bow, no callout touches the deckhouse or the cargo", () => {
  const vessel = vesselCatalog.getById('power-driven-50m-or-more');
  const partBoxes = listPartBoxes({ vessel, bearingDeg: 60 }, fitVessel(vessel, 60, SCENE_FRAME));

  const overlaps = buildCallouts(vessel, 60).filter(({ box }) =>
    partBoxes.some(partBox => areBoxesOverlapping(partBox, box)),
  );

  expect(overlaps).toEqual([]);
});

test('no callout covers a light or another callout', () => {
  assertProperty(
    fc.property(vessels, bearings, (vessel, bearingDeg) => {
      const placement = fitVessel(vessel, bearingDeg, SCENE_FRAME);
      const obstacles = projectLights(vessel, bearingDeg).map(light => ({
        ...getCanvasPoint(light, placement),
        width: 7,
        height: 7,
      }));
      for (const { box } of buildCallouts(vessel, bearingDeg)) {
        expect(obstacles.filter(obstacle => areBoxesOverlapping(obstacle, box))).toEqual([]);
        obstacles.push(box);
      }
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
