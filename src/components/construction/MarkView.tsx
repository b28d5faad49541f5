import { Circle, G, Path } from 'react-native-svg';
import type { MarkSymbol } from '../../domain/problems/shapes';
import type { ConstructionColors } from '../../styles/constructionColors';
import type { Point } from '../diagrams/polarGeometry';

interface MarkViewProps {
  symbol: MarkSymbol;
  point: Point;
  color: string;
  colors: ConstructionColors;
}

/** A plotting symbol, the same size at every scale. */
export function MarkView({ symbol, point: { x, y }, color, colors }: MarkViewProps) {
  const renderRing = (radius: number, fill = colors.paper) => (
    <Circle cx={x} cy={y} r={radius} fill={fill} stroke={color} strokeWidth={1.6} />
  );
  const renderStrokes = (path: string, stroke = color) => (
    <Path
      d={`M${x} ${y}${path}`}
      fill="none"
      stroke={stroke}
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
  const centerDot = <Circle cx={x} cy={y} r={2} fill={color} />;
  switch (symbol) {
    case 'none':
      return null;
    case 'dot':
      return renderRing(3.5);
    case 'fix':
      return (
        <G>
          {renderRing(7)}
          {centerDot}
        </G>
      );
    case 'deadReckoning':
      return renderStrokes('m-7 0h14m-7 -7v14');
    case 'estimate':
      return (
        <G>
          {renderStrokes('m0 -9l8 14h-16z')}
          {centerDot}
        </G>
      );
    case 'cross':
      return (
        <G>
          {renderRing(7, color)}
          {renderStrokes('m-3 -3l6 6m0 -6l-6 6', colors.paper)}
        </G>
      );
    case 'sun':
      return (
        <G>
          <Circle cx={x} cy={y} r={15} fill={colors.sun} fillOpacity={0.3} />
          {renderRing(8, colors.sun)}
        </G>
      );
    case 'light':
      return (
        <G>
          <Path
            d={`M${x} ${y}m-12 -2l5 -8l10 -1l9 6l-2 10l-9 6l-10 -3z`}
            fill={colors.land}
            stroke={colors.coast}
          />
          <Path d={`M${x} ${y}m3 3l17 9a4.5 4.5 0 0 1 -6 6z`} fill={colors.magenta} />
          {centerDot}
        </G>
      );
  }
}
