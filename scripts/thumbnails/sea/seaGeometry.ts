import { createRange } from '../../../src/domain/arrays';
import { createSeededRandom, type RandomSource } from '../../../src/domain/random';
import {
  HORIZON_Y,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from '../../../src/screens/tools/shared/sea/sceneSize';
import type { SeaAppearance } from './seaAppearance';

const ROW_COUNT = 8;
const MIN_ROW_SCALE = 0.22;
const SAMPLES_PER_WAVE = 12;
const CREST_SHARPNESS = 0.4;
/** How far a crest leans downwind, as a multiple of its height. */
const CREST_LEAN = 1.1;
const WHITECAP_PHASES = createRange(13).map(index => 0.32 + 0.03 * index);
const MAX_STREAKS_PER_WAVE = 44;
const MAX_DROPS_PER_WAVE = 110;
const RANDOM_SEED = 7;

type Point = [x: number, y: number];

interface Wave {
  startX: number;
  troughY: number;
  length: number;
  height: number;
}

export interface WaveRow {
  waterPath: string;
  foamPath: string;
  streakPath: string;
  sprayPath: string;
  /** The perspective scale: 1 for the nearest row. */
  scale: number;
  surface: Point[];
}

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 10) / 10},${Math.round(y * 10) / 10}`;
}

/** Returns the quadratic B-spline from the first of `points` to the last. */
function buildSpline(points: Point[]): string {
  let path = '';
  points.forEach(([x, y], index) => {
    const next = points[index + 1];
    if (index === 0) path += `M${formatPoint(x, y)}`;
    else if (!next) path += `L${formatPoint(x, y)}`;
    else path += `Q${formatPoint(x, y)} ${formatPoint((x + next[0]) / 2, (y + next[1]) / 2)}`;
  });
  return path;
}

/** Returns a point of a trochoid that leans downwind. `phase` runs from 0 to 1 between troughs. */
function getSurfacePoint({ startX, troughY, length, height }: Wave, phase: number): Point {
  const angleRad = 2 * Math.PI * phase;
  const elevation = (1 - Math.cos(angleRad)) / 2;
  const offset = length * (phase + (CREST_SHARPNESS * Math.sin(angleRad)) / (2 * Math.PI));
  return [startX + offset + CREST_LEAN * height * elevation ** 3, troughY - height * elevation];
}

/** Returns a band along the crest, whose ragged lower edge tapers towards both ends. */
function buildWhitecap(wave: Wave, random: RandomSource): string {
  const upperEdge = WHITECAP_PHASES.map(phase => getSurfacePoint(wave, phase));
  const lowerEdge = upperEdge.map(([x, y], index): Point => {
    const taper = Math.sin((Math.PI * index) / (upperEdge.length - 1));
    const thickness = Math.sqrt(wave.height) * taper * (0.6 + random());
    return [x - thickness / 2, y + thickness];
  });
  return `${buildSpline([...upperEdge, ...lowerEdge.reverse()])}Z`;
}

function buildStreak(wave: Wave, random: RandomSource): string {
  const startPhase = 0.85 * random();
  const heightFraction = 0.85 * random();
  const face = {
    ...wave,
    height: wave.height * heightFraction,
    troughY: wave.troughY + wave.height * 0.12 * (1 - heightFraction),
  };
  const points = [0, 0.05, 0.1, 0.15].map(offset => getSurfacePoint(face, startPhase + offset));
  return buildSpline(points);
}

function buildDrop(wave: Wave, { spray }: SeaAppearance, random: RandomSource): string {
  const [crestX, crestY] = getSurfacePoint(wave, 0.5);
  const distance = wave.length * (0.08 + 0.22 * spray) * random() ** 1.5;
  const [x, y] = [crestX + distance, crestY + distance * (0.25 - 0.55 * random())];
  return `M${formatPoint(x, y)}h${(0.2 + 2 * spray * random()).toFixed(1)}`;
}

function buildRow(appearance: SeaAppearance, rowIndex: number, random: RandomSource): WaveRow {
  const perspectiveFraction = (rowIndex / (ROW_COUNT - 1)) ** 1.6;
  const scale = MIN_ROW_SCALE + (1 - MIN_ROW_SCALE) * perspectiveFraction;
  const troughY =
    HORIZON_Y + 1 + (SCENE_HEIGHT - HORIZON_Y - 14 + appearance.height / 3) * perspectiveFraction;
  const waves: Wave[] = [];
  for (let startX = -appearance.length * scale * random(); startX < SCENE_WIDTH;) {
    const size = scale * (0.65 + 0.6 * random());
    const length = appearance.length * size;
    waves.push({ startX, troughY, length, height: appearance.height * size });
    startX += length;
  }

  const surface = waves.flatMap(wave =>
    createRange(SAMPLES_PER_WAVE + 1).map(index => getSurfacePoint(wave, index / SAMPLES_PER_WAVE)),
  );
  const breakingWaves = waves.filter(() => random() < appearance.foam);
  const repeatWaves = (items: Wave[], repeatCount: number) =>
    createRange(Math.round(repeatCount * scale)).flatMap(() => items);
  return {
    scale,
    surface,
    // The water extends below the troughs of the next row.
    waterPath: `${buildSpline(surface)}v${Math.ceil(40 * scale)}H${-appearance.length}Z`,
    foamPath: breakingWaves.map(wave => buildWhitecap(wave, random)).join(''),
    streakPath: repeatWaves(waves, MAX_STREAKS_PER_WAVE * appearance.streaks)
      .map(wave => buildStreak(wave, random))
      .join(''),
    sprayPath: repeatWaves(breakingWaves, MAX_DROPS_PER_WAVE * appearance.spray)
      .map(wave => buildDrop(wave, appearance, random))
      .join(''),
  };
}

/** Returns rows of waves from the horizon to the viewer. The wind blows towards increasing x. */
export function buildWaveRows(appearance: SeaAppearance): WaveRow[] {
  const random = createSeededRandom(RANDOM_SEED);
  return createRange(ROW_COUNT).map(rowIndex => buildRow(appearance, rowIndex, random));
}
