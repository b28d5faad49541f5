import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge';
import { IconButton } from '../../../components/common/IconButton';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { Section } from '../../../components/common/Section';
import { countDaysBetween, getLocalDate, MINUTE_MS } from '../../../domain/time';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNowMs } from '../../../hooks/useNowMs';
import { useAppSelector } from '../../../hooks/useStore';
import { ContinueRow } from './ContinueRow';
import { ExamDateButton } from './ExamDateButton';
import { FlashcardStep, PracticeStep, ReadingStep, TrainerStep } from './planSteps';
import { ReadinessPanel } from './ReadinessPanel';
import { TopicGrid } from './TopicGrid';

function useExamCountdown(examDayCount: number | null): string | undefined {
  const { t } = useTranslation('plan');
  if (examDayCount === null) return undefined;
  if (examDayCount < 0) return t('examPassed');
  return examDayCount === 0 ? t('examToday') : t('examCountdown', { count: examDayCount });
}

export function StudyHomeScreen() {
  const { t } = useTranslation(['study', 'plan', 'shell']);
  const navigation = useAppNavigation();
  const nowMs = useNowMs(MINUTE_MS);
  const today = getLocalDate(nowMs);
  const bookmarkCount = useAppSelector(state => Object.keys(state.bookmarks).length);
  const examDate = useAppSelector(state => state.preferences.study.examDate);
  const examDayCount = examDate === null ? null : countDaysBetween(today, examDate);
  return (
    <Screen
      isTabHome
      title={t('shell:tab.StudyTab')}
      subtitle={useExamCountdown(examDayCount)}
      actions={
        <IconButton
          icon="magnify"
          color="onHeader"
          label={t('search')}
          onPress={() => navigation.navigate('Search')}
        />
      }
      headerContent={<ReadinessPanel nowMs={nowMs} examDayCount={examDayCount} />}
    >
      <ContinueRow />
      <Section
        title={t('plan:title')}
        accessory={<ExamDateButton examDate={examDate} today={today} />}
      >
        <ListGroup>
          <FlashcardStep nowMs={nowMs} />
          <PracticeStep today={today} />
          <ReadingStep />
          <TrainerStep today={today} />
        </ListGroup>
      </Section>
      <TopicGrid />
      <ListGroup>
        <ListRow
          leading={<Badge icon="bookmark-outline" />}
          title={t('bookmarks')}
          subtitle={t('bookmarkCount', { count: bookmarkCount })}
          onPress={() => navigation.navigate('Bookmarks')}
        />
      </ListGroup>
    </Screen>
  );
}
