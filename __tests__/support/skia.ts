import { createContext, runInContext } from 'node:vm';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { recordPicture } from '../../src/components/diagrams/skia';
import { projectPosition } from '../../src/domain/map/mercator';
import { toScreenPoint } from '../../src/domain/map/viewport';

const uiRuntime = createContext();

export async function loadSkiaApi() {
  global.CanvasKit = await initCanvasKit();
  return JsiSkApi(global.CanvasKit);
}

/**
 * Rebuilds a worklet from its serialized code and closure in a separate runtime, as a phone does.
 * The browser calls worklets directly, which hides a missing directive or an uncaptured variable.
 */
export function copyToUiRuntime(value) {
  if (typeof value !== 'function') return value;
  if (!value.__workletHash) throw new Error(`${value.name} is not a worklet`);
  const captures = value.__closure ?? [];
  if (captures.includes(undefined)) throw new Error(`${value.name} captured an undefined value`);
  const worklet = runInContext(`(${value.__initData.code})`, uiRuntime);
  return worklet.bind({ __closure: captures.map(copyToUiRuntime) });
}

export function createViewport(position, resolution) {
  return { ...projectPosition(position), resolution, width: 240, height: 240 };
}

/** Draws a layer through CanvasKit, and returns functions that read the result. */
export function renderScene(skia, viewport, drawScene, ...sceneArguments) {
  const { width, height } = viewport;
  const surface = skia.Surface.Make(width, height);
  const picture = copyToUiRuntime(recordPicture)(skia, canvas =>
    copyToUiRuntime(drawScene)({ skia, canvas, viewport, pixelRatio: 3 }, ...sceneArguments),
  );
  surface.getCanvas().clear(skia.Color('transparent'));
  surface.getCanvas().drawPicture(picture);
  const imageInfo = { width, height, colorType: 4, alphaType: 3 }; // RGBA, not premultiplied
  const bytes = Buffer.from(surface.makeImageSnapshot().readPixels(0, 0, imageInfo));

  return {
    /** Returns #RRGGBBAA. */
    getColorAt(position) {
      const { x, y } = toScreenPoint(viewport, projectPosition(position));
      const offset = 4 * (Math.floor(y) * width + Math.floor(x));
      return `#${bytes.toString('hex', offset, offset + 4).toUpperCase()}`;
    },
    listPaintedPixels: () =>
      Array.from({ length: width * height }, (_, index) => ({
        x: index % width,
        y: Math.floor(index / width),
        alpha: bytes[4 * index + 3],
      })).filter(({ alpha }) => alpha > 0),
  };
}
