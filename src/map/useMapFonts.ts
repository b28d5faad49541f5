import type { SkTypeface, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { useObservable } from '../components/common/useObservable';
import { loadSkia } from '../components/diagrams/skia';
import { createObservable } from '../domain/observable';
import { FONT_FAMILIES } from '../styles/typography';

export interface MapFonts {
  provider: SkTypefaceFontProvider;
  regular: SkTypeface;
  semibold: SkTypeface;
}

const loadedFonts = createObservable<MapFonts | null>(null);

async function loadTypeface(assetId: number): Promise<SkTypeface> {
  const { loadData, Skia } = loadSkia();
  const typeface = await loadData(assetId, data => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (!typeface) throw new Error(`Asset ${assetId} is not a typeface`);
  return typeface;
}

async function loadFonts(): Promise<void> {
  const [regular, semibold] = await Promise.all([
    loadTypeface(require('../../generated/fonts/IBMPlexSansArabic-Regular.ttf')),
    loadTypeface(require('../../generated/fonts/IBMPlexSansArabic-SemiBold.ttf')),
  ]);
  const provider = loadSkia().Skia.TypefaceFontProvider.Make();
  provider.registerFont(regular, FONT_FAMILIES.regular);
  provider.registerFont(semibold, FONT_FAMILIES.semibold);
  loadedFonts.set({ provider, regular, semibold });
}

/** Returns null until the first map has loaded the fonts. Skia's hooks would read them for each map. */
export function useMapFonts(): MapFonts | null {
  useEffect(() => {
    if (!loadedFonts.get()) void loadFonts();
  }, []);
  return useObservable(loadedFonts);
}
