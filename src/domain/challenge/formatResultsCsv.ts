import { unparse } from 'papaparse';
import { getLocalizedText, type Language } from '../language';
import { localizeCitation } from '../rules/localizeCitation';
import { listMissedQuestions, type ChallengeResults } from './challengeResults';

const PLAYER_COLUMNS = ['rank', 'nickname', 'points', 'correct', 'questions'] as const;
const QUESTION_COLUMNS = ['source', 'question', 'answer', 'missed', 'players'] as const;

/** Without it, Excel does not read Arabic as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

type Column = (typeof PLAYER_COLUMNS | typeof QUESTION_COLUMNS)[number];

/** Returns the standings, an empty row, and the missed questions, most missed first. */
export function formatResultsCsv(
  { players, questions }: ChallengeResults,
  language: Language,
  getHeading: (column: Column) => string,
): string {
  const rows = [
    PLAYER_COLUMNS.map(getHeading),
    ...players.map(player => [
      player.rank,
      player.nick,
      player.score,
      player.correctCount,
      questions.length,
    ]),
    [],
    QUESTION_COLUMNS.map(getHeading),
    ...listMissedQuestions(questions).map(question => [
      localizeCitation(question.citation, language),
      getLocalizedText(question, 'prompt', language),
      getLocalizedText(question, 'answer', language),
      question.totalCount - question.correctCount,
      question.totalCount,
    ]),
  ];
  // A nickname such as "=1+1" must stay text in a spreadsheet.
  return BYTE_ORDER_MARK + unparse(rows, { escapeFormulae: true });
}
