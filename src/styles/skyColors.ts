import type { ThemeName } from './colors';

const naturalColors = {
  day: '#1F6FC2',
  dayHorizon: '#A5D6F7',
  civil: '#6B63AE',
  nautical: '#3A4286',
  astronomical: '#1F2A5C',
  night: '#0C1533',
  sea: '#040A1C',
  zenith: '#111E4E',
  dome: '#24428C',
  domeHorizon: '#4468B0',
  dusk: '#402B5C',
  afterglow: '#FF9A52',
  afterglowEdge: '#C9609A',
  sun: '#FFD45E',
  label: '#FFFFFF',
  moonHighlight: '#FFFDF6',
  moonHighland: '#E6E2D8',
  moonLimb: '#B9B6AF',
  moonMare: '#4A5160',
};

const nightVisionColors: typeof naturalColors = {
  day: '#3A0C09',
  dayHorizon: '#5C1610',
  civil: '#360B08',
  nautical: '#270806',
  astronomical: '#190504',
  night: '#0C0202',
  sea: '#000000',
  zenith: '#0C0202',
  dome: '#1F0605',
  domeHorizon: '#360B08',
  dusk: '#1F0605',
  afterglow: '#A32A1E',
  afterglowEdge: '#5C1610',
  sun: '#FF7A6B',
  label: '#FF5A4D',
  moonHighlight: '#E5483B',
  moonHighland: '#B5362B',
  moonLimb: '#84231B',
  moonMare: '#2A0705',
};

export const SKY_COLORS: Record<ThemeName, typeof naturalColors> = {
  light: naturalColors,
  dark: naturalColors,
  night: nightVisionColors,
};
