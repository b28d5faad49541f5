import { Circle, G, Path } from 'react-native-svg';
import { computeBearingDeg } from '../../../../domain/geodesy/greatCircle';
import type { Position } from '../../../../domain/geodesy/position';
import type { Fix } from '../../../../domain/location/fix';
import { useTheme } from '../../../../styles/theme';
import { projectPosition, type Projection } from './plotGeometry';

/** The hull points up, with the phone at the origin. */
const HULL_PATH = 'M0 -32C7 -23 10 -12 10 -2L9 10H-9L-10 -2C-10 -12 -7 -23 0 -32Z';
const CABIN_PATH = 'M-5 5V-8Q0 -17 5 -8V5Z';
const BOW_OFFSET = 32;
/** The plot size at which the hull has its full size. */
const FULL_SCALE_SIZE = 340;

interface VesselMarkProps {
  projection: Projection;
  anchor: Position;
  fix: Fix;
  /** Draws the vessel in outline, as a last known position. */
  isStale?: boolean;
}

/** The vessel on its cable. A phone has no heading, so the bow points at the anchor. */
export function VesselMark({ projection, anchor, fix, isStale }: VesselMarkProps) {
  const { colors } = useTheme();
  const { center, pointsPerM } = projection;
  const { x, y } = projectPosition(projection, anchor, fix);
  const hullScale = Math.min(1, (2 * center.x) / FULL_SCALE_SIZE);
  const anchorOffset = Math.hypot(x - center.x, y - center.y) / hullScale;
  const stroke = isStale ? colors.muted : colors.text;
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={Math.min(fix.accuracyM * pointsPerM, center.x)}
        fill={colors.primary}
        fillOpacity={0.14}
      />
      <G
        transform={`translate(${x} ${y}) rotate(${computeBearingDeg(fix, anchor).toFixed(1)}) scale(${hullScale})`}
        stroke={stroke}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {anchorOffset > BOW_OFFSET && (
          <Path d={`M0 ${-BOW_OFFSET}V${-anchorOffset}`} strokeWidth={2.2} strokeDasharray="4 5" />
        )}
        <Path
          d={HULL_PATH}
          fill={colors.tint}
          strokeWidth={2}
          strokeDasharray={isStale ? '3 4' : undefined}
        />
        <Path d={CABIN_PATH} fill="none" strokeOpacity={0.5} />
        <Circle r={4.5} fill={isStale ? colors.page : colors.accent} strokeWidth={1.5} />
      </G>
    </>
  );
}
