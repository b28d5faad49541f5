import type { ReactNode } from 'react';
import { chapterCatalog } from '../../../catalog/books';
import { examFormatCatalog } from '../../../catalog/questions';
import { ruleHeadingCatalog } from '../../../catalog/rules';
import type { IconName } from '../../../components/common/Icon';
import { getItemAt } from '../../../domain/arrays';
import { getReadFraction } from '../../../domain/books/readingProgress';
import type { PlanStep, PlanTask } from '../../../domain/progress/plan/dailyPlan';
import { planTrainer } from '../../../domain/progress/planTrainer';
import { formatCitation } from '../../../domain/rules/formatCitation';
import type { ThumbnailKind } from '../../../domain/thumbnail';
import { useActiveSelector } from '../../../hooks/useActiveSelector';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { CATEGORY_ICONS } from '../../shared/categoryIcons';
import { CATEGORY_PICTURES } from '../../shared/categoryPictures';
import { Thumbnail } from '../../shared/Thumbnail';
import { TRAINER_ENTRIES } from '../../shared/trainerEntries';

interface TaskView {
  icon: IconName;
  /** One or two words, for the passage. */
  label: string;
  title: string;
  detail?: string;
  renderPicture(aspectRatio: number): ReactNode;
  openTask(): void;
}

export type StepView = PlanStep & TaskView;

function createRenderer(kind: ThumbnailKind, id: string): TaskView['renderPicture'] {
  return aspectRatio => <Thumbnail kind={kind} id={id} aspectRatio={aspectRatio} isLarge />;
}

export function useStepViews(steps: readonly PlanStep[], today: string): StepView[] {
  const { t } = useTranslation(['plan', 'quiz']);
  const { language, getText } = useLanguage();
  const navigation = useAppNavigation();
  const startQuiz = useStartQuiz();
  const readRuleIds = useActiveSelector(state => state.readRuleIds);
  const readingProgress = useActiveSelector(state => state.readingProgress);
  const trainerStats = useActiveSelector(state => state.trainerStats);

  function describeTask(task: PlanTask): TaskView {
    switch (task.kind) {
      case 'cards':
        return {
          icon: 'cards-outline',
          label: t('label.cards'),
          title: t('studyCards', { count: task.dueCount + task.newCount }),
          detail:
            task.dueCount > 0
              ? t('cardCounts', { dueCount: task.dueCount, newCount: task.newCount })
              : undefined,
          renderPicture: createRenderer('rule', 'rule-26'),
          openTask: () => navigation.navigate('FlashcardReview', {}),
        };
      case 'rules': {
        const { ruleIds } = task;
        const ruleId = ruleIds.find(id => !readRuleIds.includes(id)) ?? getItemAt(ruleIds, 0);
        const citation = formatCitation({ ruleId }, language);
        return {
          icon: 'text-box-outline',
          label: ruleIds.length > 1 ? t('label.rules') : citation,
          title: t(readRuleIds.length === 0 ? 'startWith' : 'read', { citation }),
          detail: getText(ruleHeadingCatalog.getById(ruleId), 'title'),
          renderPicture: createRenderer('rule', ruleId),
          openTask: () => navigation.navigate('RuleDetail', { ruleId }),
        };
      }
      case 'recall':
        return {
          icon: 'head-heart-outline',
          label: t('label.recall'),
          title: t('recall', { citation: formatCitation(task, language) }),
          renderPicture: createRenderer('rule', task.ruleId),
          openTask: () =>
            navigation.navigate('LearnByHeart', { ruleId: task.ruleId, includesAllDue: true }),
        };
      case 'practice': {
        const { category, quizCount } = task;
        const picture = CATEGORY_PICTURES[category];
        return {
          icon: CATEGORY_ICONS[category],
          label: t(`label.${category}`),
          title: t('practise', { category: t(`quiz:category.${category}`) }),
          detail: quizCount > 1 ? t('quizCount', { quizCount }) : undefined,
          renderPicture: createRenderer(picture.kind, picture.id),
          openTask: () => startQuiz({ mode: 'category', category }),
        };
      }
      case 'chapters': {
        const chapters = task.chapterIds.map(id => chapterCatalog.getById(id));
        const chapter =
          chapters.find(other => getReadFraction(other, readingProgress) < 1) ??
          getItemAt(chapters, 0);
        return {
          icon: 'book-open-variant',
          label: t('label.chapters'),
          title: getText(chapter, 'title'),
          renderPicture: createRenderer('rule', 'rule-4'),
          openTask: () => navigation.navigate('ChapterReader', { chapterId: chapter.id }),
        };
      }
      case 'trainer': {
        const { trainer, icon, routeName } =
          planTrainer(TRAINER_ENTRIES, trainerStats, today) ?? TRAINER_ENTRIES[0];
        return {
          icon,
          label: t('label.trainer'),
          title: t(`trainer.${trainer}`),
          renderPicture: createRenderer('trainer', trainer),
          openTask: () => navigation.navigate(routeName),
        };
      }
      case 'mock':
        return {
          icon: 'clipboard-check-outline',
          label: t('label.mock'),
          title: getText(examFormatCatalog.getById(task.formatId), 'name'),
          renderPicture: createRenderer('rule', 'rule-27'),
          openTask: () => navigation.navigate('ExamIntro', { formatId: task.formatId }),
        };
      case 'oral':
        return {
          icon: 'microphone-outline',
          label: t('label.oral'),
          title: t('trainer.oral'),
          renderPicture: createRenderer('trainer', 'oral'),
          openTask: () => navigation.navigate('OralHome'),
        };
    }
  }

  return steps.map(step => ({ ...step, ...describeTask(step.task) }));
}
