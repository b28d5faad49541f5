import { ClipPath, Defs, G, Path } from 'react-native-svg';
import { getItemAt } from '../../domain/arrays';
import type { Buoy, BuoyShape } from '../../domain/buoys/buoy';
import { PAINT_COLORS } from '../../styles/markColors';
import { Shading } from '../diagrams/Shading';
import { useSvgId } from '../diagrams/useSvgId';
import { BODY_SHAPES, buildBandPath, TOPMARK_SHAPES } from './buoyShapes';

const TOPMARK_GAP = 6;
const OUTLINE_PROPS = { stroke: PAINT_COLORS.black, strokeWidth: 0.5, strokeOpacity: 0.4 };

interface BuoySymbolProps {
  buoy: Pick<Buoy, 'colors' | 'pattern' | 'shapes' | 'topmark'>;
  shape?: BuoyShape;
  /** The centre of the mark's base. */
  x: number;
  y: number;
  scale?: number;
}

/** A mark with its colours and topmark, as an SVG group. */
export function BuoySymbol({
  buoy,
  shape = getItemAt(buoy.shapes, 0),
  x,
  y,
  scale = 1,
}: BuoySymbolProps) {
  const clipId = useSvgId();
  const body = BODY_SHAPES[shape];
  const topmark = TOPMARK_SHAPES[buoy.topmark];
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={body.d} />
        </ClipPath>
      </Defs>
      <G transform={`translate(0 ${-body.height - TOPMARK_GAP})`}>
        <Path
          d={`M0 ${TOPMARK_GAP + 1}V${-topmark.staffHeight}`}
          stroke={PAINT_COLORS.hull}
          strokeWidth={1.4}
        />
        <Path
          d={topmark.d}
          fill={PAINT_COLORS[topmark.color ?? getItemAt(buoy.colors, 0)]}
          {...OUTLINE_PROPS}
        />
        <Shading d={topmark.d} profile="round" />
      </G>
      <G clipPath={`url(#${clipId})`}>
        {buoy.colors.map((color, index) => (
          <Path
            key={index}
            d={index === 0 ? body.d : buildBandPath(body, buoy.pattern, index / buoy.colors.length)}
            fill={PAINT_COLORS[color]}
          />
        ))}
      </G>
      <Shading d={body.d} profile="round" />
      <Path d={body.d + body.seamPath} fill="none" {...OUTLINE_PROPS} />
    </G>
  );
}
