import type { ThemeName } from './colors';

export interface MapPalette {
  water: string;
  /** Drawn over the underlay, which shows through if this is translucent. */
  land: string;
  coast: string;
  /** A soft band along the shore. It shows distance from land, and not depth. */
  coastTint?: string;
  label: string;
  /** The names of islands and countries, and of seas. Both default to `label`. */
  landLabel?: string;
  waterLabel?: string;
  /** The outline of labels and markers. */
  halo: string;
  ownPosition: string;
}

export const MAP_PALETTES: Record<ThemeName, MapPalette> = {
  light: {
    water: '#EAF5FC',
    land: '#F2E2B3',
    coast: '#857A55',
    coastTint: '#BFE3F7',
    landLabel: '#5F5330',
    waterLabel: '#2A6496',
    label: '#16202C',
    halo: '#FFFFFF',
    ownPosition: '#1565C0',
  },
  dark: {
    water: '#0B1F3A',
    land: '#3B3A30',
    coast: '#8F8865',
    coastTint: '#143459',
    landLabel: '#DDD3AC',
    waterLabel: '#8DB8E2',
    label: '#F1F5F9',
    halo: '#0A1222',
    ownPosition: '#64B5F6',
  },
  night: {
    water: '#000000',
    land: '#1E0605',
    coast: '#8A241C',
    coastTint: '#0E0202',
    landLabel: '#E5483B',
    waterLabel: '#E5483B',
    label: '#FF5A4D',
    halo: '#000000',
    ownPosition: '#FF7A6B',
  },
};
