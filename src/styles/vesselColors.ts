import type { Material } from '../domain/lights/hull';
import type { LightColor } from '../domain/lights/light';

export type TimeOfDay = 'day' | 'night';

export const NAVIGATION_LIGHT_COLORS: Record<LightColor, string> = {
  white: '#FFFDF5',
  red: '#FF3B36',
  green: '#19E87A',
  yellow: '#FFCC00',
};

export const MATERIAL_COLORS: Record<Material, Record<TimeOfDay, string>> = {
  navy: { day: '#28507F', night: '#283A5E' },
  red: { day: '#C8473B', night: '#413549' },
  teal: { day: '#1F8A8F', night: '#1F4356' },
  orange: { day: '#F08A32', night: '#48414C' },
  grey: { day: '#9AA8B6', night: '#304263' },
  charcoal: { day: '#3F4A58', night: '#22304A' },
  white: { day: '#FFFFFF', night: '#3D5278' },
  wood: { day: '#A9743F', night: '#293956' },
  glass: { day: '#24415F', night: '#131E36' },
  canvas: { day: '#FFF8E6', night: '#2A3B59' },
};

export const SCENE_COLORS = {
  day: {
    zenith: '#8CC4F0',
    horizon: '#D3E9FA',
    farSea: '#4A9DD8',
    nearSea: '#2B7BBF',
    ripple: '#8FC6EE',
    spar: '#6B7A8C',
    shade: '#12263F',
  },
  night: {
    zenith: '#040914',
    horizon: '#172644',
    farSea: '#08111F',
    nearSea: '#040912',
    ripple: '#13213A',
    spar: '#3D5278',
    shade: '#040914',
  },
};

export const SKY_DETAIL_COLOR = '#FFFFFF';

export const SHAPE_COLORS = {
  shape: '#11151B',
  flagWhite: '#FFFFFF',
  flagBlue: '#1247A5',
  inset: '#F4F9FE',
};
