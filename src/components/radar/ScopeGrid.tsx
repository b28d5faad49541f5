import { Circle, G, Path } from 'react-native-svg';
import { createRange } from '../../domain/arrays';
import { RADAR_COLORS } from '../../styles/radarColors';
import { useTheme } from '../../styles/theme';
import { BearingScale } from '../diagrams/BearingScale';
import { SCOPE_CENTER, SCOPE_RADIUS } from './radarProjection';

const { x, y } = SCOPE_CENTER;
const DIAMETER = 2 * SCOPE_RADIUS;
const AXES_PATH = `M${x - SCOPE_RADIUS} ${y}h${DIAMETER}M${x} ${y - SCOPE_RADIUS}v${DIAMETER}`;

interface ScopeGridProps {
  ringCount: number;
  minFontSize: number;
}

/** A translucent disc with equally spaced rings and a bearing scale, as an SVG group. */
export function ScopeGrid({ ringCount, minFontSize }: ScopeGridProps) {
  const colors = RADAR_COLORS[useTheme().name];
  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={SCOPE_RADIUS}
        fill={colors.scope}
        fillOpacity={0.55}
        stroke={colors.ring}
      />
      <Path d={AXES_PATH} stroke={colors.ring} strokeOpacity={0.22} />
      {createRange(ringCount - 1).map(index => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={(SCOPE_RADIUS * (index + 1)) / ringCount}
          fill="none"
          stroke={colors.ring}
          strokeOpacity={0.55}
        />
      ))}
      <BearingScale
        center={SCOPE_CENTER}
        radius={SCOPE_RADIUS}
        color={colors.scale}
        labelStepDeg={30}
        minFontSize={minFontSize}
      />
    </G>
  );
}
