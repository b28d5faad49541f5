import { memo } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import type { Shape } from '../../domain/problems/shapes';
import type { ConstructionColors } from '../../styles/constructionColors';
import { buildLinePath } from '../diagrams/buildLinePath';
import { buildRingSectorPath } from '../diagrams/polarGeometry';
import { useEntranceProgress } from '../quiz/useEntranceProgress';
import {
  ANGLE_RADIUS,
  ARROW_FRACTION,
  buildArrowheads,
  measureLength,
  mergePaths,
  type StyledPath,
} from './canvasPaths';
import type { Projection } from './fitProjection';
import { listMarkPaths } from './markPaths';

const STROKE_DURATION_MS = 600;
const ROUND_ENDS = { strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

const AnimatedPath = Animated.createAnimatedComponent(Path);

type LineShape = Extract<Shape, { points: unknown }>;

interface ShapeStyleProps {
  projection: Projection;
  colors: ConstructionColors;
  isHighlighted?: boolean;
}

function getLineStyle({ color, isDashed }: LineShape, { colors, isHighlighted }: ShapeStyleProps) {
  if (color === 'guide') return { fill: 'none', stroke: colors.guide, strokeOpacity: 0.3 };
  return {
    fill: 'none',
    stroke: colors[color],
    strokeWidth: (isDashed ? 1.3 : 2) * (isHighlighted ? 1.6 : 1),
    strokeDasharray: isDashed ? '5 5' : undefined,
  };
}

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
      strokeDasharray={[length, length]}
      animatedProps={animatedProps}
    />
  );
}

function listShapePaths(shape: Shape, styleProps: ShapeStyleProps): StyledPath[] {
  const { projection, colors, isHighlighted } = styleProps;
  const color = colors[shape.color];
  if (shape.type === 'mark')
    return listMarkPaths(shape.symbol, projection.getPoint(shape.point), color, colors);
  if (shape.type === 'angle') {
    const { startDeg, sweepDeg } = shape;
    const d = buildRingSectorPath(
      projection.getPoint(shape.point),
      0,
      ANGLE_RADIUS,
      startDeg + Math.min(sweepDeg, 0),
      startDeg + Math.max(sweepDeg, 0),
    );
    const fillOpacity = isHighlighted ? 0.3 : 0.14;
    return [{ d, fill: color, fillOpacity, stroke: color, strokeOpacity: 0.6 }];
  }
  const points = shape.points.map(projection.getPoint);
  if (shape.type === 'area') return [{ d: `${buildLinePath(points)}Z`, fill: color }];
  const d = buildLinePath(points) + buildArrowheads(points, shape.arrowCount);
  return [{ d, ...getLineStyle(shape, styleProps) }];
}

/** During a drag, only the paths that have moved are rendered. */
const StaticPath = memo(function StaticPath(path: StyledPath) {
  return <Path {...path} {...ROUND_ENDS} />;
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
      {mergePaths(staticShapes.flatMap(shape => listShapePaths(shape, styleProps))).map(
        (path, index) => (
          <StaticPath key={index} {...path} />
        ),
      )}
      {growingLines.map((shape, index) => (
        <GrowingLine key={index} shape={shape} {...styleProps} />
      ))}
    </>
  );
}
