import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useIsTextLarge } from '../../../../components/common/useTextScale';
import { BearingScale } from '../../../../components/diagrams/BearingScale';
import { buildLinePath } from '../../../../components/diagrams/buildLinePath';
import { Diagram, type DiagramLabel } from '../../../../components/diagrams/Diagram';
import { getPolarPoint } from '../../../../components/diagrams/polarGeometry';
import { VectorShapes } from '../../../../components/diagrams/VectorShapes';
import { useFigureWidth } from '../../../../components/frame/useContentWidth';
import type { CelestialBody } from '../../../../domain/celestial/body';
import { useTheme } from '../../../../styles/theme';
import { buildBodyShapes } from './bodyShapes';

const WIDTH = 358;
const HEIGHT = 310;
export const ROSE_CENTER = { x: WIDTH / 2, y: HEIGHT / 2 };
export const ROSE_RADIUS = 120;
const BODY_DISTANCE = ROSE_RADIUS - 14;

interface AzimuthRoseProps {
  body: CelestialBody;
  azimuthDeg: number;
  description: string;
  labels: DiagramLabel[];
  children: ReactNode;
}

/** A north-up compass rose on slate, with a dashed line from its centre to the body. */
export function AzimuthRose({ body, azimuthDeg, children, ...diagramProps }: AzimuthRoseProps) {
  const { name, colors } = useTheme();
  const bodyPoint = getPolarPoint(ROSE_CENTER, BODY_DISTANCE, azimuthDeg);
  const displayWidth = useFigureWidth();
  // Large labels in the corners need the room of the scale's figures.
  const labelStepDeg = useIsTextLarge() ? 90 : 30;
  return (
    <Diagram
      width={WIDTH}
      height={HEIGHT}
      displayWidth={displayWidth}

      {...diagramProps}
    >
      <Circle
        cx={ROSE_CENTER.x}
        cy={ROSE_CENTER.y}
        r={ROSE_RADIUS}
        fill={colors.headerHighlight}
        fillOpacity={0.06}
        stroke={colors.onSlateMuted}
        strokeOpacity={0.6}
      />
      <BearingScale
        center={ROSE_CENTER}
        radius={ROSE_RADIUS}
        color={colors.onSlateMuted}
        labelStepDeg={labelStepDeg}
      />
      <Path
        d={buildLinePath([ROSE_CENTER, bodyPoint])}
        stroke={colors.onSlate}
        strokeDasharray="4 4"
      />
      {children}
      <VectorShapes shapes={buildBodyShapes(body, bodyPoint, name)} />
      <Circle
        cx={ROSE_CENTER.x}
        cy={ROSE_CENTER.y}
        r={4.5}
        fill={colors.slate}
        stroke={colors.onSlate}
        strokeWidth={2}
      />
    </Diagram>
  );
}
