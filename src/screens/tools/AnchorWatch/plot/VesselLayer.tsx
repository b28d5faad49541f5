import { buildCirclePath } from '../../../../components/diagrams/polarGeometry';
import { ShapeCanvas } from '../../../../components/diagrams/ShapeCanvas';
import {
  createRotationMatrix,
  ORIGIN,
  type PathShape,
  type VectorShape,
} from '../../../../components/diagrams/vectorShape';
import { computeAnchorOffset } from '../../../../domain/anchor/swingTrack';
import { computeBearingDeg } from '../../../../domain/geodesy/greatCircle';
import type { Position } from '../../../../domain/geodesy/position';
import type { Fix } from '../../../../domain/location/fix';
import type { Colors } from '../../../../styles/colors';
import { useTheme } from '../../../../styles/theme';
import { projectOffset, type Projection } from './plotGeometry';

/** The hull points up, with the phone at the origin. */
const HULL_PATH = 'M0 -32C7 -23 10 -12 10 -2L9 10H-9L-10 -2C-10 -12 -7 -23 0 -32Z';
const CABIN_PATH = 'M-5 5V-8Q0 -17 5 -8V5Z';
const PHONE_PATH = buildCirclePath(ORIGIN, 4.5);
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

function listAnchorShapes(center: number, colors: Colors): PathShape[] {
  const disc = buildCirclePath({ x: center, y: center }, ANCHOR_DISC_RADIUS);
  return [
    { d: disc, fill: colors.card, stroke: colors.track },
    {
      d: `M${center} ${center}${ANCHOR_PATH}`,
      stroke: colors.text,
      strokeWidth: 1.8,
      strokeLinecap: 'round',
    },
  ];
}

/** A phone has no heading, so the bow points at the anchor. */
function listVesselShapes(
  { projection, anchor, fix, isStale }: VesselLayerProps,
  colors: Colors,
): VectorShape[] {
  if (!fix) return [];
  const { size, pointsPerM } = projection;
  const point = projectOffset(projection, computeAnchorOffset(anchor, fix));
  const hullScale = Math.min(1, size / FULL_SCALE_SIZE);
  const anchorOffset =
    (Math.hypot(point.x - size / 2, point.y - size / 2) - ANCHOR_DISC_RADIUS) / hullScale;
  const line = {
    stroke: isStale ? colors.muted : colors.text,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const cablePath = anchorOffset > BOW_OFFSET ? `M0 ${-BOW_OFFSET}V${-anchorOffset}` : '';
  return [
    {
      d: buildCirclePath(point, Math.min(fix.accuracyM * pointsPerM, size / 2)),
      fill: colors.primary,
      fillOpacity: 0.14,
    },
    {
      transform: createRotationMatrix(computeBearingDeg(fix, anchor), point, hullScale),
      shapes: [
        { ...line, d: cablePath, strokeWidth: 2.2, strokeDasharray: [4, 5] },
        {
          ...line,
          d: HULL_PATH,
          fill: colors.tint,
          strokeWidth: 2,
          strokeDasharray: isStale ? [3, 4] : undefined,
        },
        { ...line, d: CABIN_PATH, strokeOpacity: 0.5 },
        { ...line, d: PHONE_PATH, fill: isStale ? colors.page : colors.accent, strokeWidth: 1.5 },
      ],
    },
  ];
}

/** The vessel on its cable, and the anchor. It is its own canvas, so a fix repaints no track. */
export function VesselLayer(props: VesselLayerProps) {
  const { colors } = useTheme();
  const { size } = props.projection;
  return (
    <ShapeCanvas
      backdropShapes={listAnchorShapes(size / 2, colors)}
      shapes={listVesselShapes(props, colors)}
    />
  );
}
