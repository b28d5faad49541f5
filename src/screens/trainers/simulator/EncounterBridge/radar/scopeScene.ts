import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import { buildLinePath } from '../../../../../components/diagrams/buildLinePath';
import { buildHullPlanShape } from '../../../../../components/diagrams/hullPlan';
import {
  buildCirclePath,
  buildRingSectorPath,
  getPolarPoint,
  listBearingsDeg,
  type Point,
} from '../../../../../components/diagrams/polarGeometry';
import { recordShapes } from '../../../../../components/diagrams/recordShapes';
import type { SkiaApi } from '../../../../../components/diagrams/skia';
import { ORIGIN, type PathShape } from '../../../../../components/diagrams/vectorShape';
import type { Setup } from '../../../../../domain/encounters/scenario';
import { STANDARDS } from '../../../../../domain/encounters/standards';
import type { PlaneVector } from '../../../../../domain/radar/planeVector';
import type { PLAN_VIEW_COLORS } from '../../../../../styles/bridgeColors';
import { listWaterwayShapes } from '../../shared/scene/listWaterwayShapes';
import { drawPicture } from '../canvas/drawPicture';
import { measureOffset, type Pose, type ShipPose } from '../pose';
import { getScopePoint, RIM_WIDTH, type ScopeScale } from './scopeScale';

const RING_FRACTIONS = [1 / 3, 2 / 3, 1];
const TICK_STEP_DEG = 10;
const SECTOR_HALF_ANGLES_DEG = { nakedEye: 38, binoculars: 6 };
const OWN_SHIP_LENGTH = 16;
const ECHO_RADIUS = 4.5;
const ECHO_GLOW_RADIUS = 12;
const SELECTION_RADIUS = 8;
/** Behind the label of the range scale, which is this fraction of the radius below the centre. */
const RANGE_PLATE = { radiusFraction: 0.73, width: 30, height: 20 };
/** Of length 1, pointing up. */
const VECTOR_PATH = 'M-1 0V-1H1V0Z';

export interface ScopeOptions {
  scale: ScopeScale;
  colors: typeof PLAN_VIEW_COLORS.light;
  setup: Setup;
  isMagnified: boolean;
}

/** The rings, the bearing scale and the limit of the standing orders, about the origin. */
function listFaceShapes({
  scale: { radius, pointsPerNm },
  colors,
  setup,
}: ScopeOptions): PathShape[] {
  const stops = [{ color: colors.center }, { color: colors.edge }];
  const ringPaths = RING_FRACTIONS.map(fraction =>
    buildCirclePath(ORIGIN, (radius - RIM_WIDTH) * fraction),
  );
  const tickPaths = listBearingsDeg(TICK_STEP_DEG)
    .slice(1)
    .map(bearingDeg => {
      const length = bearingDeg % 30 === 0 ? RIM_WIDTH : RIM_WIDTH / 2;
      return buildLinePath([
        getPolarPoint(ORIGIN, radius, bearingDeg),
        getPolarPoint(ORIGIN, radius - length, bearingDeg),
      ]);
    });
  return [
    {
      d: buildCirclePath(ORIGIN, radius - 0.5),
      fill: { id: 'face', radius, stops },
      stroke: colors.grid,
    },
    { d: ringPaths.join(''), stroke: colors.grid, strokeOpacity: 0.35 },
    {
      d: buildCirclePath(ORIGIN, STANDARDS[setup.standard].passingNm * pointsPerNm),
      fill: colors.danger,
      fillOpacity: 0.14,
      stroke: colors.danger,
      strokeDasharray: [3, 3],
    },
    { d: tickPaths.join(''), stroke: colors.scale, strokeOpacity: 0.6 },
    // The letter N replaces the first tick, clear of the echoes.
    {
      d: `M-3 ${RIM_WIDTH + 3 - radius}v-8l6 8v-8`,
      stroke: colors.scale,
      strokeWidth: 1.4,
      strokeLinejoin: 'round',
    },
  ];
}

/** Hides a waterway's edges behind the label. The echoes are drawn over it. */
function buildRangePlate({ scale, colors }: ScopeOptions): PathShape {
  const { radiusFraction, width, height } = RANGE_PLATE;
  return {
    d: `M${-width / 2} ${radiusFraction * scale.radius}h${width}`,
    stroke: colors.edge,
    strokeWidth: height,
    strokeLinecap: 'round',
  };
}

