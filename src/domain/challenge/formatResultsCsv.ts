import { getLocalizedText, type Language } from '../language';
import { localizeCitation } from '../rules/localizeCitation';
import type { StudyFigureReference } from '../studyFigure';
import { formatCsv } from '../text/formatCsv';
import type { ChallengeResults } from './challengeResults';
import { markAnswers, scoreAnswers, type MarkedAnswer } from './classReport';

const PLAYER_COLUMNS = ['rank', 'nickname', 'points', 'correct', 'questions'] as const;
const QUESTION_COLUMNS = [
  'number',
  'source',
  'question',
  'figure',
  'answer',
  'missed',
  'players',
] as const;
const ANSWER_COLUMNS = ['nickname', 'number', 'source', 'choice', 'mark'] as const;

type Column = (typeof PLAYER_COLUMNS | typeof QUESTION_COLUMNS | typeof ANSWER_COLUMNS)[number];

interface CsvWording {
  language: Language;
  getHeading(column: Column): string;
  getMarkName(mark: MarkedAnswer['mark']): string;
  getFigureName(figure: StudyFigureReference): string;
}

/** Returns three tables with an empty row between them: standings, questions and answers. */
export function formatResultsCsv(
  { players, questions, answerSheets }: ChallengeResults,
  { language, getHeading, getMarkName, getFigureName }: CsvWording,
): string {
  function countAskedQuestions(nick: string): number {
    const sheet = answerSheets.find(candidate => candidate.nick === nick);
    return sheet ? scoreAnswers(markAnswers(questions, sheet)).totalCount : questions.length;
  }

  const playerRows = players.map(({ rank, nick, score, correctCount }) => [
    rank,
    nick,
    score,
    correctCount,
    countAskedQuestions(nick),
  ]);
  const questionRows = questions.map((question, index) => [
    index + 1,
    localizeCitation(question.citation, language),
    getLocalizedText(question, 'prompt', language),
    question.figure ? getFigureName(question.figure) : '',
    getLocalizedText(question, 'answer', language),
    question.totalCount - question.correctCount,
    question.totalCount,
  ]);
  const answerRows = answerSheets.flatMap(sheet =>
    markAnswers(questions, sheet).map(({ question, mark, chosenOption }, index) => [
      sheet.nick,
      index + 1,
      localizeCitation(question.citation, language),
      chosenOption ? getLocalizedText(chosenOption, 'text', language) : '',
      getMarkName(mark),
    ]),
  );
  return formatCsv([
    PLAYER_COLUMNS.map(getHeading),
    ...playerRows,
    [],
    QUESTION_COLUMNS.map(getHeading),
    ...questionRows,
    [],
    ANSWER_COLUMNS.map(getHeading),
    ...answerRows,
  ]);
}
