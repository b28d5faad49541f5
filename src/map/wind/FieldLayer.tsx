import { lruMemoize } from '@reduxjs/toolkit';
import { useEffect, useMemo, useState } from 'react';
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
import { redrawLayer } from '../layerStack';
import { useMapContext } from '../MapContext';
import { useMapLayer } from '../useMapLayer';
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

function startFade(shownTimeMs: SharedValue<number>, timeMs: number, durationMs: number): void {
  'worklet';
  shownTimeMs.set(withTiming(timeMs, { duration: durationMs, easing: Easing.linear }));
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
  const current = useMemo(() => createFieldScene(skia, raster, table), [raster, skia, table]);
  const shownTimeMs = useSharedValue(raster.timeMs);
  const [transition, setTransition] = useState({ previous: current, current, shownTimeMs });
  if (transition.current !== current)
    setTransition({ previous: transition.current, current, shownTimeMs });

  useEffect(() => {
    scheduleOnUI(startFade, shownTimeMs, raster.timeMs, fadeMs);
  }, [fadeMs, raster.timeMs, shownTimeMs]);
  useAnimatedReaction(
    () => shownTimeMs.get(),
    () => redrawLayer(stack, 'field'),
  );

  useMapLayer('field', transition, drawTransition);
  return null;
}
