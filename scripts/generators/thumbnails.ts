// Rasterizes the drawings of scripts/thumbnails, so that a list mounts one image for each picture
// instead of some fifty SVG elements.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { initWasm, Resvg } from '@resvg/resvg-wasm';
import { build } from 'esbuild';
import { writeGeneratedFile } from '../projectFiles';
import type * as Renderer from '../thumbnails/renderDrawings';

const RENDERER_PATH = path.resolve('build/thumbnails/renderDrawings.cjs');
const IMAGE_DIRECTORY = 'generated/thumbnails';
const FONT_MODULE = '@expo-google-fonts/ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold.ttf';

export const readsGeneratedFiles = true;

/** Bundles the app's components for the web, where react-native-svg renders SVG markup. */
async function loadRenderer(): Promise<typeof Renderer> {
  await build({
    entryPoints: ['scripts/thumbnails/renderDrawings.tsx'],
    outfile: RENDERER_PATH,
    bundle: true,
    platform: 'node',
    alias: { 'react-native': 'react-native-web' },
    mainFields: ['module', 'main'],
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js'],
    loader: { '.js': 'jsx' },
    tsconfigRaw: { compilerOptions: { jsx: 'react-jsx' } },
    define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    logLevel: 'error',
  });
  return require(RENDERER_PATH);
}

function rasterizeSvg(svg: string, widthPx: number, font: Uint8Array): Uint8Array {
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: widthPx },
    font: { fontBuffers: [font] },
  });
  const image = renderer.render();
  const png = image.asPng();
  image.free();
  renderer.free();
  return png;
}

export async function generateFiles(): Promise<void> {
  await initWasm(readFileSync(require.resolve('@resvg/resvg-wasm/index_bg.wasm')));
  const font = readFileSync(require.resolve(FONT_MODULE));
  const { renderDrawings } = await loadRenderer();
  const fileNames = new Set<string>();

  /** The name is a hash of the inputs, so an image that exists is not rasterized again. */
  function writeImage(svg: string, widthPx: number): string {
    const hash = createHash('sha256').update(`${widthPx}${svg}`).digest('hex');
    const fileName = `${hash.slice(0, 12)}.png`;
    if (!existsSync(path.join(IMAGE_DIRECTORY, fileName))) {
      writeGeneratedFile(`thumbnails/${fileName}`, rasterizeSvg(svg, widthPx, font));
    }
    fileNames.add(fileName);
    return fileName;
  }

  // Metro bundles only the assets that a `require` names literally.
  const entries = renderDrawings().map(({ key, widthPx, aspectRatio, svgByTheme }) => {
    const assetIds = Object.entries(svgByTheme).map(
      ([themeName, svg]) => `${themeName}: require('./thumbnails/${writeImage(svg, widthPx)}')`,
    );
    return `  '${key}': () => ({ aspectRatio: ${aspectRatio}, assetIds: { ${assetIds.join(', ')} } }),\n`;
  });
  writeGeneratedFile('thumbnail-index.js', `module.exports = {\n${entries.join('')}};\n`);
  for (const fileName of readdirSync(IMAGE_DIRECTORY)) {
    if (!fileNames.has(fileName)) rmSync(path.join(IMAGE_DIRECTORY, fileName));
  }
}
