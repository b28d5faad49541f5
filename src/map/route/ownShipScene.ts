import { createFillPaint, createStrokePaint, type SkiaApi } from '../../components/diagrams/skia';
import type { Fix } from '../../domain/location/fix';
import { projectPosition } from '../../domain/map/mercator';
import { computeNmPerPixel, toScreenPoint } from '../../domain/map/viewport';
import { NAUTICAL_MILE_M } from '../../domain/units/convertUnits';
import type { RoutePalette } from '../../styles/routeColors';
import { buildPath, type MapFrame } from '../drawing';

/** Encloses the ship's symbol, which would hide a smaller circle. */
const MIN_UNCERTAINTY_RADIUS = 17;
const UNCERTAINTY_OPACITY = 0.25;
const UNCERTAINTY_DASHES = [4, 3];
const DOT_RADIUS = 7;

export interface OwnShip extends Pick<Fix, 'lat' | 'lon' | 'cogDeg' | 'accuracyM'> {
  /** Draws the circle of `accuracyM`, for a reckoned or a doubtful position. */
  isUncertain: boolean;
}

/** A hull that points along the course, or a dot if the course is unknown. */
export function createOwnShipScene(skia: SkiaApi, ship: OwnShip, palette: RoutePalette) {
  const areaPaint = createFillPaint(skia, palette.legs.near_limit);
  areaPaint.setAlphaf(UNCERTAINTY_OPACITY);
  const edgePaint = createStrokePaint(skia, palette.legs.near_limit, 1.5);
  edgePaint.setPathEffect(skia.PathEffect.MakeDash(UNCERTAINTY_DASHES));
  return {
    point: projectPosition(ship),
    angleDeg: ship.cogDeg ?? 0,
    uncertaintyNm: ship.accuracyM / NAUTICAL_MILE_M,
    uncertaintyPaints: ship.isUncertain ? [areaPaint, edgePaint] : [],
    symbolPaints: [
      createStrokePaint(skia, palette.onMarker, 4),
      createFillPaint(skia, palette.marker),
    ],
    symbolPath: buildPath(skia, builder => {
      if (ship.cogDeg === null) builder.addCircle(0, 0, DOT_RADIUS);
      else
        builder
          .moveTo(0, -13)
          .quadTo(6, -6, 5.5, 1)
          .lineTo(5, 10)
          .lineTo(-5, 10)
          .lineTo(-5.5, 1)
          .quadTo(-6, -6, 0, -13)
          .close();
    }),
  };
}

export function drawOwnShipScene(
  { canvas, viewport }: MapFrame,
  scene: ReturnType<typeof createOwnShipScene>,
): void {
  'worklet';
  const { x, y } = toScreenPoint(viewport, scene.point);
  const nmPerPixel = computeNmPerPixel({ ...viewport, y: scene.point.y });
  const radius = Math.max(scene.uncertaintyNm / nmPerPixel, MIN_UNCERTAINTY_RADIUS);
  canvas.translate(x, y);
  for (const paint of scene.uncertaintyPaints) canvas.drawCircle(0, 0, radius, paint);
  canvas.rotate(scene.angleDeg, 0, 0);
  for (const paint of scene.symbolPaints) canvas.drawPath(scene.symbolPath, paint);
}
