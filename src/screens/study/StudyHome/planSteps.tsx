import { useTranslation } from 'react-i18next';
import { ruleHeadingCatalog } from '../../../catalog/rules';
import { Badge } from '../../../components/common/Badge';
import type { IconName } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { findNextUnreadRule } from '../../../domain/progress/findNextUnreadRule';
import { planTrainer } from '../../../domain/progress/planTrainer';
import { findLargestGapCategory } from '../../../domain/progress/readiness';
import { computeAccuracy, findWeakestScore } from '../../../domain/progress/score';
import { getTrainerScore } from '../../../domain/progress/trainerStats';
import { formatCitation } from '../../../domain/rules/formatCitation';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { getLocalDate } from '../../../domain/time';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useLanguage } from '../../../i18n/useLanguage';
import { selectReviewQueue } from '../../../store/flashcards/flashcardSelectors';
import {
  selectCategoryScores,
  selectQuizSessions,
  selectReadiness,
} from '../../../store/progress/progressSelectors';
import { CATEGORY_ICONS } from '../../shared/categoryIcons';
import { TRAINER_ENTRIES } from '../../shared/trainerEntries';

interface PlanStepProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isDone: boolean;
  onPress(): void;
}

function PlanStep({ icon, isDone, ...rowProps }: PlanStepProps) {
  return (
    <ListRow
      {...rowProps}
      leading={isDone ? <Badge icon="check" tone="success" /> : <Badge icon={icon} />}
    />
  );
}

export function FlashcardStep({ nowMs }: { nowMs: number }) {
  const { t } = useTranslation('plan');
  const navigation = useAppNavigation();
  const { cards, dueCount, newCount } = useActiveSelector(state => selectReviewQueue(state, nowMs));
  const isDone = cards.length === 0;
  return (
    <PlanStep
      icon="cards-outline"
      isDone={isDone}
      title={isDone ? t('noCards') : t('reviewCards', { count: cards.length })}
      subtitle={isDone ? t('doneToday') : t('cardCounts', { dueCount, newCount })}
      onPress={() =>
        isDone ? navigation.navigate('FlashcardDecks') : navigation.navigate('FlashcardReview', {})
      }
    />
  );
}

/** Offers the least accurate category or, before any wrong answer, the one with most to gain. */
export function PracticeStep({ today }: { today: string }) {
  const { t } = useTranslation(['plan', 'quiz']);
  const startQuiz = useStartQuiz();
  const readiness = useActiveSelector(selectReadiness);
  const weakestScore = findWeakestScore(useActiveSelector(selectCategoryScores));
  const category = weakestScore?.category ?? findLargestGapCategory(readiness);
  const latestSession = useActiveSelector(selectQuizSessions).find(
    ({ config }) => config.mode === 'category' && config.category === category,
  );
  const isDone = latestSession !== undefined && getLocalDate(latestSession.finishedAtMs) === today;
  const reason = weakestScore
    ? t('weakestCategory', { percent: formatPercent(computeAccuracy(weakestScore)) })
    : t('largestGap');
  return (
    <PlanStep
      icon={CATEGORY_ICONS[category]}
      isDone={isDone}
      title={t('practise', { category: t(`quiz:category.${category}`) })}
      subtitle={isDone ? t('doneToday') : reason}
      onPress={() => startQuiz({ mode: 'category', category })}
    />
  );
}

export function ReadingStep() {
  const { t } = useTranslation('plan');
  const { language, getText } = useLanguage();
  const navigation = useAppNavigation();
  const readRuleIds = useActiveSelector(state => state.readRuleIds);
  const rule = findNextUnreadRule(ruleHeadingCatalog.listAll(), readRuleIds);
  const target = rule && { ruleId: rule.id };
  return (
    <PlanStep
      icon="text-box-outline"
      isDone={!rule}
      title={target ? t('read', { citation: formatCitation(target, language) }) : t('allRead')}
      subtitle={rule ? getText(rule, 'title') : t('allReadSubtitle')}
      onPress={() =>
        target ? navigation.navigate('RuleDetail', target) : navigation.navigate('RuleList')
      }
    />
  );
}

export function TrainerStep({ today }: { today: string }) {
  const { t } = useTranslation('plan');
  const stats = useActiveSelector(state => state.trainerStats);
  const navigation = useAppNavigation();
  const step = planTrainer(TRAINER_ENTRIES, stats, today);
  if (!step) return null;
  const stat = stats[step.trainer];
  const score = stat && getTrainerScore(step.trainer, stat);
  const reason = score
    ? t('trainerScore', { percent: formatPercent(computeAccuracy(score)) })
    : t('trainerUnused');
  return (
    <PlanStep
      icon={step.icon}
      isDone={step.isDone}
      title={t(`trainer.${step.trainer}`)}
      subtitle={step.isDone ? t('doneToday') : reason}
      onPress={() => navigation.navigate(step.routeName)}
    />
  );
}
