import {
  buildGradientBand,
  createScaleMatrix,
  UNIT_CIRCLE_PATH,
  type Gradient,
  type PathShape,
} from '../../../../../components/diagrams/vectorShape';
import type { Visibility } from '../../../../../domain/encounters/scenario';
import { SECOND_MS } from '../../../../../domain/time';
import { SEASCAPE_COLORS } from '../../../../../styles/bridgeColors';
import type { ThemeName } from '../../../../../styles/colors';
import { buildGlitterPath, buildStarPath } from '../../shared/scene/scenePaths';
import { drawTexture } from '../canvas/textures';
import { wrapValue } from '../pose';
import type { TextureName, ViewFrame, ViewTextureSource } from './viewFrame';
import { getBearingX, type ViewGeometry } from './viewGeometry';

/** As fractions of a tile. Each lies wholly inside it. */
const CLOUD_BANKS = [
  { cx: 0.24, cy: 0.42, rx: 0.23, ry: 0.07 },
  { cx: 0.36, cy: 0.5, rx: 0.18, ry: 0.05 },
  { cx: 0.72, cy: 0.24, rx: 0.22, ry: 0.06 },
  { cx: 0.7, cy: 0.7, rx: 0.3, ry: 0.07 },
  { cx: 0.17, cy: 0.78, rx: 0.17, ry: 0.04 },
];
const FOG_THICKNESS_FACTOR = 3.4;
const DRIFTS_PER_MS = { cloud: 2 / SECOND_MS, fog: 9 / SECOND_MS };
const GLARE_RADIUS = 80;
const MOON_RADIUS = 10;
const GLITTER_HEIGHT = 180;
const GLITTER_PATH = buildGlitterPath(GLARE_RADIUS, GLITTER_HEIGHT, 170);
/** The sun or moon stands this far from the initial course. */
const GLARE_OFFSET_DEG = -14;

/** Fades towards the edge of `UNIT_CIRCLE_PATH`. */
function createSoftGradient(color: string, opacity: number): Gradient {
  const stops = [1, 0.35, 0].map(fraction => ({ color, opacity: opacity * fraction }));
  return { id: 'soft', radius: 1, stops };
}

function getGlareY({ topInset, horizonY }: ViewGeometry): number {
  return topInset + (horizonY - topInset) * 0.42;
}

function measureFogBand({ horizonY, seaHeight }: ViewGeometry) {
  const height = seaHeight * 1.5;
  return { y: horizonY - height * 0.6, height };
}

/** Cloud above the horizon or, in fog, banks that hide it. */
function buildCloudSource(geometry: ViewGeometry, visibility: Visibility): ViewTextureSource {
  const { tileWidth: width, horizonY, topInset } = geometry;
  const isFog = visibility === 'fog';
  const { y, height } = isFog
    ? measureFogBand(geometry)
    : { y: topInset, height: horizonY - topInset };
  const thickness = height * (isFog ? FOG_THICKNESS_FACTOR : 1);
  const fill = createSoftGradient(SEASCAPE_COLORS[visibility].cloud, 0.6);
  const shapes = CLOUD_BANKS.map(({ cx, cy, rx, ry }): PathShape => ({
    d: UNIT_CIRCLE_PATH,
    transform: [rx * width, 0, 0, ry * thickness, cx * width, y + cy * height],
    fill,
  }));
  return { name: 'clouds', bounds: { x: 0, y, width, height }, shapes };
}

/** The sun's or the moon's glare, with its path on the sea. */
function buildGlareSource(
  geometry: ViewGeometry,
  visibility: Visibility,
  themeName: ThemeName,
): ViewTextureSource {
  const { height, horizonY, seaHeight } = geometry;
  const { glare } = SEASCAPE_COLORS[visibility];
  const isNight = visibility === 'night';
  const center = { x: 0, y: getGlareY(geometry) };
  const shapes: PathShape[] = [
    {
      d: UNIT_CIRCLE_PATH,
      transform: createScaleMatrix(GLARE_RADIUS, center),
      fill: createSoftGradient(glare, isNight ? 0.28 : 0.6),
    },
    {
      d: GLITTER_PATH,
      transform: [1, 0, 0, seaHeight / GLITTER_HEIGHT, 0, horizonY],
      fill: glare,
      fillOpacity: 0.45,
    },
  ];
  if (isNight && themeName !== 'night')
    shapes.push({
      d: UNIT_CIRCLE_PATH,
      transform: createScaleMatrix(MOON_RADIUS, center),
      fill: glare,
    });
  return {
    name: 'glare',
    bounds: { x: -GLARE_RADIUS, y: 0, width: 2 * GLARE_RADIUS, height },
    shapes,
  };
}

/** Stars stay small, dim and high, so that none can be taken for a white light. */
function buildStarSource(geometry: ViewGeometry): ViewTextureSource {
  const bounds = { x: 0, y: 0, width: geometry.tileWidth, height: getGlareY(geometry) + 30 };
  const stars: PathShape = {
    d: buildStarPath(bounds.width, bounds.height),
    stroke: SEASCAPE_COLORS.night.glare,
    strokeOpacity: 0.4,
    strokeWidth: 1.1,
    strokeLinecap: 'round',
  };
  return { name: 'stars', bounds, shapes: [stars] };
}

export function listSkySources(
  geometry: ViewGeometry,
  visibility: Visibility,
  themeName: ThemeName,
): ViewTextureSource[] {
  const sources = [buildCloudSource(geometry, visibility)];
  // The binoculars' field lies below the sun, the moon and the stars.
  if (visibility === 'fog' || geometry.isMagnified) return sources;
  sources.push(buildGlareSource(geometry, visibility, themeName));
  if (visibility === 'night') sources.push(buildStarSource(geometry));
  return sources;
}

/** Returns the fog that hides the horizon on every bearing. */
export function buildFogShape(geometry: ViewGeometry): PathShape {
  const stops = [0, 0.5, 0.9, 1, 0.35, 0].map(opacity => ({
    color: SEASCAPE_COLORS.fog.haze,
    opacity,
  }));
  return buildGradientBand('fog', { ...measureFogBand(geometry), width: geometry.width }, stops);
}

function drawPanorama(frame: ViewFrame, name: TextureName, driftPerMs: number): void {
  'worklet';
  const { canvas, geometry, textures, lookDeg, elapsedMs } = frame;
  const x = -wrapValue(
    lookDeg * geometry.pointsPerDeg + elapsedMs * driftPerMs,
    geometry.tileWidth,
  );
  drawTexture(canvas, textures[name], { x, y: 0 });
  drawTexture(canvas, textures[name], { x: x + geometry.tileWidth, y: 0 });
}

export function drawSky(frame: ViewFrame, initialCourseDeg: number, isFog: boolean): void {
  'worklet';
  const { canvas, geometry, textures, lookDeg, elapsedMs } = frame;
  drawPanorama(frame, 'stars', 0);
  drawTexture(canvas, textures.glare, {
    x: getBearingX(geometry, lookDeg, initialCourseDeg + GLARE_OFFSET_DEG),
    y: 0,
    opacity: 0.92 + 0.08 * Math.sin(elapsedMs / 700),
  });
  drawPanorama(frame, 'clouds', DRIFTS_PER_MS[isFog ? 'fog' : 'cloud']);
}
