import {
  createScaleMatrix,
  ORIGIN,
  type PathShape,
} from '../../../../../components/diagrams/vectorShape';
import type { Visibility } from '../../../../../domain/encounters/scenario';
import { DECK_COLORS, SEASCAPE_COLORS } from '../../../../../styles/bridgeColors';
import { drawTexture } from '../canvas/textures';
import { wrapValue } from '../pose';
import {
  BOAT_BOW,
  BOW_WAVE_PATH,
  BRIDGE_WING,
  DECK_CANVAS,
  SHIP_BOW,
  STERN,
  WAKE_PATH,
  type DeckPath,
} from './deckPaths';
import type { TextureName, ViewFrame, ViewTextureSource } from './viewFrame';
import { getBearingX, type ViewGeometry } from './viewGeometry';

const MIN_SHIP_LENGTH_M = 50;
const FOAM_CYCLE_MS = 1900;
const FOAM_PHASES = [0, 0.5];
const FULL_FOAM_SPEED_KN = 10;
/** How far foam moves in a cycle, as a fraction of the sea's height. */
const FOAM_TRAVEL_FRACTION = 0.08;

export function listDeckSources(
  { seaHeight }: ViewGeometry,
  visibility: Visibility,
  ownLengthM: number,
): ViewTextureSource[] {
  const palette = DECK_COLORS[visibility];
  const scale = seaHeight / DECK_CANVAS.height;
  const transform = createScaleMatrix(scale, ORIGIN);
  const width = DECK_CANVAS.width * scale;
  const bounds = { x: -width / 2, y: 0, width, height: seaHeight };

  function buildDeckSource(name: TextureName, paths: DeckPath[]): ViewTextureSource {
    const shapes = paths.map((path): PathShape => ({
      ...path,
      fill: path.fill && palette[path.fill],
      stroke: path.stroke && palette[path.stroke],
      strokeLinejoin: 'round',
    }));
    return { name, bounds, shapes: [{ transform, shapes }] };
  }

  function buildFoamSource(name: TextureName, d: string): ViewTextureSource {
    const fill = SEASCAPE_COLORS[visibility].foam;
    return { name, bounds, shapes: [{ d, transform, fill, fillOpacity: 0.7 }] };
  }

  return [
    buildDeckSource('bow', ownLengthM >= MIN_SHIP_LENGTH_M ? SHIP_BOW : BOAT_BOW),
    buildDeckSource('stern', STERN),
    buildDeckSource('wing', BRIDGE_WING),
    buildFoamSource('bowWave', BOW_WAVE_PATH),
    buildFoamSource('wake', WAKE_PATH),
  ];
}

/** `direction` is 1 for foam that moves down the view, and -1 for foam that moves up. */
function drawFoam(frame: ViewFrame, name: TextureName, x: number, direction: 1 | -1): void {
  'worklet';
  const { canvas, geometry, textures, pose, elapsedMs } = frame;
  for (const initialPhase of FOAM_PHASES) {
    const phase = wrapValue(elapsedMs / FOAM_CYCLE_MS + initialPhase, 1);
    const travelFraction = direction * phase * FOAM_TRAVEL_FRACTION;
    drawTexture(canvas, textures[name], {
      x,
      y: geometry.horizonY + travelFraction * geometry.seaHeight,
      scaleX: 1 + 3 * travelFraction,
      opacity: Math.sin(phase * Math.PI) * Math.min(pose.own.speedKn / FULL_FOAM_SPEED_KN, 1),
    });
  }
}

/** The foreground all round: the bow with its wave, a rail on each beam, and the stern with its wake. */
export function drawOwnDeck(frame: ViewFrame): void {
  'worklet';
  const { canvas, geometry, textures, pose, lookDeg } = frame;
  const y = geometry.horizonY;
  const getX = (relativeBearingDeg: number) =>
    getBearingX(geometry, lookDeg, pose.own.headingDeg + relativeBearingDeg);
  drawFoam(frame, 'bowWave', getX(0), 1);
  drawTexture(canvas, textures.bow, { x: getX(0), y });
  drawFoam(frame, 'wake', getX(180), -1);
  drawTexture(canvas, textures.stern, { x: getX(180), y });
  drawTexture(canvas, textures.wing, { x: getX(90), y });
  drawTexture(canvas, textures.wing, { x: getX(270), y });
}
