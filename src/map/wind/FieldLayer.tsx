import { lruMemoize } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { WeatherLayer } from '../../domain/weather/weatherRaster';
import { useTheme } from '../../styles/theme';
import { WEATHER_SCALES } from '../../styles/weatherColors';
import type { MapFrame } from '../drawing';
import { redrawLayer, setLayer, type LayerStack } from '../layerStack';
import { useMapContext } from '../MapContext';
import { createColorTable, createFieldScene, drawFieldBlend, type FieldScene } from './fieldScene';
import { followRaster, type RasterSource } from './rasterSource';

const getColorTable = lruMemoize(createColorTable);

interface Transition {
  previous: FieldScene;
  current: FieldScene;
  shownTimeMs: SharedValue<number>;
}

function drawTransition(frame: MapFrame, { previous, current, shownTimeMs }: Transition): void {
  'worklet';
  drawFieldBlend(frame, previous, current, shownTimeMs.get());
}

/** Fades from the field that `stack` holds to `current`. */
function showField(
  stack: SharedValue<LayerStack>,
  current: FieldScene,
  shownTimeMs: SharedValue<number>,
  duration: number,
): void {
  'worklet';
  const previous = (stack.get().field?.scene as Transition | undefined)?.current;
  const scene = { previous: previous ?? current, current, shownTimeMs };
  setLayer(stack, 'field', { scene, drawScene: drawTransition });
  const { timeMs } = current;
  shownTimeMs.set(previous ? withTiming(timeMs, { duration, easing: Easing.linear }) : timeMs);
}

interface FieldLayerProps {
  source: RasterSource;
  layer: WeatherLayer;
  /** A raster of another hour fades in over this time, on the UI thread. */
  fadeMs: number;
}

export function FieldLayer({ source, layer, fadeMs }: FieldLayerProps) {
  const { skia, stack } = useMapContext();
  const scale = WEATHER_SCALES[useTheme().name][layer];
  const table = getColorTable(scale);
  const shownTimeMs = useSharedValue(0);

  useEffect(
    () =>
      followRaster(source, raster =>
        scheduleOnUI(showField, stack, createFieldScene(skia, raster, table), shownTimeMs, fadeMs),
      ),
    [fadeMs, shownTimeMs, skia, source, stack, table],
  );
  useEffect(() => () => scheduleOnUI(setLayer, stack, 'field'), [stack]);
  useAnimatedReaction(
    () => shownTimeMs.get(),
    () => redrawLayer(stack, 'field'),
  );
  return null;
}
