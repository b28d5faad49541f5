import { groupItems } from '../../src/domain/arrays';
import { getQuestionSubject, OPTION_COUNT } from '../../src/domain/quiz/question';

/** One question in one language, without its prompt. */
interface OptionSet {
  id: string;
  texts: string[];
  correctIndex: number;
}

type RateOption = (text: string) => number;

const CHANCE_SCORE = 1 / OPTION_COUNT;
/** Occurrences at CHANCE_SCORE that are added to each word, so that a rare word has little weight. */
const PRIOR_OCCURRENCE_COUNT = 8;

function listDistinctWords(text: string): string[] {
  return [...new Set(text.toLowerCase().split(/[\s\p{P}\p{S}]+/u))].filter(Boolean);
}

/** Returns the expected number of correct guesses, with ties broken at random. */
function countCorrectGuesses(optionSets: OptionSet[], rateOption: RateOption): number {
  return optionSets.reduce((correctCount, { texts, correctIndex }) => {
    const ratings = texts.map(rateOption);
    const bestIndexes = [...ratings.keys()].filter(
      index => ratings[index] === Math.max(...ratings),
    );
    return correctCount + (bestIndexes.includes(correctIndex) ? 1 / bestIndexes.length : 0);
  }, 0);
}

/** Returns a naive Bayes rating: how much more often than chance a text's words were correct. */
function trainWordRating(optionSets: OptionSet[]): RateOption {
  const occurrences = optionSets.flatMap(({ texts, correctIndex }) =>
    texts.flatMap((text, index) =>
      listDistinctWords(text).map(word => ({ word, isCorrect: index === correctIndex })),
    ),
  );
  const occurrencesByWord = groupItems(occurrences, occurrence => occurrence.word);
  function rateWord(word: string): number {
    const wordOccurrences = occurrencesByWord.get(word) ?? [];
    const correctCount = wordOccurrences.filter(occurrence => occurrence.isCorrect).length;
    return (
      (correctCount / CHANCE_SCORE + PRIOR_OCCURRENCE_COUNT) /
      (wordOccurrences.length + PRIOR_OCCURRENCE_COUNT)
    );
  }
  return text => listDistinctWords(text).reduce((rating, word) => rating * rateWord(word), 1);
}

/** Returns the score, from 0 to 1, of always choosing the option that `rateOption` rates highest. */
export function scoreGuessing(optionSets: OptionSet[], rateOption: RateOption): number {
  return countCorrectGuesses(optionSets, rateOption) / optionSets.length;
}

/** Returns the score, from 0 to 1, of guessing each subject from the words of all other subjects. */
export function scoreWordGuessing(optionSets: OptionSet[]): number {
  let correctCount = 0;
  for (const [subject, testSets] of groupItems(optionSets, ({ id }) => getQuestionSubject(id))) {
    const trainingSets = optionSets.filter(({ id }) => getQuestionSubject(id) !== subject);
    correctCount += countCorrectGuesses(testSets, trainWordRating(trainingSets));
  }
  return correctCount / optionSets.length;
}
