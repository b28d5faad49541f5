import type { SkPaint } from '@shopify/react-native-skia';
import { useCallback, useEffect, useMemo } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { createStrokePaint } from '../../components/diagrams/skia';
import type { WeatherRaster } from '../../domain/weather/weatherRaster';
import { useTheme } from '../../styles/theme';
import { TRAIL_COLORS } from '../../styles/weatherColors';
import type { MapFrame } from '../drawing';
import { redrawLayer } from '../layerStack';
import { useMapContext } from '../MapContext';
import { useMapLayer } from '../useMapLayer';
import { followRaster, type RasterSource } from './rasterSource';
import { advanceTrails, createTrails, drawTrails, type Trails } from './trails';

interface ParticleScene {
  sharedTrails: SharedValue<Trails | null>;
  paint: SkPaint;
}

function drawParticleScene(frame: MapFrame, { sharedTrails, paint }: ParticleScene): void {
  'worklet';
  const trails = sharedTrails.get();
  if (trails) drawTrails(frame, trails, paint);
}

interface ParticleLayerProps {
  source: RasterSource;
  isRunning: boolean;
}

/** Animates on the UI thread. The JavaScript thread only supplies each new raster. */
export function ParticleLayer({ source, isRunning }: ParticleLayerProps) {
  const { skia, stack, viewport } = useMapContext();
  const color = TRAIL_COLORS[useTheme().name];
  const sharedRaster = useSharedValue<WeatherRaster | null>(null);
  useEffect(() => followRaster(source, raster => sharedRaster.set(raster)), [source, sharedRaster]);
  const sharedTrails = useSharedValue<Trails | null>(null);

  const advanceFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const raster = sharedRaster.get();
      if (!raster) return;
      const trails = sharedTrails.get() ?? createTrails();
      advanceTrails(trails, {
        skia,
        raster,
        viewport: viewport.get(),
        frameMs: timeSincePreviousFrame ?? 0,
        random: Math.random,
      });
      sharedTrails.set(trails);
      redrawLayer(stack, 'trails');
    },
    [sharedRaster, sharedTrails, skia, stack, viewport],
  );
  const frameCallback = useFrameCallback(advanceFrame, false);
  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);

  const scene = useMemo(
    () => ({ sharedTrails, paint: createStrokePaint(skia, color, 0) }),
    [color, sharedTrails, skia],
  );
  useMapLayer('trails', scene, drawParticleScene);
  return null;
}
