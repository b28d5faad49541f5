import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useSvgId } from '../../../../../components/diagrams/useSvgId';
import { NightThemeScrim } from '../../../../../components/lights/NightThemeScrim';
import { createRange } from '../../../../../domain/arrays';
import { VIEW_SHADE_COLOR } from '../../../../../styles/bridgeColors';
import { useTheme } from '../../../../../styles/theme';
import { GradientBand } from '../../shared/scene/gradientShapes';
import { layerStyles, type ViewLayerProps } from './viewLayer';

const HEADER_SHADE_OVERHANG = 70;
const BOTTOM_FADE_HEIGHT = 28;
const RETICLE_HALF_WIDTH_DEG = 2;

/** Darkens the view behind the header and above the console, and draws the binoculars' field. */
export function ViewShading({ geometry, visibility }: ViewLayerProps) {
  const vignetteId = useSvgId();
  const { colors } = useTheme();
  const { width, height, topInset, isMagnified, pointsPerDeg, horizonY, seaHeight } = geometry;
  const reticlePath = createRange(4 * RETICLE_HALF_WIDTH_DEG + 1)
    .map(index => {
      const x = width / 2 + (index / 2 - RETICLE_HALF_WIDTH_DEG) * pointsPerDeg;
      return `M${x} ${horizonY + seaHeight * 0.45}v${index % 2 === 0 ? -9 : -4}`;
    })
    .join('');
  return (
    <Svg width={width} height={height} style={layerStyles.layer}>
      {visibility !== 'night' && (
        <>
          <GradientBand
            width={width}
            height={topInset + HEADER_SHADE_OVERHANG}
            stops={[0.4, 0.38, 0.36, 0.3, 0.1, 0].map(opacity => ({
              color: VIEW_SHADE_COLOR,
              opacity,
            }))}
          />
          <NightThemeScrim width={width} height={height} />
        </>
      )}
      {isMagnified && (
        <>
          <Defs>
            <RadialGradient id={vignetteId} cx="50%" cy="55%" r="68%">
              <Stop offset={0.62} stopColor={VIEW_SHADE_COLOR} stopOpacity={0} />
              <Stop offset={1} stopColor={VIEW_SHADE_COLOR} stopOpacity={0.92} />
            </RadialGradient>
          </Defs>
          <Rect width={width} height={height} fill={`url(#${vignetteId})`} />
          <Path d={reticlePath} stroke={colors.text} strokeOpacity={0.6} />
        </>
      )}
      <GradientBand
        y={height - BOTTOM_FADE_HEIGHT}
        width={width}
        height={BOTTOM_FADE_HEIGHT}
        stops={[0, 0.3, 1].map(opacity => ({ color: colors.slate, opacity }))}
      />
    </Svg>
  );
}
