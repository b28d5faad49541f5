import path from 'node:path';
import { loadConfig, mergeConfig } from 'metro';

const BROWSER_RENDERER_MODULES: Record<string, string> = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry': 'react-native-web/dist/modules/AssetRegistry',
};
/** CanvasKit requires these only when it runs in Node. */
const CANVASKIT_NODE_MODULES = ['fs', 'path'];

/** Returns the phone's Metro configuration, retargeted at the browser. */
export async function loadPreviewConfig(port: number) {
  const phoneConfig = await loadConfig({ cwd: path.join(__dirname, '../..') });
  return mergeConfig(phoneConfig, {
    server: { port },
    reporter: {
      update(event) {
        if (event.type === 'bundling_error') console.error(event.error.message);
      },
    },
    serializer: { getPolyfills: () => [], getModulesRunBeforeMainModule: () => [] },
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      assetExts: [...phoneConfig.resolver.assetExts, 'wasm'],
      resolveRequest(context, moduleName, platform) {
        const isCanvasKit = context.originModulePath.includes('canvaskit-wasm');
        if (isCanvasKit && CANVASKIT_NODE_MODULES.includes(moduleName)) return { type: 'empty' };
        return context.resolveRequest(
          { ...context, preferNativePlatform: false },
          BROWSER_RENDERER_MODULES[moduleName] ?? moduleName,
          platform,
        );
      },
    },
  });
}
