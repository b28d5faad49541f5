import { Path } from 'react-native-svg';
import { createRange } from '../../../../../domain/arrays';
import {
  getWaterwayPosition,
  resolveOffset,
  type Waterway,
} from '../../../../../domain/encounters/waterway';
import {
  getDirectionDeg,
  getMagnitude,
  subtractVectors,
  type PlaneVector,
} from '../../../../../domain/radar/planeVector';
import { PAINT_COLORS } from '../../../../../styles/markColors';
import { isNearView, type BridgeProjection } from './bridgeProjection';

const MARK_SPACING_NM = 0.4;
const PAIR_COUNT = 10;
const MARK_HEIGHT_M = 0.5;

/** Region A, each 1 high: red cans to port and green cones to starboard along the axis. */
const LATERAL_MARKS = [
  { side: -1, d: 'M-0.5 0V-0.15H-0.33V-0.9H0.33V-0.15H0.5V0Z', fill: PAINT_COLORS.red },
  { side: 1, d: 'M-0.5 0V-0.15H-0.4L0 -1L0.4 -0.15H0.5V0Z', fill: PAINT_COLORS.green },
];

interface ChannelMarksProps {
  channel: Waterway;
  ownPositionNm: PlaneVector;
  projection: BridgeProjection;
}

/** The nearest buoys on the limits of a narrow channel, by day. */
export function ChannelMarks({ channel, ownPositionNm, projection }: ChannelMarksProps) {
  const firstPairIndex =
    Math.round(resolveOffset(ownPositionNm, channel.axisDeg).aheadNm / MARK_SPACING_NM) -
    PAIR_COUNT / 2;
  return createRange(PAIR_COUNT).flatMap(index =>
    LATERAL_MARKS.map(({ side, ...path }) => {
      const pairIndex = firstPairIndex + index;
      const positionNm = getWaterwayPosition(
        channel,
        (pairIndex + 0.5) * MARK_SPACING_NM,
        side * channel.halfWidthNm,
      );
      const offsetNm = subtractVectors(positionNm, ownPositionNm);
      const rangeNm = getMagnitude(offsetNm);
      const x = projection.getX(getDirectionDeg(offsetNm));
      const height = MARK_HEIGHT_M * projection.getUnitsPerM(MARK_HEIGHT_M, rangeNm);
      return (
        isNearView(x) && (
          <Path
            key={`${pairIndex}:${side}`}
            {...path}
            transform={[height, 0, 0, height, x, projection.getWaterlineY(rangeNm)]}
          />
        )
      );
    }),
  );
}
