import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { FigureRow } from '../../../components/common/FigureRow';
import { Notice } from '../../../components/common/Notice';
import { Section } from '../../../components/common/Section';
import { InstrumentScreen } from '../../../components/frame/InstrumentScreen';
import type { ChallengeResults } from '../../../domain/challenge/challengeResults';
import { createClassReport, type ClassReport } from '../../../domain/challenge/classReport';
import { useAppDispatch } from '../../../hooks/useStore';
import { keepHostReport } from '../../../store/challenge/applyChallengeEvent';
import { clearChallenge } from '../../../store/challenge/challengeActions';
import type { Membership } from '../../../store/challenge/savedChallengeSlice';
import { Leaderboard } from '../shared/Leaderboard';
import { AnswerList } from '../shared/report/AnswerList';
import { ClassReportView } from '../shared/report/ClassReportView';
import { MissedQuestions } from '../shared/report/MissedQuestions';
import { Podium } from '../shared/report/Podium';
import { useShareReport } from '../shared/report/useShareReport';
import { ShareRow } from '../shared/ShareRow';
import { LateAnswerNotice } from './LateAnswerNotice';

interface PlayerResultsProps {
  report: ClassReport;
  ownNick: string;
  onClose(): void;
}

function PlayerResults({ report, ownNick, onClose }: PlayerResultsProps) {
  const {
    reason,
    players,
    questions,
    answerSheets: [ownSheet],
  } = report.results;
  const { t } = useTranslation(['challenge', 'quiz', 'common']);
  const shareReport = useShareReport(report);
  const standing = players.find(({ nick }) => nick === ownNick);
  return (
    <InstrumentScreen
      title={t('quiz:results')}
      backButton="close"
      onBack={onClose}
      restingFraction={0.6}
      renderPicture={area => <Podium area={area} standings={players} />}
      footer={
        <ShareRow label={t('share')} onShare={shareReport}>
          <Button label={t('common:done')} onPress={onClose} />
        </ShareRow>
      }
    >
      {standing && (
        <FigureRow
          figures={[
            {
              label: t('column.rank'),
              value: t('rankOf', { rank: standing.rank, playerCount: players.length }),
            },
            { label: t('column.points'), value: String(standing.score) },
            { label: t('column.correct'), value: String(standing.correctCount) },
          ]}
        />
      )}
      <LateAnswerNotice />
      {reason !== 'completed' && <Notice tone="neutral" title={t(`ended.${reason}`)} />}
      <Section title={t('leaderboard')}>
        <Leaderboard standings={players} questionCount={questions.length} ownNick={ownNick} />
      </Section>
      {ownSheet ? (
        <Section title={t('ownAnswers')}>
          <AnswerList questions={questions} sheet={ownSheet} />
        </Section>
      ) : (
        <MissedQuestions results={report.results} />
      )}
    </InstrumentScreen>
  );
}

interface ResultsStageProps {
  membership: Membership;
  results: ChallengeResults;
}

export function ResultsStage({ membership, results }: ResultsStageProps) {
  const { t } = useTranslation('challenge');
  const dispatch = useAppDispatch();
  const report = createClassReport(membership, results);

  function closeResults() {
    // Results that release 1.0 stored are not among the past classes yet.
    dispatch(keepHostReport(membership, results));
    dispatch(clearChallenge());
  }

  if (membership.nick !== null)
    return <PlayerResults report={report} ownNick={membership.nick} onClose={closeResults} />;
  return (
    <ClassReportView report={report} backButton="close" onClose={closeResults}>
      <Notice icon="content-save-check-outline" title={t('reportKept')} />
    </ClassReportView>
  );
}
