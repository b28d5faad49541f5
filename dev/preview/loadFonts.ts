import { FONT_FAMILIES } from '../../src/styles/typography';
import { getAssetUrl } from './getAssetUrl';

const FONT_ASSETS: Record<string, number> = {
  [FONT_FAMILIES.regular]: require('../../generated/fonts/IBMPlexSansArabic-Regular.ttf'),
  [FONT_FAMILIES.semibold]: require('../../generated/fonts/IBMPlexSansArabic-SemiBold.ttf'),
  [FONT_FAMILIES.bold]: require('../../generated/fonts/IBMPlexSansArabic-Bold.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

/** Registers the fonts that the native projects bundle. */
export async function loadFonts(): Promise<void> {
  for (const [family, asset] of Object.entries(FONT_ASSETS)) {
    document.fonts.add(await new FontFace(family, `url("${getAssetUrl(asset)}")`).load());
  }
}
