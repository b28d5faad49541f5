import fc from 'fast-check';
import { findBestExcerpts, findExcerptPreview } from '../../../src/catalog/excerpts';
import { createRange } from '../../../src/domain/arrays';
import { buildExcerptIndex, rankExcerpts } from '../../../src/domain/retrieval/excerptIndex';
import { extractStems } from '../../../src/domain/retrieval/extractTerms';
import heldOutQuestions from '../../fixtures/instructor/heldOutQuestions.json';
import retrievalQuestions from '../../fixtures/instructor/retrievalQuestions.json';
import { assertProperty } from '../../support/assertProperty';

const indexes = {
  en: require('../../../generated/retrieval/index.en.json'),
  ar: require('../../../generated/retrieval/index.ar.json'),
};

function isInTopThreeChapters({ language, question, expectedChapterId }) {
  const chapterIds = rankExcerpts(indexes[language], question)
    .filter(({ ref }) => ref.type === 'chapter')
    .map(({ ref }) => ref.id);
  return [...new Set(chapterIds)].slice(0, 3).includes(expectedChapterId);
}

function findWeatherExcerptIds(question) {
  const query = { question, bookId: 'weather', chapterId: 'weather-tides', language: 'en' };
  return findBestExcerpts(query).results.map(({ ref }) => ref.id);
}

test.each([
  ['the 60 questions', retrievalQuestions, 0.9],
  ['the 30 held-out questions', heldOutQuestions, 0.9],
])(
  'over all 57 chapters, ranks the right one in the top three for %s',
  (_name, questions, minRate) => {
    expect(questions.filter(isInTopThreeChapters).length / questions.length).toBeGreaterThanOrEqual(
      minRate,
    );
  },
);

test('finds every term, in whichever chunk of the index it is', () => {
  const terms = createRange(150).map(String);
  const index = buildExcerptIndex(
    terms.map(term => ({ ref: { type: 'rule', id: term }, title: '', heading: '', text: term })),
  );
  expect(terms.flatMap(term => rankExcerpts(index, term).map(({ ref }) => ref.id))).toEqual(terms);
});

test('returns excerpts of the open book and the rules only', () => {
  const ids = findWeatherExcerptIds('How do I use radar in fog?');
  expect(ids).toEqual(Array(5).fill(expect.stringMatching(/^(weather|rule|annex)-/)));
});

test.each([
  ['What does Rule 15 say?', 'rule-15'],
  ['Explain rule 6', 'rule-6'],
  ['اشرح القاعدة ١٩', 'rule-19'],
])('"%s" finds the rule that it names first', (question, expectedId) => {
  expect(findWeatherExcerptIds(question)[0]).toBe(expectedId);
});

test.each(['en', 'ar'])('the app can show every %s excerpt that the server can cite', language => {
  const excerpts = require(`../../../generated/retrieval/excerpts.${language}.json`);
  expect(excerpts.filter(({ ref }) => !findExcerptPreview(ref, language)?.text)).toEqual([]);
});

test.each([
  ['stopping', 'stops'],
  ['anchored', 'Anchor'],
  ['والسَّفينة', 'سفينتها'],
])('"%s" and "%s" share a stem', (left, right) => {
  expect(extractStems(left)).toEqual(extractStems(right));
});

test('any text, property names included, is a valid question', () => {
  const questionArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.constant('constructor'));
  assertProperty(
    fc.property(questionArbitrary, question => findWeatherExcerptIds(question).length <= 5),
  );
});
