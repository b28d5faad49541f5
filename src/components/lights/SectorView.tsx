import { memo, useMemo } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { isBearingInArc, type Light } from '../../domain/lights/light';
import { useTheme } from '../../styles/theme';
import { NAVIGATION_LIGHT_COLORS } from '../../styles/vesselColors';
import { BearingScale } from '../diagrams/BearingScale';
import { Diagram } from '../diagrams/Diagram';
import { buildRingSectorPath, getPolarPoint } from '../diagrams/polarGeometry';
import { VesselPlan } from '../diagrams/VesselPlan';
import { layOutSectorArcs, type SectorArc } from './sectorArcs';

const CANVAS_SIZE = 216;
const CENTER = { x: CANVAS_SIZE / 2, y: CANVAS_SIZE / 2 };
const SCALE_RADIUS = 77;
const OBSERVER_ORBIT_RADIUS = 80;

/** Thickness as well as brightness marks an arc in sight. */
const ARC_STYLES = {
  inSight: { thickness: 3.6, edgeOpacity: 1, wedgeOpacity: 0.2 },
  outOfSight: { thickness: 1.2, edgeOpacity: 0.7, wedgeOpacity: 0.06 },
};

const Arc = memo(function Arc({ arc, isInSight }: { arc: SectorArc; isInSight: boolean }) {
  const { light, radius, isAllRound } = arc;
  const color = NAVIGATION_LIGHT_COLORS[light.color];
  const { thickness, edgeOpacity, wedgeOpacity } = ARC_STYLES[isInSight ? 'inSight' : 'outOfSight'];
  if (isAllRound) {
    return (
      <Circle
        cx={CENTER.x}
        cy={CENTER.y}
        r={radius}
        fill="none"
        stroke={color}
        strokeWidth={thickness}
      />
    );
  }
  const buildPath = (innerRadius: number) =>
    buildRingSectorPath(CENTER, innerRadius, radius, light.arcStartDeg, light.arcEndDeg);
  return (
    <>
      <Path d={buildPath(0)} fill={color} fillOpacity={wedgeOpacity} />
      <Path d={buildPath(radius - thickness)} fill={color} fillOpacity={edgeOpacity} />
    </>
  );
});

interface SectorViewProps {
  lights: readonly Light[];
  bearingDeg: number;
  description: string;
}

/** A square plan of each light's arc, bow up, with the observer at `bearingDeg`. */
export function SectorView({ lights, bearingDeg, description }: SectorViewProps) {
  const { colors } = useTheme();
  const arcs = useMemo(() => layOutSectorArcs(lights), [lights]);
  const observer = getPolarPoint(CENTER, OBSERVER_ORBIT_RADIUS, bearingDeg);
  return (
    <Diagram width={CANVAS_SIZE} height={CANVAS_SIZE} description={description}>
      <BearingScale center={CENTER} radius={SCALE_RADIUS} color={colors.onSlateMuted} />
      {arcs.map(arc => (
        <Arc key={arc.key} arc={arc} isInSight={isBearingInArc(arc.light, bearingDeg)} />
      ))}
      <Line
        x1={CENTER.x}
        y1={CENTER.y}
        x2={observer.x}
        y2={observer.y}
        stroke={colors.accent}
        strokeWidth={1.5}
        strokeDasharray={[3, 3]}
      />
      <VesselPlan {...CENTER} headingDeg={0} length={34} color={colors.onSlate} />
      <Circle
        cx={observer.x}
        cy={observer.y}
        r={8}
        fill={colors.accent}
        stroke={colors.onSlate}
        strokeWidth={1.5}
      />
    </Diagram>
  );
}
