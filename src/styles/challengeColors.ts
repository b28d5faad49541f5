import { COLORS_BY_THEME, type ThemeName } from './colors';

const { night } = COLORS_BY_THEME;

/** Darkens whichever ground it lies on. */
export const SPREAD_TRACK_COLOR = '#0000004D';

interface TileColors {
  /** From top to bottom. Each carries `text` at 4.5:1 or more. */
  gradient: string[];
  edge: string;
  text: string;
  bar: string;
}

const DAY_TILES: TileColors[] = [
  { gradient: ['#C73A7E', '#A82A68'], edge: '#7A1D4B', text: '#FFFFFF', bar: '#DB4F92' },
  { gradient: ['#0B818C', '#086C77'], edge: '#064E57', text: '#FFFFFF', bar: '#17A5B2' },
  { gradient: ['#FFC647', '#F5AC24'], edge: '#B57A10', text: '#16202C', bar: '#FFC247' },
  { gradient: ['#7656DE', '#5B3FC2'], edge: '#402B91', text: '#FFFFFF', bar: '#8C6FF0' },
];
const NIGHT_TILE = {
  gradient: [night.raised, night.card],
  edge: night.border,
  text: night.text,
  bar: night.muted,
};

const DAY_COLORS = {
  tiles: DAY_TILES,
  /** Gold, silver and bronze. */
  medals: ['#FFC83D', '#D5DEEA', '#F2A874'],
  onMedal: '#16202C',
  podiumGradient: ['#0B2545', '#14427F'],
  podiumStepGradient: ['#35619F', '#1D4A87'],
};

/** `scoreRamp` runs from no right answer to all. `reteachRamp` is the same for the weakest topic. */
export const CHALLENGE_COLORS = {
  light: {
    ...DAY_COLORS,
    scoreRamp: ['#F3F6FA', '#E6EDF5', '#C5E0F9', '#8DBFF0'],
    reteachRamp: ['#FF8A5C', '#FFB694', '#C5E0F9', '#8DBFF0'],
  },
  dark: {
    ...DAY_COLORS,
    scoreRamp: ['#162033', '#1F2D47', '#1E4272', '#1F5FA8'],
    reteachRamp: ['#A83A0C', '#6B3216', '#1E4272', '#1F5FA8'],
  },
  night: {
    tiles: DAY_TILES.map(() => NIGHT_TILE),
    medals: [night.accent, night.text, night.muted],
    onMedal: night.page,
    podiumGradient: [night.page, night.card],
    podiumStepGradient: [night.raised, night.card],
    scoreRamp: [night.page, night.card, night.neutralTint, night.raised],
    reteachRamp: [night.page, night.card, night.neutralTint, night.raised],
  },
} satisfies Record<ThemeName, object>;
