import type { Question } from '../src/domain/quiz/question';
import { systemClock } from './clock';
import { createConfiguredFeeds } from './feeds/createConfiguredFeeds';
import type { FeedSources } from './feeds/FeedSources';
import type { FailureLogger } from './feeds/upstream/UpstreamContext';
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

export function createProductionSources(
  settings: Settings,
  logFeedFailure: FailureLogger,
): Sources {
  return {
    questions: require('../generated/questions.json'),
    instructorModel: createConfiguredModel(settings),
    feeds: createConfiguredFeeds(settings, systemClock, logFeedFailure),
  };
}
