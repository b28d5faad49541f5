import type { ReactNode } from 'react';
import { Circle, G } from 'react-native-svg';
import { createRange } from '../../domain/arrays';
import { RING_INTERVAL_NM } from '../../domain/plotting/generateProblem';
import { ZERO_VECTOR } from '../../domain/radar/planeVector';
import { RADIUS } from '../../styles/metrics';
import { RADAR_COLORS } from '../../styles/radarColors';
import { useTheme } from '../../styles/theme';
import { Diagram, type DiagramLabel } from '../diagrams/Diagram';
import { SCOPE_SIZE } from '../radar/radarProjection';
import type { PlotProjection } from './closeUpProjection';

interface PlotCloseUpProps {
  projection: PlotProjection;
  ringCount: number;
  description: string;
  labels: readonly DiagramLabel[];
  children: ReactNode;
}

/** An enlarged part of the scope, with the range rings that cross it. */
export function PlotCloseUp({
  projection,
  ringCount,
  children,
  ...diagramProps
}: PlotCloseUpProps) {
  const colors = RADAR_COLORS[useTheme().name];
  const { x, y } = projection.getPoint(ZERO_VECTOR);
  const ringSpacing = RING_INTERVAL_NM * projection.unitsPerNm;
  return (
    <Diagram
      width={SCOPE_SIZE}
      height={SCOPE_SIZE}
      style={{ borderRadius: RADIUS.lg, backgroundColor: colors.backdropBottom }}
      {...diagramProps}
    >
      <Circle cx={x} cy={y} r={ringCount * ringSpacing} fill={colors.scope} fillOpacity={0.55} />
      <G fill="none" stroke={colors.ring} strokeOpacity={0.55}>
        {createRange(ringCount).map(index => (
          <Circle key={index} cx={x} cy={y} r={(index + 1) * ringSpacing} />
        ))}
      </G>
      {children}
    </Diagram>
  );
}
