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
import type { WeatherLayer, WeatherRaster } from '../../domain/weather/weatherRaster';
import { useTheme } from '../../styles/theme';
import { WEATHER_SCALES } from '../../styles/weatherColors';
import type { MapFrame } from '../drawing';
import { redrawLayer, setLayer, type LayerStack } from '../layerStack';
import { useMapContext } from '../MapContext';
import { createColorTable, createFieldScene, drawFieldBlend, type FieldScene } from './fieldScene';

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
  const previous = (stack.get().field?.scene as Transition | undefined)?.current ?? current;
  setLayer(stack, 'field', {
    scene: { previous, current, shownTimeMs },
    drawScene: drawTransition,
  });
  shownTimeMs.set(withTiming(current.timeMs, { duration, easing: Easing.linear }));
}

interface FieldLayerProps {
  raster: WeatherRaster;
  layer: WeatherLayer;
  /** A raster of another hour fades in over this time, on the UI thread. */
  fadeMs: number;
}

export function FieldLayer({ raster, layer, fadeMs }: FieldLayerProps) {
  const { skia, stack } = useMapContext();
  const scale = WEATHER_SCALES[useTheme().name][layer];
  const table = getColorTable(scale);
  const shownTimeMs = useSharedValue(raster.timeMs);

  useEffect(() => {
    scheduleOnUI(showField, stack, createFieldScene(skia, raster, table), shownTimeMs, fadeMs);
  }, [fadeMs, raster, shownTimeMs, skia, stack, table]);
  useEffect(() => () => scheduleOnUI(setLayer, stack, 'field'), [stack]);
  useAnimatedReaction(
    () => shownTimeMs.get(),
    () => redrawLayer(stack, 'field'),
  );
  return null;
}
