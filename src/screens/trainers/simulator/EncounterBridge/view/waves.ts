import type { Matrix } from '../../../../../components/diagrams/vectorShape';
import { createRange, getItemAt } from '../../../../../domain/arrays';
import type { Visibility } from '../../../../../domain/encounters/scenario';
import { SEASCAPE_COLORS } from '../../../../../styles/bridgeColors';
import { buildSeaPath } from '../../shared/scene/scenePaths';
import { drawTexture } from '../canvas/textures';
import { wrapValue } from '../pose';
import type { ViewFrame, ViewTextureSource } from './viewFrame';
import type { ViewGeometry } from './viewGeometry';

const LAYER_COUNT = 3;
const WAVELET_COUNT = 90;
const SEA_CANVAS = { width: 460, height: 180 };
/** The troughs of each layer, and then the crests. */
const SEA_PATHS = createRange(2 * LAYER_COUNT).map(index =>
  buildSeaPath(index + 1, SEA_CANVAS.width, SEA_CANVAS.height, WAVELET_COUNT),
);
const CYCLE_MS = 4800;
/** In one cycle, for each knot: a layer's stretch when looking ahead, and its drift when abeam. */
const STRETCH_PER_KN = 0.035;
const DRIFT_PER_KN = 8;

export function listWaveSources(
  { tileWidth, seaHeight }: ViewGeometry,
  visibility: Visibility,
): ViewTextureSource[] {
  const { crest, trough } = SEASCAPE_COLORS[visibility];
  const transform: Matrix = [
    tileWidth / SEA_CANVAS.width,
    0,
    0,
    seaHeight / SEA_CANVAS.height,
    0,
    0,
  ];
  return createRange(LAYER_COUNT).map(index => ({
    name: `waves${index}`,
    bounds: { x: 0, y: 0, width: tileWidth, height: seaHeight },
    shapes: [
      { d: getItemAt(SEA_PATHS, index), transform, fill: trough, fillOpacity: 0.3 },
      { d: getItemAt(SEA_PATHS, index + LAYER_COUNT), transform, fill: crest, fillOpacity: 0.42 },
    ],
  }));
}

/** Each layer fades in and out while it streams past own ship. */
export function drawWaves({
  canvas,
  geometry,
  textures,
  pose,
  lookDeg,
  elapsedMs,
}: ViewFrame): void {
  'worklet';
  const { tileWidth, horizonY: y, pointsPerDeg } = geometry;
  const angleRad = ((lookDeg - pose.own.headingDeg) * Math.PI) / 180;
  for (let index = 0; index < LAYER_COUNT; index++) {
    const phase = wrapValue(elapsedMs / CYCLE_MS + index / LAYER_COUNT, 1);
    const flowKn = (phase - 0.5) * pose.own.speedKn;
    const scaleY = 1.15 * Math.exp(flowKn * STRETCH_PER_KN * Math.cos(angleRad));
    const scrollX = lookDeg * pointsPerDeg - flowKn * DRIFT_PER_KN * Math.sin(angleRad);
    const x = -wrapValue(scrollX, tileWidth);
    const opacity = Math.sin(phase * Math.PI);
    const texture = textures[`waves${index}`];
    drawTexture(canvas, texture, { x, y, scaleY, opacity });
    drawTexture(canvas, texture, { x: x + tileWidth, y, scaleY, opacity });
  }
}
