import { StyleSheet } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';
import { computeAnchorOffset } from '../../../../domain/anchor/swingTrack';
import { computeBearingDeg } from '../../../../domain/geodesy/greatCircle';
import type { Position } from '../../../../domain/geodesy/position';
import type { Fix } from '../../../../domain/location/fix';
import { useTheme } from '../../../../styles/theme';
import { projectOffset, type Projection } from './plotGeometry';

/** The hull points up, with the phone at the origin. */
const HULL_PATH = 'M0 -32C7 -23 10 -12 10 -2L9 10H-9L-10 -2C-10 -12 -7 -23 0 -32Z';
const CABIN_PATH = 'M-5 5V-8Q0 -17 5 -8V5Z';
const BOW_OFFSET = 32;
/** The plot size at which the hull has its full size. */
const FULL_SCALE_SIZE = 340;
/** Relative to the anchor's position. */
const ANCHOR_PATH = 'm0 -4a2.2 2.2 0 1 1 .01 0v12.5m-3.5-9.5h7m-10.5 4a7.2 7.2 0 0 0 14 0';
const ANCHOR_DISC_RADIUS = 15;

interface VesselLayerProps {
  projection: Projection;
  anchor: Position;
  fix: Fix | null;
  /** Draws the vessel in outline, as a last known position. */
  isStale?: boolean;
}

function Hull({ isStale }: Pick<VesselLayerProps, 'isStale'>) {
  const { colors } = useTheme();
  return (
    <>
      <Path
        d={HULL_PATH}
        fill={colors.tint}
        strokeWidth={2}
        strokeDasharray={isStale ? '3 4' : undefined}
      />
      <Path d={CABIN_PATH} fill="none" strokeOpacity={0.5} />
      <Circle r={4.5} fill={isStale ? colors.page : colors.accent} strokeWidth={1.5} />
    </>
  );
}

function AnchorMark({ center }: { center: number }) {
  const { colors } = useTheme();
  return (
    <>
      <Circle
        cx={center}
        cy={center}
        r={ANCHOR_DISC_RADIUS}
        fill={colors.card}
        stroke={colors.track}
      />
      <Path
        d={`M${center} ${center}${ANCHOR_PATH}`}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </>
  );
}

/** A phone has no heading, so the bow points at the anchor. */
function VesselMark({ projection, anchor, fix, isStale }: VesselLayerProps & { fix: Fix }) {
  const { colors } = useTheme();
  const { size, pointsPerM } = projection;
  const { x, y } = projectOffset(projection, computeAnchorOffset(anchor, fix));
  const hullScale = Math.min(1, size / FULL_SCALE_SIZE);
  const anchorOffset = (Math.hypot(x - size / 2, y - size / 2) - ANCHOR_DISC_RADIUS) / hullScale;
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={Math.min(fix.accuracyM * pointsPerM, size / 2)}
        fill={colors.primary}
        fillOpacity={0.14}
      />
      <G
        transform={`translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${computeBearingDeg(fix, anchor).toFixed(1)}) scale(${hullScale.toFixed(2)})`}
        stroke={isStale ? colors.muted : colors.text}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {anchorOffset > BOW_OFFSET && (
          <Path d={`M0 ${-BOW_OFFSET}V${-anchorOffset}`} strokeWidth={2.2} strokeDasharray="4 5" />
        )}
        <Hull isStale={isStale} />
      </G>
    </>
  );
}

/** The vessel on its cable, and the anchor. It is its own canvas, so a fix repaints no track. */
export function VesselLayer({ fix, ...props }: VesselLayerProps) {
  const { size } = props.projection;
  return (
    <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
      <AnchorMark center={size / 2} />
      {fix && <VesselMark {...props} fix={fix} />}
    </Svg>
  );
}
