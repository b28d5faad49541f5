import { Circle, Path } from 'react-native-svg';
import { cropLine } from '../../../components/construction/cropLine';
import {
  getUncoveredBox,
  isInBox,
  type Projection,
} from '../../../components/construction/fitProjection';
import { buildLinePath } from '../../../components/diagrams/buildLinePath';
import { Numerals } from '../../../components/diagrams/Numerals';
import {
  buildCirclePath,
  getPolarPoint,
  listBearingsDeg,
} from '../../../components/diagrams/polarGeometry';
import type { PictureArea } from '../../../components/frame/instrumentLayout';
import { createRange } from '../../../domain/arrays';
import { getRangeScaleNm, RING_INTERVAL_NM } from '../../../domain/plotting/generateProblem';
import { ZERO_VECTOR } from '../../../domain/radar/planeVector';
import { padNumber } from '../../../domain/text/formatNumbers';
import { RADAR_COLORS } from '../../../styles/radarColors';
import { useTheme } from '../../../styles/theme';
import type { SolvedPlot } from './usePlotText';

const SPOKE_BEARINGS_DEG = listBearingsDeg(30);
const LABEL_STEP_DEG = 10;
const TICK_BEARINGS_DEG = listBearingsDeg(5);
const TICK_LENGTH = 5;
const LABEL_OFFSET = 20;
const LABEL_HALF_WIDTH = 12;

interface ScopeBackdropProps {
  plot: SolvedPlot;
  area: PictureArea;
  projection: Projection;
}

/** The range rings, the heading line, and as much of the bearing scale as is in view. */
export function ScopeBackdrop({ plot, area, projection }: ScopeBackdropProps) {
  const colors = RADAR_COLORS[useTheme().name];
  const box = getUncoveredBox(area);
  const center = projection.getPoint(ZERO_VECTOR);
  const rangeNm = getRangeScaleNm(plot.solution);
  const radius = rangeNm * projection.scale;
  const buildRadialPath = (bearingDeg: number, radii = [0, radius]) =>
    buildLinePath(radii.map(distance => getPolarPoint(center, distance, bearingDeg)));
  const headingLine = [center, getPolarPoint(center, radius, plot.problem.ownCourseDeg)];
  const ticks = TICK_BEARINGS_DEG.map(bearingDeg => ({
    bearingDeg,
    labelPoint: getPolarPoint(center, radius + LABEL_OFFSET, bearingDeg),
  })).filter(({ labelPoint }) => isInBox(labelPoint, box, -LABEL_OFFSET));
  const scalePaths = [
    ...createRange(rangeNm / RING_INTERVAL_NM).map(index =>
      buildCirclePath(center, (index + 1) * RING_INTERVAL_NM * projection.scale),
    ),
    ...ticks.map(({ bearingDeg }) => buildRadialPath(bearingDeg, [radius, radius + TICK_LENGTH])),
  ];
  const numerals = ticks
    .filter(tick => tick.bearingDeg % LABEL_STEP_DEG === 0)
    .filter(tick => isInBox(tick.labelPoint, box, LABEL_HALF_WIDTH))
    .map(({ bearingDeg, labelPoint }) => ({ ...labelPoint, text: padNumber(bearingDeg, 3) }));
  return (
    <>
      <Circle cx={center.x} cy={center.y} r={radius} fill={colors.scope} fillOpacity={0.55} />
      <Path d={scalePaths.join('')} fill="none" stroke={colors.ring} strokeOpacity={0.6} />
      <Path
        d={SPOKE_BEARINGS_DEG.map(bearingDeg => buildRadialPath(bearingDeg)).join('')}
        stroke={colors.ring}
        strokeOpacity={0.25}
      />
      <Numerals numerals={numerals} fontSize={11} color={colors.ownShip} opacity={0.6} />
      <Path
        d={buildLinePath([center, cropLine(headingLine, box).at(-1) ?? center])}
        stroke={colors.ownShip}
        strokeOpacity={0.5}
      />
    </>
  );
}
