import { memo } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import type { Shape } from '../../domain/problems/shapes';
import { buildLinePath } from '../diagrams/buildLinePath';
import { useEntranceProgress } from '../quiz/useEntranceProgress';
import { ARROW_FRACTION, buildArrowheads, measureLength, type StyledPath } from './canvasPaths';
import {
  buildShapePaths,
  getLineStyle,
  ROUND_ENDS,
  type LineShape,
  type ShapeStyleProps,
} from './shapePaths';

const STROKE_DURATION_MS = 600;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function isSolidLine(shape: Shape): shape is LineShape {
  return 'points' in shape && shape.type !== 'area' && shape.color !== 'guide' && !shape.isDashed;
}

/** Draws a line from its start when mounted, on the UI thread. */
function GrowingLine({ shape, ...styleProps }: ShapeStyleProps & { shape: LineShape }) {
  const progress = useEntranceProgress(STROKE_DURATION_MS);
  const points = shape.points.map(styleProps.projection.getPoint);
  const length = Math.ceil(measureLength(points)) + 1;
  const linePath = buildLinePath(points);
  const wholePath = linePath + buildArrowheads(points, shape.arrowCount);
  const animatedProps = useAnimatedProps(() => ({
    d: progress.get() > ARROW_FRACTION ? wholePath : linePath,
    strokeDashoffset: length * (1 - progress.get()),
  }));
  return (
    <AnimatedPath
      {...getLineStyle(shape, styleProps)}
      {...ROUND_ENDS}
      fill="none"
      strokeDasharray={[length, length]}
      animatedProps={animatedProps}
    />
  );
}

/** A new step renders only the paths that it changes. */
const StaticPath = memo(function StaticPath(path: StyledPath) {
  return <Path fill="none" {...path} />;
});

interface ShapeGroupProps extends ShapeStyleProps {
  shapes: readonly Shape[];
  /** Solid lines draw themselves when mounted. */
  isAnimated?: boolean;
}

/** `shapes` as SVG elements. */
export function ShapeGroup({ shapes, isAnimated, ...styleProps }: ShapeGroupProps) {
  const growingLines = isAnimated ? shapes.filter(isSolidLine) : [];
  const staticShapes = isAnimated ? shapes.filter(shape => !isSolidLine(shape)) : shapes;
  return (
    <>
      {buildShapePaths(staticShapes, styleProps).map((path, index) => (
        <StaticPath key={index} {...path} />
      ))}
      {growingLines.map((shape, index) => (
        <GrowingLine key={index} shape={shape} {...styleProps} />
      ))}
    </>
  );
}
