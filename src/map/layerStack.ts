// These functions run on the UI thread, which owns the stack.
import type { SkPicture } from '@shopify/react-native-skia';
import type { SharedValue } from 'react-native-reanimated';
import { recordPicture } from '../components/diagrams/skia';
import type { MapFrame } from './drawing';

/** From the bottom. */
const LAYER_NAMES = [
  'field',
  'trails',
  'barbs',
  'land',
  'graticule',
  'isobars',
  'jamming',
  'route',
  'ship',
  'ownPosition',
  'selection',
  'labels',
] as const;

export type LayerName = (typeof LAYER_NAMES)[number];

export interface Layer<Scene = unknown> {
  scene: Scene;
  drawScene(frame: MapFrame, scene: Scene): void;
}

interface StackEntry extends Layer {
  /** The latest drawing, and the viewport that it is valid for. */
  cache?: { picture: SkPicture; viewportKey: string };
}

export type LayerStack = Partial<Record<LayerName, StackEntry>>;

/** Replaces the layer `name`. Without a `layer`, removes it. */
export function setLayer(stack: SharedValue<LayerStack>, name: LayerName, layer?: Layer): void {
  'worklet';
  const entries = stack.get();
  entries[name]?.cache?.picture.dispose();
  stack.set({ ...entries, [name]: layer && { scene: layer.scene, drawScene: layer.drawScene } });
}

/** For a scene that is animated by a shared value. */
export function redrawLayer(stack: SharedValue<LayerStack>, name: LayerName): void {
  'worklet';
  setLayer(stack, name, stack.get()[name]);
}

/** Calls a layer's `drawScene` only if the layer or the viewport has changed. */
export function drawLayers(frame: MapFrame, entries: LayerStack): void {
  'worklet';
  const { x, y, resolution, width, height } = frame.viewport;
  const viewportKey = [x, y, resolution, width, height].join();
  for (const name of LAYER_NAMES) {
    const entry = entries[name];
    if (!entry) continue;
    if (entry.cache?.viewportKey !== viewportKey) {
      entry.cache?.picture.dispose();
      const picture = recordPicture(frame.skia, canvas =>
        entry.drawScene({ ...frame, canvas }, entry.scene),
      );
      entry.cache = { picture, viewportKey };
    }
    frame.canvas.drawPicture(entry.cache.picture);
  }
}
