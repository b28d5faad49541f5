import { getItemAt } from '../domain/arrays';
import type { WeatherLayer } from '../domain/weather/weatherRaster';
import type { ThemeName } from './colors';
import type { MapPalette } from './mapColors';

/** Ascending values in knots, metres or hectopascals, each with its colour as #RRGGBB. */
export type ColorScale = { value: number; color: string }[];

const SPEEDS_KN = [0, 5, 10, 15, 20, 25, 30, 35, 42, 50, 64];
const HEIGHTS_M = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6.5, 8];
const PRESSURES_HPA = [970, 985, 996, 1004, 1009, 1013, 1017, 1021, 1026, 1033, 1045];

const SPEED_COLORS =
  '#3A3F96 #2260B4 #1490AA #27A67C #5DB04A #C4AC2E #E2822B #D64C3A #B02A6B #7C35A8 #B79AE0';
const HEIGHT_COLORS =
  '#2B4A8C #2F55B0 #4A4FC4 #6B4BCB #8F4AC8 #B04BB5 #CC4F98 #E3626C #EE8B4E #F0BC55 #F5E9A8';
const PRESSURE_COLORS =
  '#8E3FB0 #5A41B5 #2F55B0 #1F7AB0 #2A9AA0 #5FA583 #A5A653 #C9933B #CE6D33 #BC4535 #8F2840';
const NIGHT_COLORS =
  '#260504 #300605 #3A0806 #450907 #500B08 #5C0D09 #680F0B #7A120D #8A150F #961711 #A31912';

function createScale(values: number[], colors: string): ColorScale {
  return colors.split(' ').map((color, index) => ({ value: getItemAt(values, index), color }));
}

function createScales(speedColors: string, heightColors: string, pressureColors: string) {
  const speedScale = createScale(SPEEDS_KN, speedColors);
  return {
    wind: speedScale,
    gusts: speedScale,
    waves: createScale(HEIGHTS_M, heightColors),
    pressure: createScale(PRESSURES_HPA, pressureColors),
  };
}

const DAY_SCALES = createScales(SPEED_COLORS, HEIGHT_COLORS, PRESSURE_COLORS);

export const WEATHER_SCALES: Record<ThemeName, Record<WeatherLayer, ColorScale>> = {
  light: DAY_SCALES,
  dark: DAY_SCALES,
  night: createScales(NIGHT_COLORS, NIGHT_COLORS, NIGHT_COLORS),
};

function parseChannels(color: string): number[] {
  return [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));
}

/** Returns red, green and blue from 0 to 255. A value beyond the scale takes the colour of its end. */
export function getScaleChannels(scale: ColorScale, value: number): number[] {
  const startIndex = scale.slice(1, -1).filter(stop => stop.value <= value).length;
  const [start, end] = [getItemAt(scale, startIndex), getItemAt(scale, startIndex + 1)];
  const fraction = Math.min(1, Math.max(0, (value - start.value) / (end.value - start.value)));
  const endChannels = parseChannels(end.color);
  return parseChannels(start.color).map((channel, index) =>
    Math.round(channel + (getItemAt(endChannels, index) - channel) * fraction),
  );
}

export function getScaleColor(scale: ColorScale, value: number): string {
  return `rgb(${getScaleChannels(scale, value).join()})`;
}

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
/** At this relative luminance, black and white text both have a contrast of 4.58. */
const MID_LUMINANCE = 0.179;

/** Returns a text colour that is legible on the colour of `value`. */
export function getScaleTextColor(
  themeName: ThemeName,
  layer: WeatherLayer,
  value: number,
): string {
  if (themeName === 'night') return '#FF9F94';
  const luminance = getScaleChannels(DAY_SCALES[layer], value)
    .map(channel => ((channel / 255 + 0.055) / 1.055) ** 2.4)
    .reduce((sum, channel, index) => sum + channel * getItemAt(LUMINANCE_WEIGHTS, index), 0);
  return luminance > MID_LUMINANCE ? '#000000' : '#FFFFFF';
}

export const TRAIL_COLORS: Record<ThemeName, string> = {
  light: '#FFFFFF',
  dark: '#FFFFFF',
  night: '#D9463A',
};

/** The water is grey, which is on no scale, because it shows only where the forecast is unknown. */
const DAY_PALETTE: MapPalette = {
  water: '#565E6C',
  land: '#1B2536EE',
  coast: '#9FB0C5',
  label: '#FFFFFF',
  landLabel: '#C3CEDD',
  halo: '#0A1222',
  ownPosition: '#64B5F6',
};

/** The land is nearly opaque, so the colours and the trails are only a trace on it. */
export const WEATHER_MAP_PALETTES: Record<ThemeName, MapPalette> = {
  light: DAY_PALETTE,
  dark: DAY_PALETTE,
  night: {
    water: '#0E0202',
    land: '#000000EE',
    coast: '#E5483B',
    label: '#FF5A4D',
    halo: '#000000',
    ownPosition: '#FF7A6B',
  },
};
