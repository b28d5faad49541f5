// Rasterizes the drawings of scripts/thumbnails, so that a list mounts one image for each picture
// instead of some fifty SVG elements.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { initWasm, Resvg } from '@resvg/resvg-wasm';
import { build } from 'esbuild';
import sharp from 'sharp';
import { writeGeneratedFile } from '../projectFiles';
import type * as Renderer from '../thumbnails/renderDrawings';

const RENDERER_PATH = path.resolve('build/thumbnails/renderDrawings.cjs');
const IMAGE_DIRECTORY = 'generated/thumbnails';
const FONT_MODULE = '@expo-google-fonts/ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold.ttf';
/** `smartSubsample` preserves the colour of a lamp that is a few pixels wide. */
const WEBP_OPTIONS = { quality: 90, smartSubsample: true };

interface ImageSource {
  svg: string;
  widthPx: number;
}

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

/** Unlike sharp's rasterizer, resvg takes `font` as a buffer and so needs no system font. */
function rasterizeSvg({ svg, widthPx }: ImageSource, font: Uint8Array): Uint8Array {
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

/** The name is a hash of the inputs, so that themes with the same drawing share one file. */
function getFileName(source: ImageSource): string {
  const hash = createHash('sha256').update(JSON.stringify([source, FONT_MODULE, WEBP_OPTIONS]));
  return `${hash.digest('hex').slice(0, 12)}.webp`;
}

/** Writes the images that are missing, and deletes every other file in `IMAGE_DIRECTORY`. */
async function updateImageFiles(sourcesByFileName: Map<string, ImageSource>): Promise<void> {
  await initWasm(readFileSync(require.resolve('@resvg/resvg-wasm/index_bg.wasm')));
  const font = readFileSync(require.resolve(FONT_MODULE));
  for (const [fileName, source] of sourcesByFileName) {
    if (existsSync(path.join(IMAGE_DIRECTORY, fileName))) continue;
    const webp = await sharp(rasterizeSvg(source, font)).webp(WEBP_OPTIONS).toBuffer();
    writeGeneratedFile(`thumbnails/${fileName}`, webp);
  }
  for (const fileName of readdirSync(IMAGE_DIRECTORY)) {
    if (!sourcesByFileName.has(fileName)) rmSync(path.join(IMAGE_DIRECTORY, fileName));
  }
}

export async function generateFiles(): Promise<void> {
  const { renderDrawings } = await loadRenderer();
  const sourcesByFileName = new Map<string, ImageSource>();
  // Metro bundles only the assets that a `require` names literally.
  const entries = renderDrawings().map(({ key, widthPx, aspectRatio, svgByTheme }) => {
    const assetIds = Object.entries(svgByTheme).map(([themeName, svg]) => {
      const source = { svg, widthPx };
      const fileName = getFileName(source);
      sourcesByFileName.set(fileName, source);
      return `${themeName}: require('./thumbnails/${fileName}')`;
    });
    return `  '${key}': () => ({ aspectRatio: ${aspectRatio}, assetIds: { ${assetIds.join(', ')} } }),\n`;
  });
  await updateImageFiles(sourcesByFileName);
  writeGeneratedFile('thumbnail-index.js', `module.exports = {\n${entries.join('')}};\n`);
}
