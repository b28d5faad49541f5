import {
  buildCirclePath as buildCenteredCirclePath,
  getPolarPoint,
  type Point,
} from '../../../../components/diagrams/polarGeometry';
import { createRotationMatrix, type PathShape } from '../../../../components/diagrams/vectorShape';
import { ZERO_VECTOR } from '../../../../domain/radar/planeVector';
import type { RadarSettings } from '../../../../domain/radar/radarSettings';
import { advanceOffset } from '../../../../domain/radar/relativeMotion';
import type { RadarPicture } from '../../../../store/radar/readRadarPicture';
import type { RadarColors } from '../../../../styles/radarColors';
import { getTargetColorName } from '../targetStyles';
import { buildCirclePath, formatPoint, getHullPath } from './buildTargetLayers';
import { findNearestBoxPoint, type PositionedCallout } from './layOutCallouts';
import { getSymbolDirectionDeg } from './packTargets';
import { createViewProjection, getOuterRadius, type ScopeView } from './scopeView';
import type { Selection } from './useCallouts';

const OWN_HULL_PATH = 'M0-12C4-7 5-3 5 2V9H-5V2C-5-3-4-7 0-12Z';
const OWN_DOT_PATH = `M0 0${buildCirclePath(5)}`;
/** The four corners of a square around the current point. */
const SELECTION_PATH = 'm-19-10v-9h9m20 0h9v9m0 20v9h-9m-20 0h-9v-9';
const CPA_STROKE = { strokeWidth: 1.4, strokeLinejoin: 'round' } as const;
const TRACK_STROKE = { ...CPA_STROKE, strokeDasharray: [2, 4] };

interface ShapeContext {
  picture: RadarPicture;
  view: ScopeView;
  colors: RadarColors;
}

function buildLinePath(start: Point, end: Point): string {
  return `M${formatPoint(start)}L${formatPoint(end)}`;
}

/** A framed view shows true motion, so its vectors are true too. */
export function getVectorMode(settings: RadarSettings, view: ScopeView) {
  return view.isFramed ? 'true' : settings.vectorMode;
}

function getOwnSymbol({ picture, view }: ShapeContext, point: Point) {
  const directionDeg = picture.ownHeadingDeg ?? picture.ownPosition.fix?.cogDeg ?? null;
  return {
    d: directionDeg === null ? OWN_DOT_PATH : OWN_HULL_PATH,
    transform: createRotationMatrix((directionDeg ?? 0) - view.upBearingDeg, point),
  };
}

/** Joins each framed callout to its anchor. */
export function listLeaderShapes(callouts: readonly PositionedCallout[]): PathShape[] {
  return callouts
    .filter(callout => callout.isFramed)
    .map(({ anchor, box, color }) => ({
      d: buildLinePath(anchor, findNearestBoxPoint(box, anchor)),
      stroke: color,
      strokeOpacity: 0.8,
    }));
}

/** Own ship, a faint line along own course, and own true vector. */
export function listOwnShipShapes(context: ShapeContext): PathShape[] {
  const { picture, view, colors } = context;
  const { settings, ownPosition, ownVelocityKn } = picture;
  if (!ownPosition.position) return [];
  const center = { x: view.centerX, y: view.centerY };
  const cogDeg = ownPosition.fix?.cogDeg ?? null;
  const shapes: PathShape[] = [];
  if (cogDeg !== null && !view.isFramed) {
    const end = getPolarPoint(center, getOuterRadius(view), cogDeg - view.upBearingDeg);
    shapes.push({ d: buildLinePath(center, end), stroke: colors.ownShip, strokeOpacity: 0.3 });
  }
  if (getVectorMode(settings, view) === 'true') {
    const runNm = advanceOffset(ZERO_VECTOR, ownVelocityKn ?? ZERO_VECTOR, settings.vectorMinutes);
    const end = createViewProjection(view).getPoint(runNm);
    shapes.push({ d: buildLinePath(center, end), stroke: colors.ownShip, strokeWidth: 2 });
  }
  shapes.push({ ...getOwnSymbol(context, center), fill: colors.ownShip, stroke: colors.deepSea });
  return shapes;
}

/** Brackets the selected target, and draws both ships on to their positions at the CPA. */
export function listSelectionShapes(context: ShapeContext, selection: Selection): PathShape[] {
  const { picture, view, colors } = context;
  const { target, approachOffsets } = selection;
  const color = colors[getTargetColorName(target)];
  const projection = createViewProjection(view);
  const targetPoint = projection.getPoint(target.offsetNm);
  const bracket = {
    d: `M${formatPoint(targetPoint)}${SELECTION_PATH}`,
    stroke: colors.ownShip,
    strokeWidth: 2,
  };
  if (!approachOffsets) return [bracket];

  const ownPoint = projection.getPoint(ZERO_VECTOR);
  const ownCpaPoint = projection.getPoint(approachOffsets.ownNm);
  const targetCpaPoint = projection.getPoint(approachOffsets.targetNm);
  const hullPath = getHullPath(getSymbolDirectionDeg(target.report) ?? NaN, view.upBearingDeg);
  return [
    {
      ...CPA_STROKE,
      d: buildCenteredCirclePath(ownCpaPoint, picture.settings.cpaLimitNm * view.unitsPerNm),
      fill: color,
      fillOpacity: 0.1,
      stroke: color,
      strokeOpacity: 0.6,
      strokeDasharray: [4, 4],
    },
    { ...TRACK_STROKE, d: buildLinePath(ownPoint, ownCpaPoint), stroke: colors.ownShip },
    { ...TRACK_STROKE, d: buildLinePath(targetPoint, targetCpaPoint), stroke: color },
    { ...CPA_STROKE, ...getOwnSymbol(context, ownCpaPoint), stroke: colors.ownShip },
    { ...CPA_STROKE, d: `M${formatPoint(targetCpaPoint)}${hullPath}`, stroke: color },
    {
      d: buildLinePath(ownCpaPoint, targetCpaPoint),
      stroke: colors.ownShip,
      strokeWidth: 2.5,
      strokeLinecap: 'round',
    },
    bracket,
  ];
}
