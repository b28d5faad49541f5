import { buildLinePath } from '../../../../../components/diagrams/buildLinePath';
import type { Point } from '../../../../../components/diagrams/polarGeometry';
import type { PathShape } from '../../../../../components/diagrams/vectorShape';
import { createRange } from '../../../../../domain/arrays';
import {
  getWaterwayPosition,
  SEPARATION_ZONE_HALF_WIDTH_NM,
  type Waterway,
} from '../../../../../domain/encounters/waterway';
import type { PlaneVector } from '../../../../../domain/radar/planeVector';

const HALF_LENGTH_NM = 30;
const ARROW_SPACING_NM = 3;
/** An arrow as distances along the flow and across it, in NM. */
const ARROW_OUTLINE = [
  [-0.5, 0],
  [0.5, 0],
  [0.2, 0.2],
  [0.5, 0],
  [0.2, -0.2],
] as const;

/** Returns the limits of a channel, or the lanes, zone and flow arrows of a scheme, from above. */
export function listWaterwayShapes(
  waterway: Waterway,
  color: string,
  getPoint: (positionNm: PlaneVector) => Point,
): PathShape[] {
  const getLocalPoint = (alongNm: number, offsetNm: number) =>
    getPoint(getWaterwayPosition(waterway, alongNm, offsetNm));
  const buildBandPath = (halfWidthNm: number) =>
    buildLinePath([
      getLocalPoint(-HALF_LENGTH_NM, -halfWidthNm),
      getLocalPoint(HALF_LENGTH_NM, -halfWidthNm),
      getLocalPoint(HALF_LENGTH_NM, halfWidthNm),
      getLocalPoint(-HALF_LENGTH_NM, halfWidthNm),
    ]);

  function buildArrowsPath(direction: 1 | -1): string {
    const laneOffsetNm = (direction * (waterway.halfWidthNm + SEPARATION_ZONE_HALF_WIDTH_NM)) / 2;
    const arrowPaths = createRange((2 * HALF_LENGTH_NM) / ARROW_SPACING_NM).map(index => {
      const centerNm = (index + 0.5) * ARROW_SPACING_NM - HALF_LENGTH_NM;
      return buildLinePath(
        ARROW_OUTLINE.map(([alongNm, acrossNm]) =>
          getLocalPoint(centerNm + direction * alongNm, laneOffsetNm + acrossNm),
        ),
      );
    });
    return arrowPaths.join('');
  }

  const limits = {
    d: buildBandPath(waterway.halfWidthNm),
    fill: color,
    fillOpacity: 0.08,
    stroke: color,
    strokeDasharray: [6, 4],
  };
  if (waterway.kind !== 'scheme') return [limits];
  const arrowsPath = buildArrowsPath(1) + buildArrowsPath(-1);
  return [
    limits,
    { d: buildBandPath(SEPARATION_ZONE_HALF_WIDTH_NM), fill: color, fillOpacity: 0.3 },
    { d: arrowsPath, stroke: color, strokeOpacity: 0.6, strokeLinejoin: 'round' },
  ];
}
