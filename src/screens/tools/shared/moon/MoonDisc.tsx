import { memo } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { Diagram } from '../../../../components/diagrams/Diagram';
import { useSvgId } from '../../../../components/diagrams/useSvgId';
import { createRange } from '../../../../domain/arrays';
import { toRadians } from '../../../../domain/geodesy/angles';
import { SKY_COLORS } from '../../../../styles/skyColors';
import { useTheme } from '../../../../styles/theme';
import { buildMoonShadowPath, getMoonSurfaceLayers, MOON_RADIUS } from './moonSurface';

const HALO_RADIUS = 118;
/** Up to this size, the disc has a few plain layers, since finer ones would not show. */
const MAX_PLAIN_SIZE = 72;
/** Overlapping shadows, a little apart, soften the terminator and leave some earthshine. */
const SHADOWS = {
  plain: { offsetsDeg: [-2, 4], opacity: 0.69 },
  fine: { offsetsDeg: createRange(9).map(index => (index - 3) * 1.4), opacity: 0.23 },
};

interface MoonDiscProps {
  /** 0 at new moon, 90 at first quarter and 180 at full moon. */
  elongationDeg: number;
  /** Draws the Moon as it is seen from the southern hemisphere. */
  isSouthUp: boolean;
  size: number;
  description?: string;
}

export const MoonDisc = memo(function MoonDisc({
  elongationDeg,
  isSouthUp,
  size,
  description,
}: MoonDiscProps) {
  const colors = SKY_COLORS[useTheme().name];
  const surfaceId = useSvgId();
  const haloId = useSvgId();
  const detail = size <= MAX_PLAIN_SIZE ? 'plain' : 'fine';
  const isWaxing = elongationDeg < 180;
  const separationDeg = isWaxing ? elongationDeg : 360 - elongationDeg;
  const getIlluminatedFraction = (offsetDeg: number) =>
    (1 - Math.cos(toRadians(separationDeg + offsetDeg))) / 2;

  return (
    <Diagram
      width={2 * HALO_RADIUS}
      height={2 * HALO_RADIUS}
      description={description}
      style={{ width: size }}
    >
      <Defs>
        <RadialGradient id={haloId}>
          <Stop
            offset={0.8}
            stopColor={colors.moonHighland}
            stopOpacity={0.22 * getIlluminatedFraction(0) ** 3}
          />
          <Stop offset={1} stopColor={colors.moonHighland} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={surfaceId}>
          <Stop offset={0.7} stopColor={colors.moonHighland} />
          <Stop offset={1} stopColor={colors.moonLimb} />
        </RadialGradient>
      </Defs>
      <G transform={`translate(${HALO_RADIUS} ${HALO_RADIUS}) rotate(${isSouthUp ? 180 : 0})`}>
        <Circle r={HALO_RADIUS} fill={`url(#${haloId})`} />
        <Circle r={MOON_RADIUS} fill={`url(#${surfaceId})`} />
        {getMoonSurfaceLayers(detail).map(({ path, isDark, opacity }, index) => (
          <Path
            key={index}
            d={path}
            fill={isDark ? colors.moonMare : colors.moonHighlight}
            fillOpacity={opacity}
          />
        ))}
        {SHADOWS[detail].offsetsDeg.map(offsetDeg => (
          <Path
            key={offsetDeg}
            d={buildMoonShadowPath(getIlluminatedFraction(offsetDeg), isWaxing)}
            fill={colors.night}
            fillOpacity={SHADOWS[detail].opacity}
          />
        ))}
      </G>
    </Diagram>
  );
});
