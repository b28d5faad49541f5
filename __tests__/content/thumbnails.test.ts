import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import initializeCanvasKit from 'canvaskit-wasm';
import { getThumbnail } from '../../src/catalog/thumbnails';
import { vesselCatalog } from '../../src/catalog/vessels';
import { SCENE_FRAME, SCENE_SIZE } from '../../src/components/lights/sceneFrame';
import { fitVessel, getCanvasPoint } from '../../src/components/lights/vesselPlacement';
import { projectLights } from '../../src/domain/lights/getVisibleLights';
import { CATEGORY_PICTURES } from '../../src/screens/shared/categoryPictures';
import { TRAINER_ENTRIES } from '../../src/screens/shared/trainerEntries';
import { NAVIGATION_LIGHT_COLORS } from '../../src/styles/vesselColors';

const BEARING_DEG = 50;
/** Out of 255. The WebP compression is lossy. */
const CHANNEL_TOLERANCE = 16;
const MAX_TOTAL_BYTES = 9e6;

function findLightColor(pixel) {
  return Object.keys(NAVIGATION_LIGHT_COLORS).find(color =>
    Buffer.from(NAVIGATION_LIGHT_COLORS[color].slice(1), 'hex').every(
      (channel, index) => Math.abs(channel - pixel[index]) < CHANNEL_TOLERANCE,
    ),
  );
}

let canvasKit;
beforeAll(async () => (canvasKit = await initializeCanvasKit()));

test.each(vesselCatalog.listAll())('the image of $id has each light in its colour', vessel => {
  const fileName = path.basename(getThumbnail('vessel', vessel.id, 'small').assetIds.night.testUri);
  const image = canvasKit.MakeImageFromEncoded(readFileSync(`generated/thumbnails/${fileName}`));
  const pixelInfo = {
    ...image.getImageInfo(),
    width: 1,
    height: 1,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
  const pixelsPerUnit = image.width() / SCENE_SIZE.width;
  const lamps = projectLights(vessel, BEARING_DEG);

  const colors = lamps.map(lamp => {
    const { x, y } = getCanvasPoint(lamp, fitVessel(vessel, BEARING_DEG, SCENE_FRAME));
    return findLightColor(image.readPixels(x * pixelsPerUnit, y * pixelsPerUnit, pixelInfo));
  });

  expect(colors).toEqual(lamps.map(({ light }) => light.color));
});

test.each([
  ...Object.values(CATEGORY_PICTURES).map(({ kind, id }) => [kind, id]),
  ...TRAINER_ENTRIES.map(({ trainer }) => ['trainer', trainer]),
])('the %s %s has an image', (kind, id) => {
  expect(getThumbnail(kind, id, 'large').aspectRatio).toBeGreaterThan(1);
});

test.each(Object.values(CATEGORY_PICTURES))('the $kind $id has a background', ({ kind, id }) => {
  const fileName = path.basename(getThumbnail(kind, id, 'large').assetIds.light.testUri);
  const image = canvasKit.MakeImageFromEncoded(readFileSync(`generated/thumbnails/${fileName}`));

  const [, , , alpha] = image.readPixels(2, 2, {
    ...image.getImageInfo(),
    width: 1,
    height: 1,
    colorSpace: canvasKit.ColorSpace.SRGB,
  });

  expect(alpha).toBe(255);
});

test('the images total less than 9 MB', () => {
  const totalBytes = readdirSync('generated/thumbnails').reduce(
    (sumBytes, fileName) => sumBytes + statSync(`generated/thumbnails/${fileName}`).size,
    0,
  );

  expect(totalBytes).toBeLessThan(MAX_TOTAL_BYTES);
});
