import type { Instrument } from '../domain/sounds/soundPattern';
import type { ThemeName } from './colors';

/** The picture of a pattern on a tile. */
export const PATTERN_COLORS: Record<ThemeName, Record<'background' | 'foreground', string>> = {
  light: { background: '#DDF4F7', foreground: '#00798C' },
  dark: { background: '#12343F', foreground: '#5CE1F0' },
  night: { background: '#240705', foreground: '#FF5A4D' },
};

const instrumentColors = {
  whistle: '#5CE1F0',
  horn: '#5CE1F0',
  bell: '#FFD166',
  gong: '#C4A7FF',
  gun: '#E2E8F0',
};

/** The marks of a timeline, on slate. */
export const INSTRUMENT_COLORS: Record<ThemeName, Record<Instrument, string>> = {
  light: instrumentColors,
  dark: instrumentColors,
  night: { whistle: '#E5483B', horn: '#E5483B', bell: '#FF5A4D', gong: '#E5483B', gun: '#E5483B' },
};

/** A white light keeps its colour in every theme. */
export const LAMP_COLOR = '#FFF6DC';
