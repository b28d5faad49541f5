import { Circle, Defs, Marker, Path } from 'react-native-svg';
import type { DrawingColor, DrawingShape } from '../../domain/drawings/drawing';
import { useSvgId } from './useSvgId';
import { VesselPlan } from './VesselPlan';

const ARROWHEAD_PROPS = {
  markerUnits: 'userSpaceOnUse',
  markerWidth: 10,
  markerHeight: 10,
  refY: 5,
  orient: 'auto',
} as const;

interface DrawingShapeViewProps {
  shape: DrawingShape;
  palette: Record<DrawingColor, string>;
}

export function DrawingShapeView({ shape, palette }: DrawingShapeViewProps) {
  const markerId = useSvgId();
  const paint = {
    stroke: shape.stroke ? palette[shape.stroke] : 'none',
    fill: shape.fill ? palette[shape.fill] : 'none',
    strokeWidth: shape.strokeWidth ?? 2,
    strokeDasharray: shape.dashed ? [6, 5] : undefined,
    strokeLinejoin: 'round' as const,
    opacity: shape.opacity,
  };

  if (shape.kind === 'circle')
    return <Circle cx={shape.x} cy={shape.y} r={shape.radius} {...paint} />;
  if (shape.kind === 'vessel') {
    const sail = shape.boom && { side: shape.boom, fill: palette.paper, stroke: palette.ink };
    return <VesselPlan {...shape} color={paint.fill} sail={sail} />;
  }
  if (!shape.arrow) return <Path d={shape.d} {...paint} />;
  return (
    <>
      <Defs>
        <Marker id={`${markerId}start`} refX={2} {...ARROWHEAD_PROPS}>
          <Path d="M10 0L0 5L10 10Z" fill={paint.stroke} />
        </Marker>
        <Marker id={`${markerId}end`} refX={8} {...ARROWHEAD_PROPS}>
          <Path d="M0 0L10 5L0 10Z" fill={paint.stroke} />
        </Marker>
      </Defs>
      <Path
        d={shape.d}
        markerStart={shape.arrow === 'both' ? `url(#${markerId}start)` : undefined}
        markerEnd={`url(#${markerId}end)`}
        {...paint}
      />
    </>
  );
}
