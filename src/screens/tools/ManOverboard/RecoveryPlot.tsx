import { Circle, G, Path } from 'react-native-svg';
import { Diagram } from '../../../components/diagrams/Diagram';
import { getPolarPoint, type Point } from '../../../components/diagrams/polarGeometry';
import { SCOPE_CENTER, SCOPE_RADIUS, SCOPE_SIZE } from '../../../components/radar/radarProjection';
import { ScopeGrid } from '../../../components/radar/ScopeGrid';
import type { RhumbLine } from '../../../domain/geodesy/rhumbLine';
import { useTranslation } from '../../../i18n/useTranslation';
import { useTheme } from '../../../styles/theme';

const MIN_SCALE_NM = 0.05;
/** Keeps the lifebuoy clear of the bearing scale. */
const MAX_MARK_RADIUS = SCOPE_RADIUS - 28;
const BUOY_RADIUS = 10;
const BUOY_BAND_LENGTH = (Math.PI * BUOY_RADIUS) / 4;
const { x: centerX, y: centerY } = SCOPE_CENTER;
const HULL_PATH = `M${centerX} ${centerY - 17}c6 6 7.5 12 7.5 19v13h-15v-13c0-7 1.5-13 7.5-19z`;
const HEADING_LINE_PATH = `M${centerX} ${centerY}v${-SCOPE_RADIUS}`;
const BEARING_POINTER_PATH = `M${centerX} ${centerY - SCOPE_RADIUS - 4}l8 15h-16z`;

interface RecoveryPlotProps {
  /** From own ship to the mark. Null if either is unknown. */
  line: RhumbLine | null;
  headingDeg: number | null;
  minFontSize: number;
}

function buildRotation(angleDeg: number): string {
  return `rotate(${angleDeg} ${centerX} ${centerY})`;
}

/** The scale doubles whenever the mark would leave the plot. */
function computeMarkPoint({ courseDeg, distanceNm }: RhumbLine): Point {
  const doublingCount = Math.max(0, Math.ceil(Math.log2(distanceNm / MIN_SCALE_NM)));
  const radius = (MAX_MARK_RADIUS * distanceNm) / (MIN_SCALE_NM * 2 ** doublingCount);
  return getPolarPoint(SCOPE_CENTER, radius, courseDeg ?? 0);
}

function Lifebuoy() {
  const { accent, text } = useTheme().colors;
  const ringProps = { r: BUOY_RADIUS, fill: 'none', strokeWidth: 7 };
  return (
    <>
      <Circle r={32} fill={accent} fillOpacity={0.12} />
      <Circle r={22} fill={accent} fillOpacity={0.2} />
      <Circle {...ringProps} stroke={text} />
      <Circle {...ringProps} stroke={accent} strokeDasharray={BUOY_BAND_LENGTH} />
    </>
  );
}

function OwnShipSymbol({ headingDeg }: Pick<RecoveryPlotProps, 'headingDeg'>) {
  const { text, page } = useTheme().colors;
  if (headingDeg === null)
    return <Circle cx={centerX} cy={centerY} r={5} fill={text} stroke={page} />;
  return (
    <G transform={buildRotation(headingDeg)}>
      <Path d={HEADING_LINE_PATH} stroke={text} strokeOpacity={0.5} />
      <Path d={HULL_PATH} fill={text} stroke={page} />
    </G>
  );
}

function MarkSymbol(line: RhumbLine) {
  const { accent } = useTheme().colors;
  const { x, y } = computeMarkPoint(line);
  return (
    <>
      <Path
        d={`M${centerX} ${centerY}L${x} ${y}`}
        stroke={accent}
        strokeWidth={2.5}
        strokeDasharray="1 7"
        strokeLinecap="round"
      />
      {line.courseDeg !== null && (
        <Path d={BEARING_POINTER_PATH} fill={accent} transform={buildRotation(line.courseDeg)} />
      )}
      <G transform={`translate(${x.toFixed(1)} ${y.toFixed(1)})`}>
        <Lifebuoy />
      </G>
    </>
  );
}

/** Own ship at the centre and the mark as a lifebuoy, north up. */
export function RecoveryPlot({ line, headingDeg, minFontSize }: RecoveryPlotProps) {
  const { t } = useTranslation('manOverboard');
  return (
    <Diagram width={SCOPE_SIZE} height={SCOPE_SIZE} description={t('plotDescription')}>
      <ScopeGrid ringCount={3} minFontSize={minFontSize} />
      {line && <MarkSymbol {...line} />}
      <OwnShipSymbol headingDeg={headingDeg} />
    </Diagram>
  );
}
