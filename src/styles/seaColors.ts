import type { ThemeName } from './colors';

const OVERCAST_MIN_FORCE = 6;
const STORM_MIN_FORCE = 9;

const FAIR_PALETTE = {
  zenith: '#5AA9E6',
  horizon: '#DDF0FB',
  cloud: '#FFFFFF',
  crest: '#3D9BD1',
  trough: '#155E9C',
  foam: '#FFFFFF',
  buoy: '#16202C',
};

type SeaPalette = typeof FAIR_PALETTE;

const OVERCAST_PALETTE: SeaPalette = {
  ...FAIR_PALETTE,
  zenith: '#6F8CA6',
  horizon: '#D3DEE6',
  cloud: '#E6ECF1',
  crest: '#3C8CA6',
  trough: '#123F5E',
};

const STORM_PALETTE: SeaPalette = {
  ...FAIR_PALETTE,
  zenith: '#2E3B4B',
  horizon: '#93A3AF',
  cloud: '#5B6979',
  crest: '#4F8790',
  trough: '#102E3E',
  foam: '#EDF4F6',
};

const NIGHT_PALETTE: SeaPalette = {
  zenith: '#000000',
  horizon: '#2B0806',
  cloud: '#330B08',
  crest: '#5C130E',
  trough: '#120302',
  foam: '#B8352B',
  buoy: '#E5483B',
};

export function getSeaPalette(themeName: ThemeName, force: number): SeaPalette {
  if (themeName === 'night') return NIGHT_PALETTE;
  if (force >= STORM_MIN_FORCE) return STORM_PALETTE;
  return force >= OVERCAST_MIN_FORCE ? OVERCAST_PALETTE : FAIR_PALETTE;
}
