import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { FigureRow } from '../../../components/common/FigureRow';
import { Notice } from '../../../components/common/Notice';
import { InstrumentScreen } from '../../../components/frame/InstrumentScreen';
import { SheetScrollArea } from '../../../components/frame/SheetScrollArea';
import type { ChallengeResults } from '../../../domain/challenge/challengeResults';
import { createClassReport, type ClassReport } from '../../../domain/challenge/classReport';
import { formatInteger } from '../../../domain/text/formatNumbers';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { keepHostReport } from '../../../store/challenge/applyChallengeEvent';
import { clearChallenge } from '../../../store/challenge/challengeActions';
import type { Membership } from '../../../store/challenge/savedChallengeSlice';
import { layout } from '../../../styles/layout';
import { ClassReportView } from '../shared/report/ClassReportView';
import { Podium } from '../shared/report/Podium';
import { ReportList } from '../shared/report/ReportList';
import {
  listMissedQuestionRows,
  listOwnAnswerRows,
  listStandingRows,
} from '../shared/report/reportRows';
import { useShareReport } from '../shared/report/useShareReport';
import { ShareRow } from '../shared/ShareRow';
import { useRankFormatter } from '../shared/useRankFormatter';
import { LateAnswerNotice } from './LateAnswerNotice';

interface PlayerResultsProps {
  report: ClassReport;
  ownNick: string;
  onClose(): void;
}

function OwnStanding({ results, ownNick }: { results: ChallengeResults; ownNick: string }) {
  const { reason, players } = results;
  const { t } = useTranslation('challenge');
  const formatRank = useRankFormatter();
  const standing = players.find(({ nick }) => nick === ownNick);
  return (
    <View style={layout.column}>
      {standing && (
        <FigureRow
          figures={[
            {
              label: t('column.rank'),
              value: formatRank(standing.rank, players.length),
            },
            { label: t('column.points'), value: formatInteger(standing.score) },
            { label: t('column.correct'), value: String(standing.correctCount) },
          ]}
        />
      )}
      <LateAnswerNotice />
      {reason !== 'completed' && <Notice tone="neutral" title={t(`ended.${reason}`)} />}
    </View>
  );
}

function PlayerResults({ report, ownNick, onClose }: PlayerResultsProps) {
  const { results } = report;
  const [ownSheet] = results.answerSheets;
  const { t } = useTranslation(['challenge', 'quiz', 'common']);
  const shareReport = useShareReport(report);
  const rows = [
    { key: 'own', element: <OwnStanding results={results} ownNick={ownNick} /> },
    ...listStandingRows(results, t, ownNick),
    ...(ownSheet ? listOwnAnswerRows(results, t, ownSheet) : listMissedQuestionRows(results, t)),
  ];
  return (
    <InstrumentScreen
      title={t('quiz:results')}
      backButton="close"
      onBack={onClose}
      restingFraction={0.6}
      isScrollable={false}
      renderPicture={area => <Podium area={area} standings={results.players} isLive />}
      footer={
        <ShareRow label={t('share')} onShare={shareReport}>
          <Button label={t('common:done')} onPress={onClose} />
        </ShareRow>
      }
    >
      <SheetScrollArea>
        {scrollProps => <ReportList rows={rows} initialRowCount={7} scrollProps={scrollProps} />}
      </SheetScrollArea>
    </InstrumentScreen>
  );
}

interface ResultsStageProps {
  membership: Membership;
  results: ChallengeResults;
}

export function ResultsStage({ membership, results }: ResultsStageProps) {
  const dispatch = useAppDispatch();
  const report = createClassReport(membership, results);

  function closeResults() {
    // Results that release 1.0 stored are not among the past classes yet.
    dispatch(keepHostReport(membership, results));
    dispatch(clearChallenge());
  }

  if (membership.nick !== null)
    return <PlayerResults report={report} ownNick={membership.nick} onClose={closeResults} />;
  return <ClassReportView report={report} isLive onClose={closeResults} />;
}
