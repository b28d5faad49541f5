import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { getAssetUrl } from './getAssetUrl';

/** Loads Skia's browser build, which must be ready before the first map is drawn. */
export function loadCanvasKit(): Promise<void> {
  return LoadSkiaWeb({
    locateFile: () => getAssetUrl(require('canvaskit-wasm/bin/full/canvaskit.wasm')),
  });
}
