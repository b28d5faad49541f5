import { createRange } from '../../../../../domain/arrays';
import { createSeededRandom } from '../../../../../domain/random';
import type { DECK_COLORS } from '../../../../../styles/bridgeColors';
import { buildWaveletPath } from '../../shared/scene/scenePaths';

/** The origin is on the horizon, at the middle. Nothing rises above it, where it could hide a vessel. */
export const DECK_CANVAS = { width: 300, height: 104 };

type DeckColor = keyof typeof DECK_COLORS.day;

export interface DeckPath {
  d: string;
  fill?: DeckColor;
  stroke?: DeckColor;
  strokeWidth?: number;
  strokeDasharray?: number[];
  strokeOpacity?: number;
}

export const SHIP_BOW: DeckPath[] = [
  {
    d: 'M0 32C-24 36 -52 62 -78 107H78C52 62 24 36 0 32Z',
    fill: 'bulwark',
    stroke: 'rail',
    strokeWidth: 1.4,
  },
  {
    d: 'M0 35.5C-21 39 -48 65 -72 107M0 35.5C21 39 48 65 72 107',
    stroke: 'hatchSide',
    strokeWidth: 7,
    strokeDasharray: [0.6, 7],
    strokeOpacity: 0.55,
  },
  { d: 'M0 39C-19 43 -44 68 -66 107H66C44 68 19 43 0 39Z', fill: 'deck' },
  {
    d: 'M-5 43L-10 53M5 43L10 53',
    stroke: 'hatchSide',
    strokeWidth: 1.2,
    strokeDasharray: [1.4, 0.7],
  },
  { d: 'M-16 53h11v5h-11ZM5 53h11v5h-11ZM-28 71H28V75H-28ZM-39 88H39V93H-39Z', fill: 'hatchSide' },
  {
    d: 'M-15 51h9v3h-9ZM6 51h9v3h-9ZM-22 62H22L28 71H-28ZM-31 77H31L39 88H-39ZM-43 95H43L50 106H-50Z',
    fill: 'hatch',
  },
  {
    d: 'M0 62V71M0 77V88M0 95V106M-11 62L-14 71M11 62L14 71M-16 77L-20 88M16 77L20 88M-22 95L-25 106M22 95L25 106M-22 62H22M-31 77H31M-43 95H43',
    stroke: 'rail',
    strokeWidth: 0.5,
    strokeOpacity: 0.4,
  },
  { d: 'M-1.2 50L-0.5 14H0.5L1.2 50ZM-5 20H5V21H-5ZM-2.5 28H2.5V29.5H-2.5Z', fill: 'rail' },
];

export const BOAT_BOW: DeckPath[] = [
  { d: 'M0 40Q-50 58 -76 107H76Q50 58 0 40Z', fill: 'planking', stroke: 'rail', strokeWidth: 3 },
  {
    d: 'M0 43V104M-6 45Q-19 70 -24 104M6 45Q19 70 24 104M-16 49Q-38 72 -49 104M16 49Q38 72 49 104',
    stroke: 'deck',
    strokeWidth: 0.5,
    strokeOpacity: 0.6,
  },
  { d: 'M-14 78H14L18 96H-18Z', fill: 'hatchSide', stroke: 'rail', strokeWidth: 1.6 },
  {
    d: 'M-86 92Q-48 34 0 26Q48 34 86 92M0 26V40M-27 35V52M27 35V52M-57 57V78M57 57V78M-86 92L-76 106M86 92L76 106',
    stroke: 'rail',
    strokeWidth: 0.9,
  },
];

export const BRIDGE_WING: DeckPath[] = [
  { d: 'M-150 105Q0 84 150 105Z', fill: 'hatchSide' },
  { d: 'M-150 107Q0 44 150 107M-135 108Q0 62 135 108', stroke: 'rail', strokeWidth: 1.8 },
  { d: 'M0 76V96M-55 80V97M55 80V97M-105 91V101M105 91V101', stroke: 'rail', strokeWidth: 1.8 },
];

export const STERN: DeckPath[] = [
  { d: 'M-92 82Q0 72 92 82L124 106H-124Z', fill: 'deck', stroke: 'rail', strokeWidth: 2 },
  {
    d: 'M-130 92L-94 68Q0 58 94 68L130 92M-94 68V82M-47 64V78M0 63V77M47 64V78M94 68V82',
    stroke: 'rail',
    strokeWidth: 1.2,
  },
];

/** `getX` takes `yFraction` and `spread`, each from 0 to 1. The foam is on both sides. */
function buildFoamPath(topY: number, getX: (yFraction: number, spread: number) => number): string {
  const random = createSeededRandom(topY);
  const wavelets = createRange(150).map(index => {
    const yFraction = random();
    const x = (index % 2 === 0 ? 1 : -1) * getX(yFraction, random() ** 2);
    const y = topY + yFraction * (DECK_CANVAS.height - topY);
    return buildWaveletPath(x, y, 4 + 14 * yFraction * random(), 1 + 2 * yFraction);
  });
  return wavelets.join('');
}

export const BOW_WAVE_PATH = buildFoamPath(
  38,
  (yFraction, spread) => 10 + 66 * yFraction ** 0.7 + spread * (6 + 30 * yFraction),
);

export const WAKE_PATH = buildFoamPath(
  10,
  (yFraction, spread) => Math.sqrt(spread) * (6 + 90 * yFraction),
);
