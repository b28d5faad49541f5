import { recordShapes } from '../../../../../components/diagrams/recordShapes';
import type { SkiaApi } from '../../../../../components/diagrams/skia';
import type { Setup } from '../../../../../domain/encounters/scenario';
import type { Theme } from '../../../../../styles/theme';
import { listSkyAndSeaShapes } from '../../shared/scene/listSkyAndSeaShapes';
import { recordTextures } from '../canvas/textures';
import { drawChannelMarks, recordChannelMarks } from './channelMarks';
import { listShadingShapes } from './listShadingShapes';
import { drawOwnDeck, listDeckSources } from './ownDeck';
import { buildFogShape, drawSky, listSkySources } from './sky';
import { drawVessel, type RecordedVessel } from './vessels';
import type { ViewFrame } from './viewFrame';
import type { ViewGeometry } from './viewGeometry';
import { drawWaves, listWaveSources } from './waves';

export interface SceneryOptions {
  geometry: ViewGeometry;
  setup: Setup;
  ownLengthM: number;
  theme: Theme;
}

/** Records the layers that move, for `rasterizeTextures`. */
export function recordViewTextures(skia: SkiaApi, options: SceneryOptions) {
  const { geometry, setup, ownLengthM, theme } = options;
  return recordTextures(skia, [
    ...listWaveSources(geometry, setup.visibility),
    ...listSkySources(geometry, setup.visibility, theme.name),
    ...(geometry.isMagnified ? [] : listDeckSources(geometry, setup.visibility, ownLengthM)),
  ]);
}

/** Records the layers that are drawn as vectors. */
export function recordScenery(skia: SkiaApi, { geometry, setup, theme }: SceneryOptions) {
  const { visibility, waterway } = setup;
  return {
    initialCourseDeg: setup.own.courseDeg,
    backdrop: recordShapes(skia, listSkyAndSeaShapes(geometry, visibility)),
    fog: visibility === 'fog' ? recordShapes(skia, [buildFogShape(geometry)]) : undefined,
    channel: waterway?.kind === 'channel' ? recordChannelMarks(skia, waterway) : undefined,
    shading: recordShapes(skia, listShadingShapes(geometry, visibility, theme)),
  };
}

/** Draws everything below the compass tape. `vessels` are the farthest first. */
export function drawScenery(
  frame: ViewFrame,
  scenery: ReturnType<typeof recordScenery>,
  vessels: readonly RecordedVessel[],
): void {
  'worklet';
  const { canvas } = frame;
  canvas.drawPicture(scenery.backdrop);
  drawWaves(frame);
  if (scenery.fog) canvas.drawPicture(scenery.fog);
  drawSky(frame, scenery.initialCourseDeg, scenery.fog !== undefined);
  if (scenery.channel) drawChannelMarks(frame, scenery.channel);
  for (const vessel of vessels) drawVessel(frame, vessel);
  drawOwnDeck(frame);
  canvas.drawPicture(scenery.shading);
}
