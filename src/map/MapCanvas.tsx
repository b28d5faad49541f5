import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useObservable } from '../components/common/useObservable';
import { loadSkia, recordPicture } from '../components/diagrams/skia';
import type { Viewport } from '../domain/map/viewport';
import { layout } from '../styles/layout';
import type { MapPalette } from '../styles/mapColors';
import { drawLayers, type LayerStack } from './layerStack';
import { MapContext } from './MapContext';
import type { MapCamera } from './useMapCamera';
import { useMapFonts } from './useMapFonts';

interface StackCanvasProps {
  stack: SharedValue<LayerStack>;
  viewport: SharedValue<Viewport>;
}

/** Renders once. All layers are in one picture, which keeps them aligned during a gesture. */
function StackCanvas({ stack, viewport }: StackCanvasProps) {
  const { Canvas, Picture, Skia: skia } = loadSkia();
  const pixelRatio = useWindowDimensions().scale;
  const picture = useDerivedValue(() =>
    recordPicture(skia, canvas =>
      drawLayers({ skia, canvas, pixelRatio, viewport: viewport.get() }, stack.get()),
    ),
  );
  return (
    <Canvas style={layout.fill}>
      <Picture picture={picture} />
    </Canvas>
  );
}

interface MapCanvasProps {
  camera: MapCamera;
  palette: MapPalette;
  /** Components that call `useMapLayer`. */
  children: ReactNode;
}

function LaidOutCanvas({
  camera: { viewport },
  coarseViewport,
  palette,
  children,
}: MapCanvasProps & { coarseViewport: Viewport }) {
  const stack = useSharedValue<LayerStack>({});
  const fonts = useMapFonts();
  return (
    <>
      <StackCanvas stack={stack} viewport={viewport} />
      <MapContext
        value={{ skia: loadSkia().Skia, palette, fonts, stack, viewport, coarseViewport }}
      >
        {children}
      </MapContext>
    </>
  );
}

export function MapCanvas(props: MapCanvasProps) {
  const coarseViewport = useObservable(props.camera.coarseViewport);
  return coarseViewport && <LaidOutCanvas {...props} coarseViewport={coarseViewport} />;
}
