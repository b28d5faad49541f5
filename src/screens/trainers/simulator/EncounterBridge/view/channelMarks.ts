import { recordShapes } from '../../../../../components/diagrams/recordShapes';
import type { SkiaApi } from '../../../../../components/diagrams/skia';
import { getWaterwayPosition, type Waterway } from '../../../../../domain/encounters/waterway';
import { createVector } from '../../../../../domain/radar/planeVector';
import { PAINT_COLORS } from '../../../../../styles/markColors';
import { drawPicture } from '../canvas/drawPicture';
import { measureOffset } from '../pose';
import type { ViewFrame } from './viewFrame';
import { getBearingX, getDrawnLength, getWaterlineY } from './viewGeometry';

const MARK_SPACING_NM = 0.4;
const PAIR_COUNT = 8;
const MARK_HEIGHT_M = 0.1;

/** Region A, each 1 high: red cans to port and green cones to starboard along the axis. */
const LATERAL_MARKS = [
  { side: -1, path: { d: 'M-0.5 0V-0.15H-0.33V-0.9H0.33V-0.15H0.5V0Z', fill: PAINT_COLORS.red } },
  { side: 1, path: { d: 'M-0.5 0V-0.15H-0.4L0 -1L0.4 -0.15H0.5V0Z', fill: PAINT_COLORS.green } },
];

export function recordChannelMarks(skia: SkiaApi, channel: Waterway) {
  return {
    axis: createVector(channel.axisDeg, 1),
    marks: LATERAL_MARKS.map(({ side, path }) => ({
      offsetNm: getWaterwayPosition(channel, 0, side * channel.halfWidthNm),
      picture: recordShapes(skia, [path]),
    })),
  };
}

/** Draws the nearest buoys on the limits of a narrow channel, by day. */
export function drawChannelMarks(
  { canvas, geometry, pose: { own }, lookDeg }: ViewFrame,
  { axis, marks }: ReturnType<typeof recordChannelMarks>,
): void {
  'worklet';
  const nearestPairIndex = Math.round(
    (own.east * axis.east + own.north * axis.north) / MARK_SPACING_NM,
  );
  for (let index = 0; index < PAIR_COUNT; index++) {
    const alongNm = (nearestPairIndex + PAIR_COUNT / 2 - index + 0.5) * MARK_SPACING_NM;
    for (const { offsetNm, picture } of marks) {
      const { bearingDeg, distance: rangeNm } = measureOffset(own, {
        east: offsetNm.east + alongNm * axis.east,
        north: offsetNm.north + alongNm * axis.north,
      });
      const height = getDrawnLength(geometry, MARK_HEIGHT_M, rangeNm);
      drawPicture(canvas, picture, {
        x: getBearingX(geometry, lookDeg, bearingDeg),
        y: getWaterlineY(geometry, rangeNm),
        scaleX: height,
        scaleY: height,
      });
    }
  }
}
