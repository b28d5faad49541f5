import type { ThemeName } from './colors';

export interface MapPalette {
  water: string;
  /** Drawn over the underlay, which shows through if this is translucent. */
  land: string;
  coast: string;
  label: string;
  /** The outline of labels and markers. */
  halo: string;
  ownPosition: string;
}

export const MAP_PALETTES: Record<ThemeName, MapPalette> = {
  light: {
    water: '#B3E2FA',
    land: '#E6EEE5',
    coast: '#7C9BA8',
    label: '#16202C',
    halo: '#FFFFFF',
    ownPosition: '#1565C0',
  },
  dark: {
    water: '#0B1F3A',
    land: '#25324A',
    coast: '#5F7698',
    label: '#F1F5F9',
    halo: '#0A1222',
    ownPosition: '#64B5F6',
  },
  night: {
    water: '#000000',
    land: '#1E0605',
    coast: '#8A241C',
    label: '#FF5A4D',
    halo: '#000000',
    ownPosition: '#FF7A6B',
  },
};
