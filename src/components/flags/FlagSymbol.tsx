import { ClipPath, Defs, G, Path } from 'react-native-svg';
import type { FlagDesign } from '../../domain/flags/flag';
import { PAINT_COLORS } from '../../styles/markColors';
import { Shading } from '../diagrams/Shading';
import { useSvgId } from '../diagrams/useSvgId';
import { buildFlagLayerPath, FLAG_OUTLINES } from './flagGeometry';

interface FlagSymbolProps {
  design: FlagDesign;
  /** The top of the hoist edge. */
  x: number;
  y: number;
}

/** One flag, as an SVG group. Its grey edge shows white on a light page and black on a dark one. */
export function FlagSymbol({ design, x, y }: FlagSymbolProps) {
  const clipId = useSvgId();
  const outlinePath = FLAG_OUTLINES[design.outline].d;
  return (
    <G transform={`translate(${x} ${y})`}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={outlinePath} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        {design.colors.map((color, index) => (
          <Path
            key={index}
            d={index === 0 ? outlinePath : buildFlagLayerPath(design, index)}
            fill={PAINT_COLORS[color]}
          />
        ))}
      </G>
      <Shading d={outlinePath} profile="cloth" />
      <Path d={outlinePath} fill="none" stroke={PAINT_COLORS.steel} strokeWidth={0.6} />
    </G>
  );
}
