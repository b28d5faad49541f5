import { createContext, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Viewport } from '../domain/map/viewport';
import type { MapPalette } from '../styles/mapColors';
import type { SkiaApi } from './skia';

interface MapContextValue {
  skia: SkiaApi;
  pixelRatio: number;
  palette: MapPalette;
  viewport: SharedValue<Viewport>;
  /** See `useMapCamera`. */
  coarseViewport: Viewport;
}

export const MapContext = createContext<MapContextValue | null>(null);

/** Skia's canvas has its own React renderer. Only this context and the theme reach a layer. */
export function useMapContext(): MapContextValue {
  const value = use(MapContext);
  if (!value) throw new Error('useMapContext was called outside MapView');
  return value;
}
