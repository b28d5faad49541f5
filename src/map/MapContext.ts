import { createContext, use } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { SkiaApi } from '../components/diagrams/skia';
import type { Viewport } from '../domain/map/viewport';
import type { MapPalette } from '../styles/mapColors';
import type { LayerStack } from './layerStack';
import type { MapFonts } from './useMapFonts';

interface MapContextValue {
  skia: SkiaApi;
  palette: MapPalette;
  /** Null while they load. */
  fonts: MapFonts | null;
  stack: SharedValue<LayerStack>;
  viewport: SharedValue<Viewport>;
  /** See `useMapCamera`. */
  coarseViewport: Viewport;
}

export const MapContext = createContext<MapContextValue | null>(null);

export function useMapContext(): MapContextValue {
  const value = use(MapContext);
  if (!value) throw new Error('useMapContext was called outside MapView');
  return value;
}
