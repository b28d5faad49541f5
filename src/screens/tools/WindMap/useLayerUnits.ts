import type { WeatherLayer } from '../../../domain/weather/weatherRaster';
import { useUnits } from '../../../hooks/useUnits';

const LAYER_QUANTITIES = {
  wind: 'speed',
  gusts: 'speed',
  waves: 'depth',
  pressure: 'pressure',
} as const;

export function useLayerUnits(layer: WeatherLayer) {
  return useUnits(LAYER_QUANTITIES[layer]);
}
