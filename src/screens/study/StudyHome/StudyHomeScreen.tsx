import { Badge } from '../../../components/common/Badge';
import { BlockList } from '../../../components/common/BlockList';
import { IconButton } from '../../../components/common/IconButton';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { PaletteScope } from '../../../components/frame/PaletteScope';
import { MINUTE_MS } from '../../../domain/time';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNowMs } from '../../../hooks/useNowMs';
import { useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectDailyPlan } from '../../../store/plan/planSelectors';
import { ContinueRow } from './ContinueRow';
import { DailyPassage } from './DailyPassage';
import { ExamPrompt } from './ExamPrompt';
import { NextStepCard } from './NextStepCard';
import { ReadinessPanel } from './ReadinessPanel';
import { TopicGrid } from './TopicGrid';
import { useStepViews } from './useStepViews';

/** A low estimate. On a phone, the rows after the topics are below the first viewport. */
const PLAN_AND_TOPICS_HEIGHT = 900;

export function StudyHomeScreen() {
  const { t } = useTranslation(['study', 'plan', 'shell']);
  const navigation = useAppNavigation();
  const nowMs = useNowMs(MINUTE_MS);
  const bookmarkCount = useAppSelector(state => Object.keys(state.bookmarks).length);
  const plan = useActiveSelector(state => selectDailyPlan(state, nowMs));
  const steps = useStepViews(plan.steps, plan.date);
  const nextStep = steps.find(step => !step.isDone);
  return (
    <Screen
      isTabHome
      title={t('shell:tab.StudyTab')}
      isBandOverlapped
      actions={
        <IconButton
          icon="magnify"
          color="onHeader"
          label={t('search')}
          onPress={() => navigation.navigate('Search')}
        />
      }
      headerContent={<ReadinessPanel nowMs={nowMs} />}
    >
      <BlockList blockHeight={PLAN_AND_TOPICS_HEIGHT}>
        <>
          <PaletteScope palette="dark">
            <NextStepCard step={nextStep} />
          </PaletteScope>
          <DailyPassage steps={steps} nextStep={nextStep} />
          {plan.isTimeShort && (
            <Notice
              tone="warning"
              icon="clock-alert-outline"
              title={t('plan:timeShortTitle')}
              message={t('plan:timeShortMessage')}
            />
          )}
          <ExamPrompt />
          <TopicGrid />
        </>
        <>
          <ContinueRow />
          <ListGroup>
            <ListRow
              leading={<Badge icon="calendar-check" />}
              title={t('plan:exam')}
              subtitle={t('plan:examSubtitle')}
              onPress={() => navigation.navigate('ExamSetup')}
            />
            <ListRow
              leading={<Badge icon="bookmark-outline" />}
              title={t('bookmarks')}
              subtitle={bookmarkCount > 0 && t('bookmarkCount', { count: bookmarkCount })}
              onPress={() => navigation.navigate('Bookmarks')}
            />
          </ListGroup>
        </>
      </BlockList>
    </Screen>
  );
}