function recordEcho(skia: SkiaApi, color: string) {
  const stops = [0.7, 0.2, 0].map(opacity => ({ color, opacity }));
  return {
    vector: recordShapes(skia, [{ d: VECTOR_PATH, fill: color }]),
    dot: recordShapes(skia, [
      {
        d: buildCirclePath(ORIGIN, ECHO_GLOW_RADIUS),
        fill: { id: 'glow', radius: ECHO_GLOW_RADIUS, stops },
      },
      { d: buildCirclePath(ORIGIN, ECHO_RADIUS), fill: color },
    ]),
  };
}

export function recordScope(skia: SkiaApi, options: ScopeOptions) {
  const { scale, colors, setup, isMagnified } = options;
  const halfAngleDeg = SECTOR_HALF_ANGLES_DEG[isMagnified ? 'binoculars' : 'nakedEye'];
  const sectorPath = buildRingSectorPath(ORIGIN, 0, scale.radius, -halfAngleDeg, halfAngleDeg);
  const getPoint = (positionNm: PlaneVector) => getScopePoint(scale, positionNm);
  return {
    scale,
    face: recordShapes(skia, listFaceShapes(options)),
    waterway: setup.waterway && {
      edges: recordShapes(skia, listWaterwayShapes(setup.waterway, colors.scale, getPoint)),
      rangePlate: recordShapes(skia, [buildRangePlate(options)]),
    },
    sector: recordShapes(skia, [{ d: sectorPath, fill: colors.echo, fillOpacity: 0.11 }]),
    ownShip: recordShapes(skia, [buildHullPlanShape(ORIGIN, OWN_SHIP_LENGTH, colors.ownShip)]),
    ownVector: recordShapes(skia, [{ d: VECTOR_PATH, fill: colors.ownShip }]),
    selection: recordShapes(skia, [
      { d: buildCirclePath(ORIGIN, SELECTION_RADIUS), stroke: colors.ownShip, strokeWidth: 1.5 },
    ]),
    echoes: { plain: recordEcho(skia, colors.echo), risk: recordEcho(skia, colors.danger) },
  };
}

export interface ScopeMarks {
  /** For each target. */
  echoKinds: readonly ('plain' | 'risk' | 'hidden')[];
  selectedIndex: number | undefined;
  /** With `none`, own ship alone has a vector. */
  vectorMode: 'true' | 'relative' | 'none';
}

function getPoseVelocityKn({ headingDeg, speedKn }: ShipPose): PlaneVector {
  'worklet';
  const headingRad = (headingDeg * Math.PI) / 180;
  return { east: speedKn * Math.sin(headingRad), north: speedKn * Math.cos(headingRad) };
}

export function drawScope(
  { canvas, pose: { own, targets }, lookDeg }: { canvas: SkCanvas; pose: Pose; lookDeg: number },
  scope: ReturnType<typeof recordScope>,
  { echoKinds, selectedIndex, vectorMode }: ScopeMarks,
): void {
  'worklet';
  const { center, pointsPerNm, pointsPerKn } = scope.scale;
  const isRelative = vectorMode === 'relative';
  const referenceKn = isRelative ? getPoseVelocityKn(own) : { east: 0, north: 0 };

  function drawVector(picture: SkPicture, ship: ShipPose, start: Point) {
    const { bearingDeg, distance: speedKn } = measureOffset(referenceKn, getPoseVelocityKn(ship));
    drawPicture(canvas, picture, {
      ...start,
      angleDeg: bearingDeg,
      scaleY: Math.max(speedKn * pointsPerKn, 1),
    });
  }

  drawPicture(canvas, scope.face, center);
  if (scope.waterway) {
    const { edges, rangePlate } = scope.waterway;
    drawPicture(canvas, edges, { x: -own.east * pointsPerNm, y: own.north * pointsPerNm });
    drawPicture(canvas, rangePlate, center);
  }
  drawPicture(canvas, scope.sector, { ...center, angleDeg: lookDeg });
  if (!isRelative) drawVector(scope.ownVector, own, center);
  drawPicture(canvas, scope.ownShip, { ...center, angleDeg: own.headingDeg });
  targets.forEach((target, index) => {
    const kind = echoKinds[index] ?? 'hidden';
    if (kind === 'hidden') return;
    const point = getScopePoint(scope.scale, {
      east: target.east - own.east,
      north: target.north - own.north,
    });
    if (vectorMode !== 'none') drawVector(scope.echoes[kind].vector, target, point);
    if (index === selectedIndex) drawPicture(canvas, scope.selection, point);
    drawPicture(canvas, scope.echoes[kind].dot, point);
  });
}
