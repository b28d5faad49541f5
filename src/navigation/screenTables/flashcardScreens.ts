import { FlashcardDecksScreen } from '../../screens/quiz/FlashcardDecks/FlashcardDecksScreen';
import { FlashcardReviewScreen } from '../../screens/quiz/FlashcardReview/FlashcardReviewScreen';
import type { ScreenTable } from '../screenTable';

export const flashcardScreens = {
  FlashcardDecks: { getComponent: () => FlashcardDecksScreen },
  FlashcardReview: { getComponent: () => FlashcardReviewScreen, isFullScreen: true },
} satisfies ScreenTable;
