import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useObservable } from '../components/common/observable';
import { layout } from '../styles/layout';
import type { MapPalette } from '../styles/mapColors';
import { ThemeContext, useTheme } from '../styles/theme';
import { MapContext } from './MapContext';
import { loadSkia } from './skia';
import type { MapCamera } from './useMapCamera';

interface MapCanvasProps {
  camera: MapCamera;
  palette: MapPalette;
  children: ReactNode;
}

/** All layers share this canvas, which keeps them aligned during a gesture. */
export function MapCanvas({ camera, palette, children }: MapCanvasProps) {
  const theme = useTheme();
  const pixelRatio = useWindowDimensions().scale;
  const { viewport } = camera;
  const coarseViewport = useObservable(camera.coarseViewport);
  const context = useMemo(
    () =>
      coarseViewport && { skia: loadSkia().Skia, pixelRatio, palette, viewport, coarseViewport },
    [coarseViewport, palette, pixelRatio, viewport],
  );
  if (!context) return null;
  const { Canvas, Fill } = loadSkia();
  return (
    <Canvas style={layout.fill}>
      <Fill color={palette.water} />
      <ThemeContext value={theme}>
        <MapContext value={context}>{children}</MapContext>
      </ThemeContext>
    </Canvas>
  );
}
