import { questionCatalog } from '../../src/catalog/questions';
import { OPTION_COUNT } from '../../src/domain/quiz/question';
import { getCurrentItem } from '../../src/domain/quiz/quiz';
import { selectOpenQuizzes } from '../../src/store/quiz/quizSelectors';
import { pressRadio } from './app';

export function getShownQuestion(store) {
  const [quiz] = selectOpenQuizzes(store.getState());
  return questionCatalog.getById(getCurrentItem(quiz).questionId);
}

export function answerCorrectly(store) {
  const { options, correctIndex } = getShownQuestion(store);
  return pressRadio(options[correctIndex].textEn);
}

export function answerWrongly(store) {
  const { options, correctIndex } = getShownQuestion(store);
  return pressRadio(options[(correctIndex + 1) % OPTION_COUNT].textEn);
}
