import { lruMemoize } from '@reduxjs/toolkit';
import type { Position } from '../../../domain/geodesy/position';
import type { Passage } from '../../../domain/passages/passage';
import { sampleForecast } from '../../../domain/weather/sampleForecast';
import type { Weather } from '../../../hooks/feeds/useWeather';
import { useChartedPosition } from '../../shared/map/useChartedPosition';
import type { Playhead } from './playhead';
import { usePlannedShip } from './usePlannedShip';

/** About 200 m. A ship under way keeps its forecast within this. */
const STEPS_PER_DEGREE = 500;

export interface PickerSources {
  weather: Weather;
  playhead: Playhead;
  /** The tapped position. */
  selection: Position | null;
  /** The passage that is drawn. */
  passage: Passage | undefined;
}

/** The map and the sheet share the result. */
const sampleForecastAtSteps = lruMemoize((weather: Weather, latSteps: number, lonSteps: number) =>
  sampleForecast(weather, { lat: latSteps / STEPS_PER_DEGREE, lon: lonSteps / STEPS_PER_DEGREE }),
);

/** Returns the position that the picker reads: the selection, a planned ship or the own ship. */
export function usePicker({ weather, playhead, selection, passage }: PickerSources) {
  const plannedShip = usePlannedShip(passage, playhead);
  const ownPosition = useChartedPosition();
  const position = selection ?? plannedShip?.position ?? ownPosition;
  const forecast = position
    ? sampleForecastAtSteps(
        weather,
        Math.round(position.lat * STEPS_PER_DEGREE),
        Math.round(position.lon * STEPS_PER_DEGREE),
      )
    : undefined;
  return { plannedShip, position, forecast };
}
