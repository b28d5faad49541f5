import { Circle, Line, Path } from 'react-native-svg';
import { BearingScale } from '../../../../../components/diagrams/BearingScale';
import { Diagram } from '../../../../../components/diagrams/Diagram';
import {
  buildRingSectorPath,
  getPolarPoint,
} from '../../../../../components/diagrams/polarGeometry';
import { VesselPlan } from '../../../../../components/diagrams/VesselPlan';
import { useTheme } from '../../../../../styles/theme';

const SIZE = { width: 360, height: 190 };
const CENTER = { x: SIZE.width / 2, y: SIZE.height / 2 };
const RADIUS = 66;
const MAX_SECTOR_DEG = 359;

interface HelmDialProps {
  /** Drawn straight up. */
  courseDeg: number;
  turnDeg: number;
  targetBearingsDeg: readonly number[];
}

/** Shows a proposed turn against the targets' bearings. Decorative: state the turn in text too. */
export function HelmDial({ courseDeg, turnDeg, targetBearingsDeg }: HelmDialProps) {
  const { colors } = useTheme();
  const courseEnd = getPolarPoint(CENTER, RADIUS, turnDeg);
  const sectorDeg = Math.min(Math.abs(turnDeg), MAX_SECTOR_DEG);
  const startDeg = turnDeg < 0 ? -sectorDeg : 0;
  return (
    <Diagram {...SIZE}>
      <Circle cx={CENTER.x} cy={CENTER.y} r={RADIUS} fill={colors.tint} />
      <BearingScale
        center={CENTER}
        radius={RADIUS}
        color={colors.muted}
        labelStepDeg={30}
        upBearingDeg={courseDeg}
      />
      <Path
        d={buildRingSectorPath(CENTER, 0, RADIUS, startDeg, startDeg + sectorDeg)}
        fill={colors.accent}
        fillOpacity={0.25}
      />
      <Line
        x1={CENTER.x}
        y1={CENTER.y}
        x2={courseEnd.x}
        y2={courseEnd.y}
        stroke={colors.accent}
        strokeWidth={2}
      />
      {targetBearingsDeg.map((bearingDeg, index) => {
        const { x, y } = getPolarPoint(CENTER, RADIUS - 8, bearingDeg - courseDeg);
        return <Circle key={index} cx={x} cy={y} r={4.5} fill={colors.text} />;
      })}
      <VesselPlan {...CENTER} headingDeg={turnDeg} color={colors.primary} />
    </Diagram>
  );
}
