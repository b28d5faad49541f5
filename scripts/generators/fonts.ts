import { cpSync } from 'node:fs';
import path from 'node:path';
import { FONT_FAMILIES, type FontWeight } from '../../src/styles/typography';

const PACKAGE_DIRECTORY = 'node_modules/@expo-google-fonts/ibm-plex-sans-arabic';
const OUTPUT_DIRECTORIES = ['generated/fonts', 'android/app/src/main/assets/fonts'];
const PACKAGE_VARIANTS: [FontWeight, string][] = [
  ['regular', '400Regular'],
  ['semibold', '600SemiBold'],
  ['bold', '700Bold'],
];

/** Names each file by its PostScript name, so that one `fontFamily` works on Android and iOS. */
export function generateFiles(): void {
  for (const [weight, variant] of PACKAGE_VARIANTS) {
    const sourcePath = path.join(PACKAGE_DIRECTORY, variant, `IBMPlexSansArabic_${variant}.ttf`);
    for (const directory of OUTPUT_DIRECTORIES) {
      cpSync(sourcePath, path.join(directory, `${FONT_FAMILIES[weight]}.ttf`));
    }
  }
}
