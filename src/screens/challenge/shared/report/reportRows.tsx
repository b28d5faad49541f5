import type { TFunction } from 'i18next';
import { Notice } from '../../../../components/common/Notice';
import { Section } from '../../../../components/common/Section';
import {
  listMissedQuestions,
  type AnswerSheet,
  type ChallengeResults,
} from '../../../../domain/challenge/challengeResults';
import { markAnswers } from '../../../../domain/challenge/classReport';
import { StandingRow } from '../Leaderboard';
import { AnswerCard } from './AnswerCard';
import { MissedQuestionCard } from './MissedQuestionCard';
import type { ReportRow } from './ReportList';

/** The CSV lists all of them. */
const MAX_MISSED_QUESTION_COUNT = 5;

type Translate = TFunction<'challenge'>;

export function listStandingRows(
  { players, questions }: ChallengeResults,
  t: Translate,
  ownNick?: string,
): ReportRow[] {
  return [
    { key: 'standings', element: <Section title={t('leaderboard')} /> },
    ...players.map(standing => ({
      key: `standing-${standing.nick}`,
      element: (
        <StandingRow standing={standing} questionCount={questions.length} ownNick={ownNick} />
      ),
    })),
  ];
}

export function listMissedQuestionRows(results: ChallengeResults, t: Translate): ReportRow[] {
  const questions = listMissedQuestions(results.questions).slice(0, MAX_MISSED_QUESTION_COUNT);
  if (questions.length === 0)
    return [{ key: 'missed', element: <Notice tone="success" title={t('noneMissed')} /> }];
  return [
    { key: 'missed', element: <Section title={t('mostMissed')} /> },
    ...questions.map(question => ({
      key: `missed-${question.questionId}`,
      element: <MissedQuestionCard results={results} question={question} />,
    })),
  ];
}

export function listOwnAnswerRows(
  { questions }: ChallengeResults,
  t: Translate,
  sheet: AnswerSheet,
): ReportRow[] {
  return [
    { key: 'answers', element: <Section title={t('ownAnswers')} /> },
    ...markAnswers(questions, sheet).map((answer, index) => ({
      key: `answer-${index}`,
      element: <AnswerCard answer={answer} position={index + 1} />,
    })),
  ];
}
