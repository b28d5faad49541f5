// Builds both release bundles, compiles them to Hermes bytecode and checks their contents.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { officialTextSchema } from '../src/domain/rules/officialText';
import { readJsonFile } from './projectFiles';

const MAX_BYTECODE_MB = 16;
const MAX_ASSETS_MB = 25;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

function measureSizeMb(targetPath: string): number {
  const stats = statSync(targetPath);
  if (!stats.isDirectory()) return stats.size / 1e6;
  return readdirSync(targetPath).reduce(
    (totalMb, name) => totalMb + measureSizeMb(path.join(targetPath, name)),
    0,
  );
}

function assertSizeLimit(label: string, sizeMb: number, limitMb: number): void {
  const summary = `${label}: ${sizeMb.toFixed(1)} MB (limit ${limitMb} MB)`;
  if (sizeMb > limitMb) throw new Error(summary);
  console.log(summary);
}

function assertNoDevSources(sourceMapPath: string): void {
  const { sources } = readJsonFile(sourceMapPath, z.object({ sources: z.array(z.string()) }));
  const devDirectory = path.resolve('dev') + path.sep;
  const devSources = sources.filter(source => path.resolve(source).startsWith(devDirectory));
  if (devSources.length > 0) {
    throw new Error(`${sourceMapPath} lists dev/ sources: ${devSources.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) throw new Error(`hermesc has no build for platform "${process.platform}"`);
  // As in both native release builds, debug information goes into a source map.
  execFileSync(
    hermescPath,
    ['-O', '-w', '-output-source-map', '-emit-binary', '-out', bytecodePath, bundlePath],
    {
      stdio: 'inherit',
    },
  );
}

function buildReleaseBundle(platform: 'android' | 'ios'): void {
  const outputDirectory = path.join('build', platform);
  const assetDirectory = path.join(outputDirectory, 'assets');
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(assetDirectory, { recursive: true });

  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // Gradle and Xcode also leave minification to hermesc.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${assetDirectory}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  assertNoDevSources(`${bundlePath}.map`);
  compileBytecode(bundlePath, `${bundlePath}.hbc`);
  assertSizeLimit(`${platform} bytecode`, measureSizeMb(`${bundlePath}.hbc`), MAX_BYTECODE_MB);
  const assetsMb = measureSizeMb(assetDirectory) + measureSizeMb('generated/fonts');
  assertSizeLimit(`${platform} assets`, assetsMb, MAX_ASSETS_MB);
}

function printOfficialTextStatus(): void {
  const officialText = readJsonFile('generated/official-text.json', officialTextSchema);
  for (const [kind, editions] of Object.entries(officialText)) {
    const languages = Object.keys(editions);
    const status = languages.length > 0 ? `included (${languages.join(', ')})` : 'not included';
    console.log(`Official wording of the ${kind}: ${status}`);
  }
}

buildReleaseBundle('android');
buildReleaseBundle('ios');
printOfficialTextStatus();
