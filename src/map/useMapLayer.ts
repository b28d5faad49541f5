import { useEffect } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import { setLayer, type Layer, type LayerName } from './layerStack';
import { useMapContext } from './MapContext';

/**
 * Has the UI thread draw `scene` whenever the camera moves. `scene` holds paths, paints and plain data,
 * and each new one is copied to that thread. `drawScene` is a module-level worklet.
 */
export function useMapLayer<Scene>(
  name: LayerName,
  scene: Scene | null,
  drawScene: Layer<Scene>['drawScene'],
): void {
  const { stack } = useMapContext();
  const hasScene = scene !== null;
  useEffect(() => {
    if (scene) scheduleOnUI(setLayer, stack, name, { scene, drawScene });
  }, [drawScene, name, scene, stack]);
  useEffect(
    () => (hasScene ? () => scheduleOnUI(setLayer, stack, name) : undefined),
    [hasScene, name, stack],
  );
}
