import type { Sources } from '../../server/sources';
import { questionCatalog } from '../../src/catalog/questions';

/** The sources of the dev server and the tests. None of them uses the network. */
export function createDevSources(): Sources {
  return {
    questions: questionCatalog.listAll(),
  };
}
