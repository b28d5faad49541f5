import fc from 'fast-check';
import { loadSearchDocuments } from '../../../src/catalog/search';
import { createStudySearch } from '../../../src/domain/search/createStudySearch';
import { getStudyItemKey } from '../../../src/domain/studyItem';
import { assertProperty } from '../../support/assertProperty';

/** Queries in which one more letter can match more: synonyms, spellings, articles and citations. */
const WIDENING_QUERIES = {
  en: [
    'vessel aground',
    'a ramp or a mobile rig',
    'maneuvering draft in meters',
    'rule 17a ii',
    'n.u.c. stern-light',
    '"gray color" tss',
  ],
  ar: [
    'الأنوار والألوان',
    'مسؤولية القبطان',
    'مسئولية النوبة',
    'القاعدة 15',
    'شيء للسفينة',
    'آلية الإلقاء',
  ],
};

/** Searches `queries` in order with one search function, and each of them with a new one. */
function expectResultsOfNewSearch(language, queries) {
  const documents = loadSearchDocuments(language);
  const searchItems = createStudySearch(documents);
  const serializeResults = results =>
    results
      .slice()
      .map(({ item, ...match }) => getStudyItemKey(item) + JSON.stringify(match))
      .join('\n');
  for (const query of queries) {
    expect([query, serializeResults(searchItems(query))]).toEqual([
      query,
      serializeResults(createStudySearch(documents)(query)),
    ]);
  }
}

/** Returns the query after each keystroke. An edit's `offset` counts from the query's end. */
function listEditedQueries(edits) {
  const queries = [''];
  for (const { offset, deletedCount, text, isPasted } of edits) {
    const query = queries.at(-1);
    const cursorIndex = query.length - (offset % (query.length + 1));
    const suffix = query.slice(cursorIndex);
    let prefix = query.slice(0, cursorIndex);
    for (let index = 0; index < Math.min(deletedCount, cursorIndex); index++) {
      prefix = prefix.slice(0, -1);
      queries.push(prefix + suffix);
    }
    for (const insertion of isPasted ? [text] : text) {
      prefix += insertion;
      queries.push(prefix + suffix);
    }
  }
  return queries;
}

describe.each(['en', 'ar'] as const)('in %s', language => {
  test.each(WIDENING_QUERIES[language])(
    'typing and deleting "%s" gives the results of a new search',
    text => {
      const queries = [...text].map((_, index) => text.slice(0, index + 1));
      expectResultsOfNewSearch(language, [...queries, ...queries.toReversed()]);
    },
  );

  test.each(WIDENING_QUERIES[language])(
    'reading only the first results while typing "%s" gives those of a new search',
    text => {
      const documents = loadSearchDocuments(language);
      const searchItems = createStudySearch(documents);
      for (let length = 1; length <= text.length; length++) {
        const query = text.slice(0, length);
        const results = searchItems(query);
        const expected = createStudySearch(documents)(query).slice();
        expect([results.length, results.slice(0, 2)]).toEqual([
          expected.length,
          expected.slice(0, 2),
        ]);
      }
    },
  );

  test('any insertions and deletions, at any index, give the results of a new search', () => {
    const createWordArbitrary = texts =>
      fc.constantFrom(...new Set(texts.flatMap(text => text.split(' '))));
    const word = fc.oneof(
      createWordArbitrary(WIDENING_QUERIES[language]),
      createWordArbitrary(loadSearchDocuments(language).map(({ title }) => title)),
    );
    const edit = fc.record({
      offset: fc.oneof(fc.constant(0), fc.nat(20)),
      deletedCount: fc.oneof(fc.constant(0), fc.nat(12)),
      text: fc.oneof(
        word,
        word.map(text => ` ${text}`),
        fc.constantFrom(...WIDENING_QUERIES[language].join('')),
      ),
      isPasted: fc.boolean(),
    });
    assertProperty(
      fc.property(fc.array(edit, { minLength: 2, maxLength: 5 }), edits =>
        expectResultsOfNewSearch(language, listEditedQueries(edits)),
      ),
      40,
    );
  });
});
