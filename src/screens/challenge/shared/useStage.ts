import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../../../components/common/useTextScale';
import { useHasTwoColumns } from '../../../components/frame/pane';
import { CHALLENGE_COLORS } from '../../../styles/challengeColors';
import { useTheme } from '../../../styles/theme';

/** The 16:9 window that the landscape layout fills at a scale of 1. */
const BASE_WIDTH = 800;
const BASE_HEIGHT = 450;

/** A narrower column, measured at the user's text size, has no room for large text or ornament. */
const MIN_WIDE_COLUMN_WIDTH = 350;

/** In landscape, as on a projector, the game grows with its window by `scale`. */
export function useStage() {
  const { width, height } = useWindowDimensions();
  const isLandscape = useHasTwoColumns() && width > height;
  const scale = isLandscape ? Math.max(1, Math.min(width / BASE_WIDTH, height / BASE_HEIGHT)) : 1;
  const columnWidth = isLandscape ? width / 2 : width;
  const isNarrow = columnWidth / Math.max(scale, useTextScale()) < MIN_WIDE_COLUMN_WIDTH;
  return { isLandscape, isNarrow, scale, stageColors: CHALLENGE_COLORS[useTheme().name] };
}
