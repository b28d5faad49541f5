import { vesselCatalog } from '../../../src/catalog/vessels';
import { recordShapes } from '../../../src/components/diagrams/recordShapes';
import { hasMergedLamps } from '../../../src/components/lights/hasMergedLamps';
import { buildHullShape } from '../../../src/components/lights/hullShapes';
import { listLampShapes } from '../../../src/components/lights/lightShapes';
import { SCENE_FRAME, SCENE_SIZE } from '../../../src/components/lights/sceneFrame';
import { fitVessel, getCanvasPoint } from '../../../src/components/lights/vesselPlacement';
import { projectLights } from '../../../src/domain/lights/getVisibleLights';
import { NAVIGATION_LIGHT_COLORS } from '../../../src/styles/vesselColors';
import { loadSkiaApi } from '../../support/skia';

/** One pixel as RGBA. */
const PIXEL_INFO = { width: 1, height: 1, colorType: 4, alphaType: 3 };

let skia;

beforeAll(async () => {
  skia = await loadSkiaApi();
});

test.each([0, 60, 150, 290])(
  'from %i°, Skia paints each light in its position and colour',
  bearingDeg => {
    const canvas = skia.Surface.Make(SCENE_SIZE.width, SCENE_SIZE.height).getCanvas();
    const views = vesselCatalog
      .listAll()
      .map(vessel => ({
        vessel,
        bearingDeg,
        placement: fitVessel(vessel, bearingDeg, SCENE_FRAME),
        isDetailed: true,
      }))
      .filter(view => !hasMergedLamps(view));

    expect(views.length).toBeGreaterThan(20);
    for (const view of views) {
      canvas.clear(skia.Color('black'));
      canvas.drawPicture(
        recordShapes(skia, [buildHullShape(view, 'night'), ...listLampShapes(view)]),
      );
      const points = projectLights(view.vessel, bearingDeg);
      const paintedColors = points.map(point => {
        const { x, y } = getCanvasPoint(point, view.placement);
        const pixel = Buffer.from(canvas.readPixels(Math.floor(x), Math.floor(y), PIXEL_INFO));
        return `#${pixel.toString('hex', 0, 3).toUpperCase()}`;
      });
      const expectedColors = points.map(({ light }) => NAVIGATION_LIGHT_COLORS[light.color]);
      expect({ [view.vessel.id]: paintedColors }).toEqual({ [view.vessel.id]: expectedColors });
    }
  },
);
