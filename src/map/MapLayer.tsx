import { useDerivedValue } from 'react-native-reanimated';
import { recordPicture, type MapFrame } from './drawing';
import { useMapContext } from './MapContext';
import { loadSkia } from './skia';

interface MapLayerProps<Scene> {
  /** Paths, paints and plain data. Memoize it: each new value is copied to the UI runtime. */
  scene: Scene;
  /** A module-level worklet. */
  drawScene(frame: MapFrame, scene: Scene): void;
}

/** Redraws `scene` on the UI thread whenever the camera moves. */
export function MapLayer<Scene>({ scene, drawScene }: MapLayerProps<Scene>) {
  const { Picture } = loadSkia();
  const { skia, pixelRatio, viewport } = useMapContext();
  const picture = useDerivedValue(() =>
    recordPicture({ skia, pixelRatio, viewport: viewport.get() }, frame => drawScene(frame, scene)),
  );
  return <Picture picture={picture} />;
}
