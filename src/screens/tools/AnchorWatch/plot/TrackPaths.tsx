import { curveCatmullRom, line } from 'd3-shape';
import { memo } from 'react';
import { Path } from 'react-native-svg';
import type { Point } from '../../../../components/diagrams/polarGeometry';
import { createRange } from '../../../../domain/arrays';
import { useTheme } from '../../../../styles/theme';

const MAX_SEGMENT_COUNT = 6;
/** A segment's length grows in steps, so that a new point changes only the last segment. */
const SEGMENT_LENGTH_STEP = 5;

const buildCurve = line<Point>(
  point => point.x,
  point => point.y,
)
  .curve(curveCatmullRom)
  .digits(1);

interface SegmentProps {
  points: Point[];
  /** From 0 for the oldest to 1 for the newest. */
  recency: number;
}

const Segment = memo(
  function Segment({ points, recency }: SegmentProps) {
    const { colors } = useTheme();
    return (
      <Path
        d={buildCurve(points) ?? ''}
        fill="none"
        stroke={colors.headerHighlight}
        strokeLinejoin="round"
        strokeOpacity={0.14 + 0.81 * recency ** 3}
        strokeWidth={1 + recency}
      />
    );
  },
  (previous, next) =>
    previous.recency === next.recency &&
    previous.points.length === next.points.length &&
    previous.points.every((point, index) => point === next.points[index]),
);

/** The swing track through `points`, oldest first. It fades with age. */
export function TrackPaths({ points }: { points: Point[] }) {
  if (points.length < 2) return null;
  const stepCount = Math.ceil(points.length / MAX_SEGMENT_COUNT / SEGMENT_LENGTH_STEP);
  const segmentLength = stepCount * SEGMENT_LENGTH_STEP;
  const segmentCount = points.length / segmentLength;
  return createRange(Math.ceil(segmentCount)).map(index => (
    <Segment
      key={index}
      points={points.slice(Math.max(0, index * segmentLength - 1), (index + 1) * segmentLength)}
      recency={Math.min(1, (index + 1) / Math.round(segmentCount))}
    />
  ));
}
