import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { Viewport } from '../domain/map/viewport';
import { layout } from '../styles/layout';
import type { MapPalette } from '../styles/mapColors';
import { ThemeContext, useTheme } from '../styles/theme';
import { MapContext } from './MapContext';
import { loadSkia } from './skia';

interface MapCanvasProps {
  viewport: SharedValue<Viewport>;
  coarseViewport: Viewport;
  palette: MapPalette;
  children: ReactNode;
}

/** All layers share this canvas, which keeps them aligned during a gesture. */
export function MapCanvas({ viewport, coarseViewport, palette, children }: MapCanvasProps) {
  const { Canvas, Fill, Skia: skia } = loadSkia();
  const theme = useTheme();
  const pixelRatio = useWindowDimensions().scale;
  const context = useMemo(
    () => ({ skia, pixelRatio, palette, viewport, coarseViewport }),
    [coarseViewport, palette, pixelRatio, skia, viewport],
  );
  return (
    <Canvas style={layout.fill}>
      <Fill color={palette.water} />
      <ThemeContext value={theme}>
        <MapContext value={context}>{children}</MapContext>
      </ThemeContext>
    </Canvas>
  );
}
