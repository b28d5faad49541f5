import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Projection } from '../../../components/construction/fitProjection';
import { BearingScale } from '../../../components/diagrams/BearingScale';
import { buildLinePath } from '../../../components/diagrams/buildLinePath';
import { getPolarPoint } from '../../../components/diagrams/polarGeometry';
import type { PictureArea } from '../../../components/frame/instrumentLayout';
import { createRange } from '../../../domain/arrays';
import { getRangeScaleNm, RING_INTERVAL_NM } from '../../../domain/plotting/generateProblem';
import { ZERO_VECTOR } from '../../../domain/radar/planeVector';
import { RADAR_COLORS } from '../../../styles/radarColors';
import { useTheme } from '../../../styles/theme';
import type { SolvedPlot } from './usePlotText';

const SPOKE_STEP_DEG = 30;

interface ScopeBackdropProps {
  plot: SolvedPlot;
  area: PictureArea;
  projection: Projection;
}

/** The range rings, bearing scale and heading line, as far as they fall within `area`. */
export const ScopeBackdrop = memo(function ScopeBackdrop({
  plot,
  area,
  projection,
}: ScopeBackdropProps) {
  const colors = RADAR_COLORS[useTheme().name];
  const center = projection.getPoint(ZERO_VECTOR);
  const rangeNm = getRangeScaleNm(plot.solution);
  const radius = rangeNm * projection.scale;
  const buildSpoke = (bearingDeg: number) =>
    buildLinePath([center, getPolarPoint(center, radius, bearingDeg)]);
  return (
    <G>
      <Rect width={area.width} height={area.height} fill={colors.backdropBottom} />
      <Circle cx={center.x} cy={center.y} r={radius} fill={colors.scope} fillOpacity={0.55} />
      <G fill="none" stroke={colors.ring} strokeOpacity={0.5}>
        {createRange(rangeNm / RING_INTERVAL_NM).map(index => (
          <Circle
            key={index}
            cx={center.x}
            cy={center.y}
            r={(index + 1) * RING_INTERVAL_NM * projection.scale}
          />
        ))}
        <Path
          d={createRange(360 / SPOKE_STEP_DEG)
            .map(index => buildSpoke(index * SPOKE_STEP_DEG))
            .join('')}
          strokeOpacity={0.2}
        />
      </G>
      <BearingScale center={center} radius={radius} color={colors.ring} labelStepDeg={10} />
      <Path d={buildSpoke(plot.problem.ownCourseDeg)} stroke={colors.ownShip} strokeOpacity={0.5} />
      <Circle cx={center.x} cy={center.y} r={4} fill={colors.ownShip} />
      {/* Keeps the scale's numerals out of the header. */}
      <Rect
        width={area.width}
        height={area.insets.top}
        fill={colors.backdropBottom}
        fillOpacity={0.85}
      />
    </G>
  );
});
