import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../../../components/common/useTextScale';
import { useHasTwoColumns } from '../../../components/frame/pane';
import { TABLET_TEXT_SCALE, useIsTablet } from '../../../components/quiz/TabletTextScope';
import { CHALLENGE_COLORS } from '../../../styles/challengeColors';
import { useTheme } from '../../../styles/theme';
import { StageContext } from './useStage';

/** The 16:9 window that the landscape layout fills at a scale of 1. */
const BASE_WIDTH = 800;
const BASE_HEIGHT = 450;

/** Measured at the user's text size. */
const MIN_WIDE_COLUMN_WIDTH = 350;

/** Sizes the challenge screens once, so that no text subscribes to the window. */
export function StageProvider({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  const stageColors = CHALLENGE_COLORS[useTheme().name];
  const isLandscape = useHasTwoColumns() && width > height;
  const portraitScale = useIsTablet() ? TABLET_TEXT_SCALE : 1;
  const scale = isLandscape
    ? Math.max(1, Math.min(width / BASE_WIDTH, height / BASE_HEIGHT))
    : portraitScale;
  const columnWidth = isLandscape ? width / 2 : width;
  const isNarrow = columnWidth / Math.max(scale, textScale) < MIN_WIDE_COLUMN_WIDTH;
  const stage = { isLandscape, isNarrow, scale, textScale, stageColors };
  return <StageContext value={stage}>{children}</StageContext>;
}
