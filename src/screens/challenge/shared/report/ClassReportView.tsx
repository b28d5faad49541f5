import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { BlockList } from '../../../../components/common/BlockList';
import { Button } from '../../../../components/common/Button';
import { Notice } from '../../../../components/common/Notice';
import { InstrumentScreen } from '../../../../components/frame/InstrumentScreen';
import { useHeaderInset } from '../../../../components/frame/pane';
import type { ScreenHeaderProps } from '../../../../components/frame/ScreenHeader';
import { getSheetScrollProps } from '../../../../components/frame/sheet';
import { BottomSheet } from '../../../../components/modals/BottomSheet';
import {
  listMissedQuestions,
  type AnswerSheet,
} from '../../../../domain/challenge/challengeResults';
import {
  findTopicToReteach,
  listTopicScores,
  markAnswers,
  type ClassReport,
  type TopicScore,
} from '../../../../domain/challenge/classReport';
import { useSheetItem } from '../../../../hooks/useSheetItem';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useSourceLink } from '../../../shared/QuestionExplanation';
import { ShareRow } from '../ShareRow';
import { useStage } from '../useStage';
import { AnswerCard } from './AnswerCard';
import { Podium } from './Podium';
import { ReportList, type ReportRow } from './ReportList';
import { listMissedQuestionRows, listStandingRows } from './reportRows';
import { ReteachCard } from './ReteachCard';
import { useShareReport } from './useShareReport';
import { useTopicTableRows } from './useTopicTableRows';

const PODIUM_HEIGHT = 112;
const INITIAL_ROW_COUNT = 11;

interface ClassReportViewProps extends Pick<ScreenHeaderProps, 'actions'> {
  report: ClassReport;
  onClose(): void;
  /** The challenge has just ended, and its report has been saved. */
  isLive?: boolean;
}

/** Opens the source of the most missed question in `weakestScore`, or else closes the report. */
function MainButton({ weakestScore, onClose }: { weakestScore?: TopicScore; onClose(): void }) {
  const { t } = useTranslation(['challenge', 'common']);
  const [question] = listMissedQuestions(weakestScore?.questions ?? []);
  const link = useSourceLink({
    citation: question?.citation ?? '',
    chapterId: question?.topic?.id,
  });
  if (!link) return <Button label={t('common:done')} onPress={onClose} />;
  const label =
    question?.topic?.kind === 'rule' ? t('showTopic', { topic: link.label }) : link.label;
  return <Button icon="presentation" label={label} onPress={link.onPress} />;
}

export function ClassReportView({ report, onClose, isLive, actions }: ClassReportViewProps) {
  const { results } = report;
  const { players, questions, answerSheets } = results;
  const { t } = useTranslation('challenge');
  const { height } = useWindowDimensions();
  const { isNarrow, scale } = useStage();
  const headerInset = useHeaderInset();
  const shareReport = useShareReport(report);
  const openSheet = useSheetItem<AnswerSheet>();
  const scores = listTopicScores(results);
  const weakestScore = findTopicToReteach(scores);
  const tableRows = useTopicTableRows({
    sheets: answerSheets,
    scores,
    weakestScore,
    onOpenSheet: openSheet.open,
  });
  const topicRows: ReportRow[] = [
    { key: 'reteach', element: <ReteachCard results={results} score={weakestScore} /> },
    ...tableRows,
    {
      key: 'hint',
      element: (
        <AppText variant="caption" color="muted">
          {t('tableHint')}
        </AppText>
      ),
    },
  ];
  const savedNotice = (
    <Notice icon="content-save-check-outline" title={t('reportSaved')} message={t('reportKept')} />
  );
  const rows = [
    ...(scores.length > 0 ? topicRows : []),
    ...(isLive ? [{ key: 'saved', element: savedNotice }] : []),
    ...listMissedQuestionRows(results, t),
    ...listStandingRows(results, t),
  ];

  return (
    <>
      <InstrumentScreen
        actions={actions}
        backButton={isLive ? 'close' : undefined}
        title={
          isNarrow ? t('report') : `${t('report')} · ${t('cadetCount', { count: players.length })}`
        }
        onBack={onClose}
        isSheetFixed
        isScrollable={false}
        restingFraction={1 - (headerInset + PODIUM_HEIGHT * scale) / height}
        renderPicture={area => <Podium area={area} standings={players} isLive={isLive} />}
        footer={
          <ShareRow label={t('share')} onShare={shareReport}>
            <MainButton weakestScore={weakestScore} onClose={onClose} />
          </ShareRow>
        }
      >
        <ReportList
          rows={rows}
          initialRowCount={INITIAL_ROW_COUNT}
          scrollProps={getSheetScrollProps()}
        />
      </InstrumentScreen>
      <BottomSheet
        isVisible={openSheet.isVisible}
        title={openSheet.item?.nick ?? ''}
        onClose={openSheet.close}
      >
        <BlockList blockHeight={170}>
          {openSheet.item &&
            markAnswers(questions, openSheet.item).map((answer, index) => (
              <AnswerCard key={index} answer={answer} position={index + 1} />
            ))}
        </BlockList>
      </BottomSheet>
    </>
  );
}
