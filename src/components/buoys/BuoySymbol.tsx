import { ClipPath, Defs, G, Path } from 'react-native-svg';
import { getItemAt } from '../../domain/arrays';
import type { Buoy, BuoyShape } from '../../domain/buoys/buoy';
import { PAINT_COLORS } from '../../styles/markColors';
import { ShadingGradient } from '../diagrams/Shading';
import { useSvgId } from '../diagrams/useSvgId';
import { BODY_SHAPES, buildBandPath, TOPMARK_SHAPES } from './buoyShapes';

const TOPMARK_GAP = 6;
/** A smaller mark is a chart symbol, in flat colours. */
const MIN_SHADED_SCALE = 0.45;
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
  const shadingId = useSvgId();
  const isShaded = scale >= MIN_SHADED_SCALE;
  const body = BODY_SHAPES[shape];
  const topmark = TOPMARK_SHAPES[buoy.topmark];
  return (
    <G transform={[scale, 0, 0, scale, x, y]}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={body.d} />
        </ClipPath>
        {isShaded && <ShadingGradient id={shadingId} profile="round" />}
      </Defs>
      <G transform={[1, 0, 0, 1, 0, -body.height - TOPMARK_GAP]}>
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
        {isShaded && <Path d={topmark.d} fill={`url(#${shadingId})`} />}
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
      {isShaded && <Path d={body.d} fill={`url(#${shadingId})`} />}
      <Path d={body.d + body.seamPath} fill="none" {...OUTLINE_PROPS} />
    </G>
  );
}
