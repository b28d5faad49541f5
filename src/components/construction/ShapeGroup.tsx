import { memo } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import type { Shape } from '../../domain/problems/shapes';
import type { ConstructionColors } from '../../styles/constructionColors';
import { buildLinePath } from '../diagrams/buildLinePath';
import { buildRingSectorPath, type Point } from '../diagrams/polarGeometry';
import { useEntranceProgress } from '../quiz/useEntranceProgress';
import { ANGLE_RADIUS, ARROW_FRACTION, buildArrowheads, measureLength } from './canvasPaths';
import type { Projection } from './fitProjection';
import { MarkView } from './MarkView';

const STROKE_DURATION_MS = 600;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Draws a line from its start when mounted, on the UI thread. */
function GrowingLine({ points, arrowheadsPath }: { points: Point[]; arrowheadsPath: string }) {
  const progress = useEntranceProgress(STROKE_DURATION_MS);
  const length = Math.ceil(measureLength(points)) + 1;
  const lineProps = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - progress.get()) }));
  const arrowheadProps = useAnimatedProps(() => ({
    opacity: Number(progress.get() > ARROW_FRACTION),
  }));
  return (
    <>
      <AnimatedPath
        d={buildLinePath(points)}
        fill="none"
        strokeDasharray={[length, length]}
        animatedProps={lineProps}
      />
      {arrowheadsPath !== '' && (
        <AnimatedPath d={arrowheadsPath} fill="none" animatedProps={arrowheadProps} />
      )}
    </>
  );
}

interface ShapeStyleProps {
  projection: Projection;
  colors: ConstructionColors;
  isHighlighted?: boolean;
  isAnimated?: boolean;
}

function ShapeView({
  shape,
  projection: { getPoint },
  colors,
  isHighlighted,
  isAnimated,
}: ShapeStyleProps & { shape: Shape }) {
  const color = colors[shape.color];
  if (shape.type === 'mark')
    return (
      <MarkView symbol={shape.symbol} point={getPoint(shape.point)} color={color} colors={colors} />
    );
  if (shape.type === 'angle') {
    const { startDeg, sweepDeg } = shape;
    const path = buildRingSectorPath(
      getPoint(shape.point),
      0,
      ANGLE_RADIUS,
      startDeg + Math.min(sweepDeg, 0),
      startDeg + Math.max(sweepDeg, 0),
    );
    return (
      <Path
        d={path}
        fill={color}
        fillOpacity={isHighlighted ? 0.3 : 0.14}
        stroke={color}
        strokeOpacity={0.6}
      />
    );
  }
  const points = shape.points.map(getPoint);
  if (shape.type === 'area') return <Path d={`${buildLinePath(points)}Z`} fill={color} />;

  const arrowheadsPath = buildArrowheads(points, shape.arrowCount ?? 0);
  const path = buildLinePath(points) + arrowheadsPath;
  if (shape.color === 'guide')
    return <Path d={path} fill="none" stroke={color} strokeOpacity={0.3} />;
  const strokeWidth = (shape.isDashed ? 1.3 : 2) * (isHighlighted ? 1.6 : 1);
  return (
    <G stroke={color} strokeWidth={strokeWidth} strokeLinecap="round" strokeLinejoin="round">
      {isAnimated && !shape.isDashed ? (
        <GrowingLine points={points} arrowheadsPath={arrowheadsPath} />
      ) : (
        <Path d={path} fill="none" strokeDasharray={shape.isDashed ? [5, 5] : undefined} />
      )}
    </G>
  );
}

export const ShapeGroup = memo(function ShapeGroup({
  shapes,
  testID,
  ...styleProps
}: ShapeStyleProps & { shapes: readonly Shape[]; testID?: string }) {
  return (
    <G testID={testID}>
      {shapes.map((shape, index) => (
        <ShapeView key={index} shape={shape} {...styleProps} />
      ))}
    </G>
  );
});
