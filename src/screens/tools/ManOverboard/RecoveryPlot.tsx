import { Diagram } from '../../../components/diagrams/Diagram';
import {
  buildCirclePath,
  getPolarPoint,
  type Point,
} from '../../../components/diagrams/polarGeometry';
import { ShapeCanvas } from '../../../components/diagrams/ShapeCanvas';
import {
  createRotationMatrix,
  createScaleMatrix,
  ORIGIN,
  type PathShape,
  type VectorShape,
} from '../../../components/diagrams/vectorShape';
import { SCOPE_CENTER, SCOPE_RADIUS, SCOPE_SIZE } from '../../../components/radar/radarProjection';
import { ScopeGrid } from '../../../components/radar/ScopeGrid';
import type { RhumbLine } from '../../../domain/geodesy/rhumbLine';
import { useTranslation } from '../../../i18n/useTranslation';
import type { Colors } from '../../../styles/colors';
import { useTheme } from '../../../styles/theme';

const MIN_SCALE_NM = 0.05;
/** Keeps the lifebuoy clear of the bearing scale. */
const MAX_MARK_RADIUS = SCOPE_RADIUS - 28;
const BUOY_RADIUS = 10;
const BUOY_BAND_LENGTH = (Math.PI * BUOY_RADIUS) / 4;
/** These paths lie around the origin. */
const BUOY_PATH = buildCirclePath(ORIGIN, BUOY_RADIUS);
const OUTER_HALO_PATH = buildCirclePath(ORIGIN, 32);
const INNER_HALO_PATH = buildCirclePath(ORIGIN, 22);
const HULL_PATH = 'M0 -17c6 6 7.5 12 7.5 19v13h-15v-13c0-7 1.5-13 7.5-19z';
const HEADING_LINE_PATH = `M0 0v${-SCOPE_RADIUS}`;
const BEARING_POINTER_PATH = `M0 ${-SCOPE_RADIUS - 4}l8 15h-16z`;

interface RecoveryMarksProps {
  /** From own ship to the mark. Null if either is unknown. */
  line: RhumbLine | null;
  headingDeg: number | null;
  /** The side of the plot, in points. */
  size: number;
}

/** The scale doubles whenever the mark would leave the plot. */
function computeMarkPoint({ courseDeg, distanceNm }: RhumbLine): Point {
  const doublingCount = Math.max(0, Math.ceil(Math.log2(distanceNm / MIN_SCALE_NM)));
  const radius = (MAX_MARK_RADIUS * distanceNm) / (MIN_SCALE_NM * 2 ** doublingCount);
  return getPolarPoint(SCOPE_CENTER, radius, courseDeg ?? 0);
}

function listOwnShipShapes(headingDeg: number | null, { text, page }: Colors): PathShape[] {
  if (headingDeg === null)
    return [{ d: buildCirclePath(SCOPE_CENTER, 5), fill: text, stroke: page }];
  const transform = createRotationMatrix(headingDeg, SCOPE_CENTER);
  return [
    { d: HEADING_LINE_PATH, transform, stroke: text, strokeOpacity: 0.5 },
    { d: HULL_PATH, transform, fill: text, stroke: page },
  ];
}

function listMarkShapes(line: RhumbLine, { accent, text }: Colors): VectorShape[] {
  const point = computeMarkPoint(line);
  const dottedLine: PathShape = {
    d: `M${SCOPE_CENTER.x} ${SCOPE_CENTER.y}L${point.x} ${point.y}`,
    stroke: accent,
    strokeWidth: 2.5,
    strokeDasharray: [1, 7],
    strokeLinecap: 'round',
  };
  const lifebuoy = {
    transform: createScaleMatrix(1, point),
    shapes: [
      { d: OUTER_HALO_PATH, fill: accent, fillOpacity: 0.12 },
      { d: INNER_HALO_PATH, fill: accent, fillOpacity: 0.2 },
      { d: BUOY_PATH, stroke: text, strokeWidth: 7 },
      {
        d: BUOY_PATH,
        stroke: accent,
        strokeWidth: 7,
        strokeDasharray: [BUOY_BAND_LENGTH, BUOY_BAND_LENGTH],
      },
    ],
  };
  if (line.courseDeg === null) return [dottedLine, lifebuoy];
  const transform = createRotationMatrix(line.courseDeg, SCOPE_CENTER);
  return [dottedLine, { d: BEARING_POINTER_PATH, transform, fill: accent }, lifebuoy];
}

/** Own ship at the centre and the mark as a lifebuoy, north up. It lies over `RecoveryGrid`. */
export function RecoveryMarks({ line, headingDeg, size }: RecoveryMarksProps) {
  const { colors } = useTheme();
  const shapes = [
    ...(line ? listMarkShapes(line, colors) : []),
    ...listOwnShipShapes(headingDeg, colors),
  ];
  return <ShapeCanvas shapes={shapes} scale={size / SCOPE_SIZE} />;
}

export function RecoveryGrid({ minFontSize }: { minFontSize: number }) {
  const { t } = useTranslation('manOverboard');
  return (
    <Diagram width={SCOPE_SIZE} height={SCOPE_SIZE} description={t('plotDescription')}>
      <ScopeGrid ringCount={3} minFontSize={minFontSize} />
    </Diagram>
  );
}
