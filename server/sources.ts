import type { Question } from '../src/domain/quiz/question';

/** Everything that the server reads. The dev server and the tests pass stand-ins. */
export interface Sources {
  questions: readonly Question[];
}

export function createProductionSources(): Sources {
  return {
    questions: require('../generated/questions.json'),
  };
}
