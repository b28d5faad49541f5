import type { ReactNode } from 'react';
import { Circle, G, Line } from 'react-native-svg';
import { Diagram, type DiagramLabel } from '../../../components/diagrams/Diagram';
import { getPolarPoint } from '../../../components/diagrams/polarGeometry';
import { SCOPE_SIZE } from '../../../components/radar/radarProjection';
import { createRange } from '../../../domain/arrays';
import { RING_INTERVAL_NM } from '../../../domain/plotting/generateProblem';
import { ZERO_VECTOR } from '../../../domain/radar/planeVector';
import { RADIUS } from '../../../styles/metrics';
import { RADAR_COLORS } from '../../../styles/radarColors';
import { useTheme } from '../../../styles/theme';
import type { PlotProjection } from './buildConstruction';

interface PlotCloseUpProps {
  projection: PlotProjection;
  ringCount: number;
  ownCourseDeg: number;
  description: string;
  labels: readonly DiagramLabel[];
  children: ReactNode;
}

/** An enlarged part of the scope, with the range rings and the heading line that cross it. */
export function PlotCloseUp({
  projection,
  ringCount,
  ownCourseDeg,
  children,
  ...diagramProps
}: PlotCloseUpProps) {
  const colors = RADAR_COLORS[useTheme().name];
  const { x, y } = projection.getPoint(ZERO_VECTOR);
  const ringSpacing = RING_INTERVAL_NM * projection.unitsPerNm;
  const courseEnd = getPolarPoint({ x, y }, ringCount * ringSpacing, ownCourseDeg);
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
      <Line
        x1={x}
        y1={y}
        x2={courseEnd.x}
        y2={courseEnd.y}
        stroke={colors.ownShip}
        strokeOpacity={0.4}
      />
      {children}
      <Circle cx={x} cy={y} r={4} fill={colors.ownShip} />
    </Diagram>
  );
}
