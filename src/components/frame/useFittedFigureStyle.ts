import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, SPACING } from '../../styles/metrics';

/** Returns a style that keeps a page's figure of `aspectRatio` within the height below the header. */
export function useFittedFigureStyle(aspectRatio: number, maxWidth = Infinity): ViewStyle {
  const { top, bottom } = useSafeAreaInsets();
  const pageHeight = useWindowDimensions().height - top - bottom - HEADER_HEIGHT - SPACING.xl;
  return {
    width: '100%',
    maxWidth: Math.min(maxWidth, pageHeight * aspectRatio),
    alignSelf: 'center',
  };
}
