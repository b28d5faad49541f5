import type { WeatherLevel } from '../domain/passages/assessWeather';
import type { ThemeName } from './colors';

/** A planned leg shows its weather. Under way, it shows whether it is passed, active or ahead. */
export type LegStyle = WeatherLevel | 'passed' | 'active' | 'ahead';

export interface RoutePalette {
  legs: Record<LegStyle, string>;
  /** Text on the colour of `near_limit`. Every other leg colour takes `onMarker`. */
  onNearLimit: string;
  marker: string;
  onMarker: string;
}

export const ROUTE_PALETTES: Record<ThemeName, RoutePalette> = {
  light: {
    legs: {
      within_limits: '#1E9455',
      near_limit: '#F0A317',
      over_limit: '#D32F2F',
      not_checked: '#5B6776',
      passed: '#6B7785',
      active: '#D23C0B',
      ahead: '#1565C0',
    },
    onNearLimit: '#16202C',
    marker: '#0F172A',
    onMarker: '#FFFFFF',
  },
  dark: {
    legs: {
      within_limits: '#4ADE80',
      near_limit: '#FFC247',
      over_limit: '#FF6B6B',
      not_checked: '#9FB0C5',
      passed: '#8494AB',
      active: '#FF8A50',
      ahead: '#64B5F6',
    },
    onNearLimit: '#16202C',
    marker: '#F1F5F9',
    onMarker: '#0A1222',
  },
  night: {
    legs: {
      within_limits: '#A32B22',
      near_limit: '#E5483B',
      over_limit: '#FF8F82',
      not_checked: '#A32B22',
      passed: '#D9453A',
      active: '#FF8F82',
      ahead: '#E5483B',
    },
    onNearLimit: '#000000',
    marker: '#E5483B',
    onMarker: '#000000',
  },
};
