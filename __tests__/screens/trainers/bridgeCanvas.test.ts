import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { scenarioCatalog } from '../../../src/catalog/encounters';
import { vesselCatalog } from '../../../src/catalog/vessels';
import { recordPicture } from '../../../src/components/diagrams/skia';
import { listSightings } from '../../../src/domain/encounters/sightings';
import { createInitialFrame } from '../../../src/domain/encounters/simulation';
import { getVisibleLights } from '../../../src/domain/lights/getVisibleLights';
import { LIGHT_COLORS } from '../../../src/domain/lights/light';
import { formatBearing } from '../../../src/domain/text/formatNumbers';
import { rasterizeTextures } from '../../../src/screens/trainers/simulator/EncounterBridge/canvas/textures';
import { createPose } from '../../../src/screens/trainers/simulator/EncounterBridge/pose';
import { createScopeScale } from '../../../src/screens/trainers/simulator/EncounterBridge/radar/scopeScale';
import {
  drawScope,
  recordScope,
} from '../../../src/screens/trainers/simulator/EncounterBridge/radar/scopeScene';
import {
  drawCompassTape,
  recordCompassTape,
} from '../../../src/screens/trainers/simulator/EncounterBridge/view/compassTape';
import {
  drawScenery,
  recordScenery,
  recordViewTextures,
} from '../../../src/screens/trainers/simulator/EncounterBridge/view/scenery';
import { formatTapeFigure } from '../../../src/screens/trainers/simulator/EncounterBridge/view/tapeGeometry';
import {
  createVesselRecorder,
  drawVessel,
} from '../../../src/screens/trainers/simulator/EncounterBridge/view/vessels';
import { createViewGeometry } from '../../../src/screens/trainers/simulator/EncounterBridge/view/viewGeometry';
import { DECK_COLORS, PLAN_VIEW_COLORS } from '../../../src/styles/bridgeColors';
import { COLORS_BY_THEME } from '../../../src/styles/colors';
import { PAINT_COLORS } from '../../../src/styles/markColors';
import { NAVIGATION_LIGHT_COLORS, SHAPE_COLORS } from '../../../src/styles/vesselColors';
import { assertProperty } from '../../support/assertProperty';
import { buildShip } from '../../support/encounters';
import { copyToUiRuntime, loadSkiaApi } from '../../support/skia';

const SIZE = 380;
const CENTER = SIZE / 2;
const THEME = { name: 'dark', colors: COLORS_BY_THEME.dark };
const VIEW = { width: SIZE, height: SIZE, topInset: 0, leftInset: 0, targetCount: 1 };
/** 5 points for each degree. */
const GEOMETRY = createViewGeometry(VIEW);

let skia;

beforeAll(async () => {
  skia = await loadSkiaApi();
});

/** Runs `drawScene` as the UI thread does. The result finds the centre of a colour's pixels. */
function renderWorklet(drawScene, frame, ...sceneArguments) {
  const surface = skia.Surface.Make(SIZE, SIZE);
  const picture = copyToUiRuntime(recordPicture)(skia, canvas =>
    copyToUiRuntime(drawScene)({ ...frame, canvas }, ...sceneArguments),
  );
  surface.getCanvas().clear(skia.Color('transparent'));
  surface.getCanvas().drawPicture(picture);
  const imageInfo = { width: SIZE, height: SIZE, colorType: 4, alphaType: 3 }; // RGBA
  const bytes = Buffer.from(surface.getCanvas().readPixels(0, 0, imageInfo));
  surface.dispose();

  return function findColor(color) {
    const pixel = Buffer.from(`${color.slice(1)}FF`, 'hex');
    const indices = [];
    for (let offset = bytes.indexOf(pixel); offset >= 0; offset = bytes.indexOf(pixel, offset + 1))
      if (offset % 4 === 0) indices.push(offset / 4);
    if (indices.length === 0) return undefined;
    const computeMean = getValue =>
      indices.reduce((sum, index) => sum + getValue(index) + 0.5, 0) / indices.length;
    return {
      x: computeMean(index => index % SIZE),
      y: computeMean(index => Math.floor(index / SIZE)),
    };
  };
}

/** Draws one target from own ship, which heads and looks north. */
function renderVessel(target, { visibility = 'night', geometry = GEOMETRY, elapsedMs } = {}) {
  const frame = { timeS: 0, own: buildShip(), targets: [buildShip({ rangeNm: 0.4, ...target })] };
  const [sighting] = listSightings(frame, { visibility });
  const isFlashing = elapsedMs !== undefined;
  const vessel = createVesselRecorder(skia, { geometry, visibility, isFlashing })(sighting);
  return renderWorklet(
    drawVessel,
    { geometry, pose: createPose(frame), lookDeg: 0, elapsedMs },
    vessel,
  );
}

function renderScenario(setup) {
  const frame = createInitialFrame(setup, vesselCatalog.getById);
  const options = { geometry: GEOMETRY, setup, ownLengthM: 100, theme: THEME };
  const viewFrame = {
    geometry: GEOMETRY,
    textures: copyToUiRuntime(rasterizeTextures)(skia, recordViewTextures(skia, options), 1),
    pose: createPose(frame),
    lookDeg: frame.own.headingDeg,
    elapsedMs: 0,
  };
  return renderWorklet(drawScenery, viewFrame, recordScenery(skia, options), []);
}

