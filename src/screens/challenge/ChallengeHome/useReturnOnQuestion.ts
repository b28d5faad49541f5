import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { RootState } from '../../../store/rootReducer';

/**
 * Pops the routes above the challenge when a question arrives, so that a player who is reading the
 * previous question's rule does not miss it. It subscribes directly, as a covered screen does not render.
 */
export function useReturnOnQuestion(): void {
  const store = useStore<RootState>();
  const navigation = useAppNavigation();
  useEffect(() => {
    const getQuestionIndex = () => store.getState().liveChallenge.round?.index;
    let previousIndex = getQuestionIndex();
    return store.subscribe(() => {
      const questionIndex = getQuestionIndex();
      if (questionIndex === previousIndex) return;
      previousIndex = questionIndex;
      const isCovered = navigation.getState().routes.at(-1)?.name !== 'ChallengeHome';
      if (isCovered && questionIndex !== undefined) navigation.popTo('ChallengeHome');
    });
  }, [navigation, store]);
}
