import { createContext, use } from 'react';
import type { CHALLENGE_COLORS } from '../../../styles/challengeColors';

export interface Stage {
  isLandscape: boolean;
  /** True if a column has no room for large text or ornament. */
  isNarrow: boolean;
  /** The game's enlargement. It is fixed on an upright tablet, and fills a landscape window. */
  scale: number;
  /** The user's own enlargement of text. */
  textScale: number;
  stageColors: (typeof CHALLENGE_COLORS)[keyof typeof CHALLENGE_COLORS];
}

export const StageContext = createContext<Stage | null>(null);

export function useStage(): Stage {
  const stage = use(StageContext);
  if (!stage) throw new Error('useStage was called outside a StageProvider');
  return stage;
}
