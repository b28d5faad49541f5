import type { Sources } from '../../server/sources';
import { questionCatalog } from '../../src/catalog/questions';
import { standInInstructor } from './standInInstructor';

/** The sources of the dev server and the tests. None of them uses the network. */
export function createDevSources(): Sources {
  return {
    questions: questionCatalog.listAll(),
    instructorModel: standInInstructor,
  };
}
