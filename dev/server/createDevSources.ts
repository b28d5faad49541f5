import { systemClock } from '../../server/clock';
import type { Sources } from '../../server/sources';
import { questionCatalog } from '../../src/catalog/questions';
import { createFakeFeeds } from './feeds/createFakeFeeds';
import { standInInstructor } from './standInInstructor';

/** The sources of the dev server and the tests. None of them uses the network. */
export function createDevSources(clock = systemClock): Sources {
  return {
    questions: questionCatalog.listAll(),
    instructorModel: standInInstructor,
    feeds: createFakeFeeds(clock),
  };
}
