import {
  buildGradientBand,
  buildRectPath,
  type PathShape,
} from '../../../../../components/diagrams/vectorShape';
import { listNightScrimShapes } from '../../../../../components/lights/listNightScrimShapes';
import { createRange } from '../../../../../domain/arrays';
import type { Visibility } from '../../../../../domain/encounters/scenario';
import { VIEW_SHADE_COLOR } from '../../../../../styles/bridgeColors';
import type { Theme } from '../../../../../styles/theme';
import type { ViewGeometry } from './viewGeometry';

const HEADER_SHADE_OVERHANG = 70;
const HEADER_SHADE_STOPS = [0.4, 0.38, 0.36, 0.3, 0.1, 0].map(opacity => ({
  color: VIEW_SHADE_COLOR,
  opacity,
}));
const VIGNETTE_STOPS = [
  { color: VIEW_SHADE_COLOR, opacity: 0, offset: 0.62 },
  { color: VIEW_SHADE_COLOR, opacity: 0.92 },
];
const BOTTOM_FADE_HEIGHT = 28;
const RETICLE_HALF_WIDTH_DEG = 2;

function listBinocularShapes(geometry: ViewGeometry, reticleColor: string): PathShape[] {
  const { width, height, pointsPerDeg, horizonY, seaHeight } = geometry;
  const tickPaths = createRange(4 * RETICLE_HALF_WIDTH_DEG + 1).map(index => {
    const x = width / 2 + (index / 2 - RETICLE_HALF_WIDTH_DEG) * pointsPerDeg;
    return `M${x} ${horizonY + seaHeight * 0.45}v${index % 2 === 0 ? -9 : -4}`;
  });
  return [
    {
      d: buildRectPath({ x: -0.5, y: -0.55, width: 1, height: 1 }),
      transform: [width, 0, 0, height, 0.5 * width, 0.55 * height],
      fill: { id: 'vignette', radius: 0.68, stops: VIGNETTE_STOPS },
    },
    { d: tickPaths.join(''), stroke: reticleColor, strokeOpacity: 0.6 },
  ];
}

/** Returns the shade behind the header and above the console, and the binoculars' field. */
export function listShadingShapes(
  geometry: ViewGeometry,
  visibility: Visibility,
  theme: Theme,
): PathShape[] {
  const { width, height, topInset } = geometry;
  const { colors } = theme;
  const shapes: PathShape[] = [];
  if (visibility !== 'night') {
    const band = { y: 0, width, height: topInset + HEADER_SHADE_OVERHANG };
    shapes.push(
      buildGradientBand('headerShade', band, HEADER_SHADE_STOPS),
      ...listNightScrimShapes(geometry, theme),
    );
  }
  if (geometry.isMagnified) shapes.push(...listBinocularShapes(geometry, colors.text));
  const fadeBand = { y: height - BOTTOM_FADE_HEIGHT, width, height: BOTTOM_FADE_HEIGHT };
  const fadeStops = [0, 0.3, 1].map(opacity => ({ color: colors.slate, opacity }));
  return [...shapes, buildGradientBand('bottomFade', fadeBand, fadeStops)];
}
