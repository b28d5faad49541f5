import { lruMemoize } from '@reduxjs/toolkit';
import { useEffect, useMemo, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import type { WeatherLayer, WeatherRaster } from '../../domain/weather/weatherRaster';
import { useTheme } from '../../styles/theme';
import { WEATHER_SCALES } from '../../styles/weatherColors';
import type { MapFrame } from '../drawing';
import { useMapContext } from '../MapContext';
import { MapLayer } from '../MapLayer';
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

interface FieldLayerProps {
  raster: WeatherRaster;
  layer: WeatherLayer;
  /** A raster of another hour fades in over this time, on the UI thread. */
  fadeMs: number;
}

export function FieldLayer({ raster, layer, fadeMs }: FieldLayerProps) {
  const { skia } = useMapContext();
  const scale = WEATHER_SCALES[useTheme().name][layer];
  const table = getColorTable(scale);
  const current = useMemo(() => createFieldScene(skia, raster, table), [raster, skia, table]);
  const shownTimeMs = useSharedValue(raster.timeMs);
  const [transition, setTransition] = useState({ previous: current, current, shownTimeMs });
  if (transition.current !== current)
    setTransition({ previous: transition.current, current, shownTimeMs });

  useEffect(() => {
    shownTimeMs.set(withTiming(raster.timeMs, { duration: fadeMs, easing: Easing.linear }));
  }, [fadeMs, raster.timeMs, shownTimeMs]);

  return <MapLayer scene={transition} drawScene={drawTransition} />;
}
