import { memo, useMemo } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';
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
/** 11 points at the size that a phone draws the canvas. */
const SCALE_FONT_SIZE = 16;
const OBSERVER_ORBIT_RADIUS = 80;
const FACE_RADIUS = 86;
const EYE_PATH = 'M-7 0Q0 -9 7 0Q0 9 -7 0Z';

/** Thickness as well as brightness marks an arc in sight. */
const ARC_STYLES = {
  inSight: { thickness: 4.4, edgeOpacity: 1, wedgeOpacity: 0.32 },
  outOfSight: { thickness: 2.2, edgeOpacity: 0.75, wedgeOpacity: 0.14 },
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
      <Path
        d={buildPath(0)}
        fill={color}
        fillOpacity={light.color === 'white' ? wedgeOpacity / 4 : wedgeOpacity}
      />
      <Path d={buildPath(radius - thickness)} fill={color} fillOpacity={edgeOpacity} />
    </>
  );
});

const ObserverMarker = memo(function ObserverMarker() {
  const { colors } = useTheme();
  return (
    <>
      <Circle r={12} fill={colors.accent} stroke={colors.onSlate} strokeWidth={1.5} />
      <Path d={EYE_PATH} fill={colors.onSlate} />
      <Circle r={2.4} fill={colors.accent} />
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
      <Circle cx={CENTER.x} cy={CENTER.y} r={FACE_RADIUS} fill={colors.card} />
      <BearingScale
        center={CENTER}
        radius={SCALE_RADIUS}
        minFontSize={SCALE_FONT_SIZE}
        color={colors.onSlateMuted}
      />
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
      <VesselPlan {...CENTER} headingDeg={0} length={40} color={colors.onSlate} />
      <G transform={[1, 0, 0, 1, observer.x, observer.y]}>
        <ObserverMarker />
      </G>
    </Diagram>
  );
}
