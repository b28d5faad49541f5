import { questionCatalog } from '../../src/catalog/questions';
import { scoreGuessing, scoreWordGuessing } from '../support/guessing';

/** Chance is 0.25. "Questions" in docs/content.md says how to write options that stay below this. */
const MAX_GUESSING_SCORE = 0.33;

function listOptionSets(field) {
  return questionCatalog
    .listAll()
    .filter(question => !question.figure)
    .map(({ id, options, correctIndex }) => ({
      id,
      texts: options.map(option => option[field]),
      correctIndex,
    }));
}

describe.each(['textEn', 'textAr'])('guessing from %s without the prompt', field => {
  test('scores near chance by the words that are correct in other subjects', () => {
    expect(scoreWordGuessing(listOptionSets(field))).toBeLessThanOrEqual(MAX_GUESSING_SCORE);
  });

  test.each([
    ['longest', text => text.length],
    ['shortest', text => -text.length],
  ])('scores near chance by the %s option', (_, rateOption) => {
    expect(scoreGuessing(listOptionSets(field), rateOption)).toBeLessThanOrEqual(
      MAX_GUESSING_SCORE,
    );
  });
});

test('scoreWordGuessing returns 1 if one word marks every correct option', () => {
  const optionSets = [
    { id: 'crossing-001', texts: ['Turn early', 'Turn late', 'Wait', 'Call'], correctIndex: 0 },
    { id: 'fog-001', texts: ['Anchor', 'Slow early', 'Slow late', 'Drift'], correctIndex: 1 },
  ];
  expect(scoreWordGuessing(optionSets)).toBe(1);
});

test('scoreWordGuessing does not train on the subject that it guesses', () => {
  const texts = ['Red', 'Green', 'White', 'Yellow'];
  const optionSets = ['lights-001', 'lights-002'].map(id => ({ id, texts, correctIndex: 0 }));
  expect(scoreWordGuessing(optionSets)).toBe(0.25);
});
