import type { JammingLevel } from '../domain/jamming/jammingCells';
import type { ThemeName } from './colors';

export type JammingColors = Record<JammingLevel, string>;

export const JAMMING_COLORS: Record<ThemeName, JammingColors> = {
  light: { unobserved: '#7B8794', low: '#2E9E5B', medium: '#E39400', high: '#D32F2F' },
  dark: { unobserved: '#8292A8', low: '#4DBE7C', medium: '#FFC233', high: '#FF5C52' },
  night: { unobserved: '#6B1A14', low: '#9C281F', medium: '#D13A2E', high: '#FF5A4D' },
};
