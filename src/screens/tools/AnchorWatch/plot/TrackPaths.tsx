import { curveCatmullRom, line } from 'd3-shape';
import { G, Path } from 'react-native-svg';
import type { Point } from '../../../../components/diagrams/polarGeometry';
import { createRange } from '../../../../domain/arrays';
import { useTheme } from '../../../../styles/theme';

const SEGMENT_COUNT = 6;
const buildCurve = line<Point>(
  point => point.x,
  point => point.y,
)
  .curve(curveCatmullRom)
  .digits(1);

/** The swing track through `points`, oldest first. It fades with age. */
export function TrackPaths({ points }: { points: Point[] }) {
  const { colors } = useTheme();
  const segmentLength = Math.ceil(points.length / SEGMENT_COUNT);
  return (
    <G fill="none" stroke={colors.headerHighlight} strokeLinejoin="round">
      {createRange(SEGMENT_COUNT).map(index => {
        const endIndex = points.length - (SEGMENT_COUNT - 1 - index) * segmentLength;
        if (endIndex < 2) return null;
        const segment = points.slice(Math.max(0, endIndex - segmentLength - 1), endIndex);
        const recency = (index + 1) / SEGMENT_COUNT;
        return (
          <Path
            key={index}
            d={buildCurve(segment) ?? ''}
            strokeOpacity={0.14 + 0.81 * recency ** 3}
            strokeWidth={1 + recency}
          />
        );
      })}
    </G>
  );
}
