import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../styles/theme';
import { MAX_TEXT_SCALE } from '../../styles/typography';

const LARGE_TEXT_SCALE = 1.4;

/** Returns the enlargement of body text by the app's and the system's settings together. */
export function useTextScale(): number {
  return Math.min(useTheme().textScale * useWindowDimensions().fontScale, MAX_TEXT_SCALE);
}

/** Tells whether text is so large that side-by-side layouts should stack. */
export function useIsTextLarge(): boolean {
  return useTextScale() >= LARGE_TEXT_SCALE;
}
