import type { Question } from '../src/domain/quiz/question';
import type { FeedSources } from './feeds/FeedSources';
import { createConfiguredModel } from './instructor/createConfiguredModel';
import type { InstructorModel } from './instructor/InstructorModel';
import type { Settings } from './settings';

/** Everything that the server reads. The dev server and the tests pass stand-ins. */
export interface Sources {
  questions: readonly Question[];
  /** Null if the operator has configured none. */
  instructorModel: InstructorModel | null;
  feeds: FeedSources;
}

export function createProductionSources(settings: Settings): Sources {
  return {
    questions: require('../generated/questions.json'),
    instructorModel: createConfiguredModel(settings),
    feeds: { vessels: null, weather: null, wind: null, jamming: null, orbitalElements: null },
  };
}
