import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Section } from '../../../../components/common/Section';
import { InstrumentScreen } from '../../../../components/frame/InstrumentScreen';
import { useHeaderInset } from '../../../../components/frame/pane';
import type { ScreenHeaderProps } from '../../../../components/frame/ScreenHeader';
import { BottomSheet } from '../../../../components/modals/BottomSheet';
import {
  listMissedQuestions,
  type AnswerSheet,
} from '../../../../domain/challenge/challengeResults';
import {
  findTopicToReteach,
  listTopicScores,
  type ClassReport,
  type TopicScore,
} from '../../../../domain/challenge/classReport';
import { useSheetItem } from '../../../../hooks/useSheetItem';
import { useSourceLink } from '../../../shared/QuestionExplanation';
import { Leaderboard } from '../Leaderboard';
import { ShareRow } from '../ShareRow';
import { AnswerList } from './AnswerList';
import { MissedQuestions } from './MissedQuestions';
import { Podium } from './Podium';
import { ReteachCard } from './ReteachCard';
import { TopicTable } from './TopicTable';
import { useShareReport } from './useShareReport';

const PODIUM_HEIGHT = 112;

interface ClassReportViewProps extends Pick<ScreenHeaderProps, 'actions' | 'backButton'> {
  report: ClassReport;
  onClose(): void;
  /** Shown below the table. */
  children?: ReactNode;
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

export function ClassReportView({
  report,
  onClose,
  children,
  ...headerProps
}: ClassReportViewProps) {
  const { results } = report;
  const { players, questions, answerSheets } = results;
  const { t } = useTranslation('challenge');
  const { height } = useWindowDimensions();
  const headerInset = useHeaderInset();
  const shareReport = useShareReport(report);
  const openSheet = useSheetItem<AnswerSheet>();
  const scores = useMemo(() => listTopicScores(results), [results]);
  const weakestScore = findTopicToReteach(scores);

  return (
    <>
      <InstrumentScreen
        {...headerProps}
        title={`${t('report')} · ${t('cadetCount', { count: players.length })}`}
        onBack={onClose}
        restingFraction={1 - (headerInset + PODIUM_HEIGHT) / height}
        renderPicture={area => <Podium area={area} standings={players} />}
        footer={
          <ShareRow label={t('share')} onShare={shareReport}>
            <MainButton weakestScore={weakestScore} onClose={onClose} />
          </ShareRow>
        }
      >
        {scores.length > 0 && (
          <>
            <ReteachCard results={results} score={weakestScore} />
            <TopicTable
              sheets={answerSheets}
              scores={scores}
              weakestScore={weakestScore}
              onOpenSheet={openSheet.open}
            />
            <AppText variant="caption" color="muted">
              {t('tableHint')}
            </AppText>
          </>
        )}
        {children}
        <MissedQuestions results={results} />
        <Section title={t('leaderboard')}>
          <Leaderboard standings={players} questionCount={questions.length} />
        </Section>
      </InstrumentScreen>
      <BottomSheet
        isVisible={openSheet.isVisible}
        title={openSheet.item?.nick ?? ''}
        onClose={openSheet.close}
      >
        {openSheet.item && <AnswerList questions={questions} sheet={openSheet.item} />}
      </BottomSheet>
    </>
  );
}