test.each([50, 180, 310])('at an aspect of %i°, every vessel shows its own colours', aspectDeg => {
  const geometry = createViewGeometry({ ...VIEW, isMagnified: true });
  for (const vessel of vesselCatalog.listAll()) {
    const findColor = renderVessel(
      { vesselId: vessel.id, courseDeg: 180 - aspectDeg },
      { geometry },
    );
    const lights = getVisibleLights(vessel, aspectDeg);
    const drawnColors = LIGHT_COLORS.filter(color => findColor(NAVIGATION_LIGHT_COLORS[color]));
    const expectedColors = LIGHT_COLORS.filter(color =>
      lights.some(light => light.color === color),
    );
    expect({ [vessel.id]: drawnColors }).toEqual({ [vessel.id]: expectedColors });
  }
});

test('a ship that is end-on shows green left of its bearing and red right of it', () => {
  const findColor = renderVessel({ bearingDeg: 10, courseDeg: 190 });
  const { white, green, red } = NAVIGATION_LIGHT_COLORS;

  expect(findColor(white).x).toBeCloseTo(CENTER + 50, 0);
  expect(findColor(green).x).toBeLessThan(findColor(white).x);
  expect(findColor(red).x).toBeGreaterThan(findColor(white).x);
  expect(findColor(white).y).toBeLessThan(findColor(red).y);
});

test('a flashing light is lit only in the first half of its period', () => {
  const vessel = vesselCatalog
    .listAll()
    .find(({ lights }) => lights.some(light => light.kind === 'flashing'));
  const { color, flash } = vessel.lights.find(light => light.flash);
  const findLampAt = elapsedMs =>
    renderVessel(
      { vesselId: vessel.id, courseDeg: 90 },
      { elapsedMs },
    )(NAVIGATION_LIGHT_COLORS[color]);

  expect(findLampAt(0)).toBeDefined();
  expect(findLampAt(flash.periodMs / 2)).toBeUndefined();
});

test('by day, a vessel shows its shapes and no sidelight', () => {
  const findColor = renderVessel({ vesselId: 'restricted', courseDeg: 90 }, { visibility: 'day' });

  expect(findColor(SHAPE_COLORS.shape)).toBeDefined();
  expect(findColor(NAVIGATION_LIGHT_COLORS.green)).toBeUndefined();
});

test.each(['day', 'night', 'fog'])('the view ahead is centred on own bow: %s', visibility => {
  const findColor = renderScenario(
    scenarioCatalog.listAll().find(setup => setup.visibility === visibility),
  );

  expect(findColor(DECK_COLORS[visibility].hatch).x).toBeCloseTo(CENTER, -1);
});

test('along a channel, red marks are to port and green marks to starboard', () => {
  const findColor = renderScenario(
    scenarioCatalog
      .listAll()
      .find(
        ({ waterway, own }) => waterway?.kind === 'channel' && waterway.axisDeg === own.courseDeg,
      ),
  );

  expect(findColor(PAINT_COLORS.red).x).toBeLessThan(CENTER);
  expect(findColor(PAINT_COLORS.green).x).toBeGreaterThan(CENTER);
});

test('the compass tape marks the bearing of the target', () => {
  const fontBytes = new Uint8Array(readFileSync('generated/fonts/IBMPlexSansArabic-SemiBold.ttf'));
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(fontBytes));
  const tape = recordCompassTape(skia, GEOMETRY, {
    colors: THEME.colors,
    typeface,
    textScale: 1,
  });
  const pose = createPose({
    timeS: 0,
    own: buildShip(),
    targets: [buildShip({ bearingDeg: 20, rangeNm: 3 })],
  });

  const findColor = renderWorklet(
    drawCompassTape,
    { geometry: GEOMETRY, pose, lookDeg: 0 },
    tape,
    0,
  );

  expect(findColor(THEME.colors.accent).x).toBeCloseTo(CENTER + 100, -1);
});

test('the compass tape writes a bearing as the readouts do', () => {
  assertProperty(
    fc.property(fc.integer({ min: -2880, max: 2880 }), quarterCount => {
      expect(`${formatTapeFigure(quarterCount / 4)}°`).toBe(formatBearing(quarterCount / 4));
    }),
  );
});

test('the radar plots an echo at its bearing and range, and omits a hidden target', () => {
  const colors = PLAN_VIEW_COLORS.dark;
  const scale = createScopeScale(SIZE, 6);
  const scope = recordScope(skia, { scale, colors, setup: scenarioCatalog.listAll()[0] });
  const targets = [90, 200].map(bearingDeg => buildShip({ bearingDeg, rangeNm: 3 }));
  const frame = { pose: createPose({ timeS: 0, own: buildShip(), targets }), lookDeg: 0 };

  const findColor = renderWorklet(drawScope, frame, scope, {
    echoKinds: ['plain', 'hidden'],
    vectorMode: 'none',
  });

  expect(findColor(colors.echo).x).toBeCloseTo(CENTER + 3 * scale.pointsPerNm, 0);
  expect(findColor(colors.echo).y).toBeCloseTo(CENTER, 0);
});
