import { chapterCatalog } from '../../src/catalog/books';
import {
  examFormatCatalog,
  questionCatalog,
  questionSummaryCatalog,
} from '../../src/catalog/questions';
import { ruleCatalog } from '../../src/catalog/rules';
import { questionSchema } from '../../src/domain/quiz/questionSchema';
import { parseCitation } from '../../src/domain/rules/citations';
import { containsArabic } from '../../src/domain/text/isolateLatinRuns';

function listFaultyIds(isFaulty) {
  return questionCatalog
    .listAll()
    .filter(isFaulty)
    .map(question => question.id);
}

function countQuestions(isMatch) {
  return questionSummaryCatalog.listAll().filter(isMatch).length;
}

function listTranslations({ promptEn, promptAr, explainEn, explainAr, options }) {
  return [
    { textEn: promptEn, textAr: promptAr },
    ...options,
    { textEn: explainEn, textAr: explainAr },
  ];
}

test('every question matches the schema', () => {
  expect(listFaultyIds(question => !questionSchema.safeParse(question).success)).toEqual([]);
});

test.each(['textEn', 'textAr'])('every question has four distinct options in %s', field => {
  expect(
    listFaultyIds(({ options }) => new Set(options.map(option => option[field])).size !== 4),
  ).toEqual([]);
});

test('every prompt and explanation is translated', () => {
  expect(
    listFaultyIds(({ promptAr, explainAr }) => ![promptAr, explainAr].every(containsArabic)),
  ).toEqual([]);
});

test.each('AIS ARPA CPA TCPA DSC ECDIS ENC EPIRB GMDSS GNSS SART VHF VTS'.split(' '))(
  'the Arabic shows %s wherever the English does',
  acronym => {
    const pattern = new RegExp(`\\b${acronym}s?\\b`);
    const isAcronymDropped = ({ textEn, textAr }) => pattern.test(textEn) && !pattern.test(textAr);
    expect(listFaultyIds(question => listTranslations(question).some(isAcronymDropped))).toEqual(
      [],
    );
  },
);

test.each([
  ['well clear', /مسافة كافية|بتعاد\S* (ال)?كافي/],
  ['scanty', /ناقصة/],
  ['leeway', /نحراف\S* بالريح/],
  ['heading', /اتجاه (ال)?مقدم/],
])('"%s" is not translated as %s', (term, mistranslationPattern) => {
  const isMistranslated = ({ textEn, textAr }) =>
    textEn.toLowerCase().includes(term) && mistranslationPattern.test(textAr);
  expect(listFaultyIds(question => listTranslations(question).some(isMistranslated))).toEqual([]);
});

test('every citation of a rule or annex is a single link', () => {
  expect(
    listFaultyIds(
      ({ citation }) => /^(Rules? \d|Annex )/.test(citation) && !parseCitation(citation),
    ),
  ).toEqual([]);
});

test('no text depends on the order of the options', () => {
  expect(
    listFaultyIds(question => /of the above|\b[Oo]ption [A-D]\b/.test(JSON.stringify(question))),
  ).toEqual([]);
});

test('every rule and annex has a quiz of its own', () => {
  const ruleIds = ruleCatalog.listAll().map(rule => rule.id);
  expect(
    ruleIds.filter(ruleId => countQuestions(question => question.ruleId === ruleId) < 2),
  ).toEqual([]);
});

test('every chapterId names a chapter', () => {
  const chapterIds = chapterCatalog.listAll().map(chapter => chapter.id);
  expect(listFaultyIds(({ chapterId }) => chapterId && !chapterIds.includes(chapterId))).toEqual(
    [],
  );
});

test('every chapter has at least 5 questions', () => {
  const chapterIds = chapterCatalog.listAll().map(chapter => chapter.id);
  expect(
    chapterIds.filter(
      chapterId => countQuestions(question => question.chapterId === chapterId) < 5,
    ),
  ).toEqual([]);
});

test.each(['MARPOL', 'ISM Code', 'ISPS Code', 'MLC', 'Load Lines'])(
  'at least 6 questions cite %s',
  source => {
    const questions = questionCatalog.listAll().filter(({ citation }) => citation.includes(source));
    expect(questions.length).toBeGreaterThanOrEqual(6);
  },
);

test('every navigation question can be selected by chapter', () => {
  expect(countQuestions(({ category, chapterId }) => category === 'navigation' && !chapterId)).toBe(
    0,
  );
});

test('the bank fills every quota of every exam format', () => {
  const quotas = examFormatCatalog
    .listAll()
    .flatMap(format => format.sections)
    .flatMap(section => Object.entries(section.questionCounts));
  expect(
    quotas.filter(
      ([category, minCount]) =>
        countQuestions(question => question.category === category) < minCount,
    ),
  ).toEqual([]);
});
